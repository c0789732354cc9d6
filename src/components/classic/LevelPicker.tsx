import type { ReactNode } from 'react'
import { calculateClassic, LEVELS, withLevel } from '@/engine'
import type { ClassicConfig, ClassicResult } from '@/engine'
import { classicReason, failuresTolerated } from '@/lib/i18n/phrases'
import { useWords, type Words } from '@/lib/i18n/words'
import { TOPIC_NAMES } from '@/lib/topics/names'
import { changeClassic } from '@/stores/classicStore'
import OptionRow from '../ui/sheet/OptionRow'
import Sheet from '../ui/sheet/Sheet'

interface Props {
  config: ClassicConfig
  onClose: () => void
}

/** Also the comparison: each row shows what its level makes of the current drives. */
export default function LevelPicker({ config, onClose }: Props): ReactNode {
  const words = useWords()
  const { t, tb } = words
  const drives = { drives: config.driveCount, size: tb(config.driveSizeTB) }

  return (
    <Sheet title={t('field.level')} subtitle={t('picker.withDrives', drives)} onClose={onClose}>
      {LEVELS.map((level) => {
        const option = withLevel(config, level)
        const result = calculateClassic(option)
        return (
          <OptionRow
            key={level}
            name={TOPIC_NAMES[level]}
            detail={describe(words, option, result)}
            figure={result.valid ? tb(result.usableTB) : null}
            chosen={level === config.level}
            onPress={() => {
              changeClassic(option)
              onClose()
            }}
            testID={`option-${level}`}
          />
        )
      })}
    </Sheet>
  )
}

function describe(words: Words, option: ClassicConfig, result: ClassicResult): string {
  if (result.error) return classicReason(words, option, result.error)
  const failures = failuresTolerated(words, result)
  if (option.groupCount === 1) return failures
  return `${failures} · ${words.t('picker.groups', { count: option.groupCount })}`
}
