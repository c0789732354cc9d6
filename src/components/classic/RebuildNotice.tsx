import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { calculateClassic, type ClassicConfig } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { TOPIC_NAMES } from '@/lib/topics/names'
import { rebuildRisk, switchToSaferLevel } from '@/stores/classicStore'
import Live from '../Live'
import AppText from '../ui/AppText'
import Button from '../ui/Button'
import Notice from '../ui/Notice'

export default function RebuildNotice(): ReactNode {
  const { t, tb } = useWords()
  const saferLevel = useStore(rebuildRisk, (risk) => risk?.saferLevel)
  const drivesNeeded = useStore(rebuildRisk, (risk) =>
    risk?.fixAction ? null : risk?.saferDriveCount,
  )
  if (!saferLevel) return null

  const level = TOPIC_NAMES[saferLevel]
  const offer = (safer: ClassicConfig): string =>
    t('rebuild.switch', { level, usable: tb(calculateClassic(safer).usableTB) })

  return (
    <Notice
      tone="caution"
      title={t('rebuild.title')}
      body={
        <Live from={rebuildRisk}>
          {(risk) => risk && t('rebuild.reads', { size: tb(risk.readTB) })}
        </Live>
      }
      testID="rebuild-risk"
    >
      {drivesNeeded ? (
        <AppText kind="strong">{t('rebuild.needs', { level, count: drivesNeeded })}</AppText>
      ) : (
        <Button
          label={
            <Live from={rebuildRisk}>{(risk) => risk?.fixAction && offer(risk.fixAction)}</Live>
          }
          onPress={switchToSaferLevel}
          testID="classic-safer"
        />
      )}
    </Notice>
  )
}
