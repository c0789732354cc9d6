import {
  calculateClassic,
  FREE_SHARE,
  keepsGroupsNarrow,
  largestTarget,
  LISTED_SIZES_TB,
  nearestValid,
  SIZE_LISTS,
  sizeToTarget,
  TARGET_RANGE,
  WIDEST_ADVISED_GROUP,
  withHeadroom,
} from '@/engine'
import type { ClassicConfig, SizeList } from '@/engine'
import { amountProblem } from '@/lib/i18n/phrases'
import type { Words } from '@/lib/i18n/words'
import { readTarget, unitInUse } from '@/lib/input/readAmount'
import { TOPIC_NAMES } from '@/lib/topics/names'
import type { Need } from '@/stores/targetStore'
import type { Option } from '../../ui/sheet/option'
import { targetOption } from './targetOption'

interface Answer {
  options: Option<ClassicConfig>[]
  /** Why the amount cannot be read. */
  error?: string
  /** Why no setup reaches it. */
  shortfall?: string
}

/** The space that a setup has now, or will have once it is fixed. */
export function currentNeed({ number }: Words, config: ClassicConfig): Need {
  const { usableTB, openZfsTiB } = calculateClassic(nearestValid(config).config)
  const unit = openZfsTiB === null ? 'TB' : 'TiB'
  return { text: number(openZfsTiB ?? usableTB), unit, headroom: false }
}

export function answerNeed(
  words: Words,
  config: ClassicConfig,
  need: Need,
  list: SizeList,
): Answer {
  const { t, tb, tib, percent, driveSize, decimalMark } = words
  const { level, driveSizeTB } = config
  const inUnit = unitInUse(need.text, need.unit).includes('i') ? tib : tb
  const reading = readTarget(need.text, need.unit, decimalMark)
  if ('problem' in reading)
    return { options: [], error: amountProblem(words, reading.problem, TARGET_RANGE, inUnit) }

  const target = need.headroom ? withHeadroom(reading.value) : reading.value
  const sizesTB = SIZE_LISTS[list].concat(LISTED_SIZES_TB.includes(driveSizeTB) ? [] : driveSizeTB)
  const options = sizeToTarget(config, target, sizesTB).map((setup) =>
    targetOption(words, setup, target.unit),
  )
  if (options.length > 0) return { options }

  const largestTB = Math.max(...sizesTB)
  const reach = t(keepsGroupsNarrow(level) ? 'target.outOfReachInGroups' : 'target.outOfReach', {
    level: TOPIC_NAMES[level],
    size: driveSize(largestTB),
    width: WIDEST_ADVISED_GROUP,
    most: inUnit(largestTarget(config, target.unit, largestTB)),
  })
  const withFree = t('target.withHeadroom', {
    share: percent(FREE_SHARE),
    size: inUnit(target.amount),
  })
  return { options, shortfall: need.headroom ? `${reach}\n${withFree}` : reach }
}
