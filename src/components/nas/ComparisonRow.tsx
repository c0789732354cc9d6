import type { ReactNode } from 'react'
import { realLimitOf, SYSTEM_RULES, type NasConfig, type NasResult } from '@/engine'
import {
  cautionNames,
  failuresTolerated,
  nasReason,
  realLimitNote,
  sideBySide,
  zfsListFigure,
} from '@/lib/i18n/phrases'
import { useWords, type Words } from '@/lib/i18n/words'
import { TOPIC_NAMES } from '@/lib/topics/names'
import OptionRow from '../ui/sheet/OptionRow'

interface Props {
  config: NasConfig
  result: NasResult
  chosen: boolean
  onPress: () => void
}

export default function ComparisonRow({ config, result, chosen, onPress }: Props): ReactNode {
  const words = useWords()
  const limit = realLimitOf(config)
  return (
    <OptionRow
      name={TOPIC_NAMES[config.system]}
      lead={zfsListFigure(words, result)}
      detail={describe(words, config, result)}
      caution={sideBySide([limit && realLimitNote(words, limit), cautionNames(words, result)])}
      figure={result.valid ? words.tb(result.usableTB) : null}
      chosen={chosen}
      framed
      onPress={onPress}
      testID={`compare-${config.system}`}
    />
  )
}

function describe(words: Words, config: NasConfig, result: NasResult): string {
  if (result.error) return nasReason(words, config, result.error)

  const { t, tb } = words
  return sideBySide([
    failuresTolerated(words, result),
    t('drawing.unused', { size: tb(result.unusedTB) }),
    SYSTEM_RULES[config.system].parityRange && t('compare.parity', { count: result.failuresMin }),
  ])
}
