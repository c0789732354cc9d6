import type { ReactNode } from 'react'
import { calculateClassic, type RebuildWarning } from '@/engine'
import { splitName } from '@/lib/i18n/phrases'
import { useWords } from '@/lib/i18n/words'
import { TOPIC_NAMES } from '@/lib/topics/names'
import { changeClassic } from '@/stores/classicStore'
import AppText from '../ui/AppText'
import Button from '../ui/Button'
import Notice from '../ui/Notice'

interface Props {
  risk: RebuildWarning
  /** The current count, so that the button can say when it changes it. */
  groupCount: number
}

export default function RebuildNotice({ risk, groupCount }: Props): ReactNode {
  const { t, tb } = useWords()
  const { code, readTB, saferLevel, saferDriveCount, fixAction: safer } = risk
  const level = TOPIC_NAMES[saferLevel]
  const danger = t(groupCount > 1 ? 'rebuild.bodyInGroup' : 'rebuild.body')

  return (
    <Notice
      tone="caution"
      title={
        code === 'LARGE_REBUILD'
          ? t('rebuild.large', { size: tb(readTB) })
          : t('caution.REBUILD_RISK')
      }
      body={danger}
      landmark={code}
      testID="rebuild-risk"
    >
      {safer ? (
        <Button
          label={t(
            safer.groupCount === groupCount ? 'rebuild.switch' : 'rebuild.switchAndRegroup',
            { level, split: splitName(safer), usable: tb(calculateClassic(safer).usableTB) },
          )}
          onPress={() => changeClassic(safer)}
          testID="classic-safer"
        />
      ) : (
        <AppText kind="strong">{t('rebuild.needs', { level, count: saferDriveCount })}</AppText>
      )}
    </Notice>
  )
}
