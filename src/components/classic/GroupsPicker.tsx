import type { ReactNode } from 'react'
import { calculateClassic, validGroupCounts, type ClassicConfig } from '@/engine'
import { failuresTolerated } from '@/lib/i18n/phrases'
import { useWords } from '@/lib/i18n/words'
import { TOPIC_NAMES } from '@/lib/topics/names'
import { changeClassic } from '@/stores/classicStore'
import AppText from '../ui/AppText'
import OptionRow from '../ui/sheet/OptionRow'
import Sheet from '../ui/sheet/Sheet'

interface Props {
  config: ClassicConfig
  onClose: () => void
}

export default function GroupsPicker({ config, onClose }: Props): ReactNode {
  const words = useWords()
  const { t, tb } = words
  const { level, driveCount } = config
  const groupCounts = validGroupCounts(level, driveCount)

  return (
    <Sheet title={t('field.groups')} subtitle={t('picker.splitKey')} onClose={onClose}>
      {groupCounts.length === 0 && (
        <AppText testID="no-split" kind="body" className="pb-4">
          {t('picker.noSplit', { level: TOPIC_NAMES[level], count: driveCount })}
        </AppText>
      )}
      {groupCounts.map((groupCount) => {
        const result = calculateClassic({ ...config, groupCount })
        return (
          <OptionRow
            key={groupCount}
            name={`${groupCount} × ${driveCount / groupCount}`}
            detail={failuresTolerated(words, result)}
            figure={tb(result.usableTB)}
            chosen={groupCount === config.groupCount}
            onPress={() => {
              changeClassic({ groupCount })
              onClose()
            }}
            testID={`option-${groupCount}`}
          />
        )
      })}
    </Sheet>
  )
}
