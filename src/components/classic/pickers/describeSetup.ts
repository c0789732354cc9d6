import { calculateClassic, nearestValid, speedOf, type ClassicConfig } from '@/engine'
import {
  cautionNames,
  classicReason,
  failuresTolerated,
  sideBySide,
  zfsListFigure,
} from '@/lib/i18n/phrases'
import type { Words } from '@/lib/i18n/words'
import type { Choice } from '../../ui/sheet/option'

/** What a row of the level or groups picker says of its setup. */
export function describeSetup(
  words: Words,
  config: ClassicConfig,
  ...facts: string[]
): Omit<Choice, 'name'> {
  const { t, tb, times } = words
  const result = calculateClassic(config)
  if (result.error) return { detail: classicReason(words, config, result.error), figure: null }

  return {
    lead: zfsListFigure(words, result),
    detail: sideBySide([failuresTolerated(words, result), ...facts]),
    caution: cautionNames(words, result),
    figure: tb(result.usableTB),
    note: t('picker.writes', {
      times: times(speedOf(config.level, nearestValid(config).geometry).writes),
    }),
  }
}
