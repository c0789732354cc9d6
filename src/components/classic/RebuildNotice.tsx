import type { ReactNode } from 'react'
import { calculateClassic, type RebuildRiskWarning } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { TOPIC_NAMES } from '@/lib/topics/names'
import { changeClassic } from '@/stores/classicStore'
import AppText from '../ui/AppText'
import Button from '../ui/Button'
import Notice from '../ui/Notice'

interface Props {
  risk: RebuildRiskWarning
}

export default function RebuildNotice({ risk }: Props): ReactNode {
  const { t, tb } = useWords()
  const { readTB, saferLevel, saferDriveCount, fixAction: safer } = risk
  const level = TOPIC_NAMES[saferLevel]

  return (
    <Notice
      tone="caution"
      title={t('rebuild.title')}
      body={t('rebuild.reads', { size: tb(readTB) })}
      testID="rebuild-risk"
    >
      {safer ? (
        <Button
          label={t('rebuild.switch', { level, usable: tb(calculateClassic(safer).usableTB) })}
          onPress={() => changeClassic(safer)}
          testID="classic-safer"
        />
      ) : (
        <AppText kind="strong">{t('rebuild.needs', { level, count: saferDriveCount })}</AppText>
      )}
    </Notice>
  )
}
