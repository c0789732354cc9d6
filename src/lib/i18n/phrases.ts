import { keepsOtherDrives, parityOf, realLimitOf } from '@/engine'
import type {
  ClassicConfig,
  ClassicError,
  FailureOutcome,
  NasConfig,
  NasError,
  Range,
  RealLimit,
  Result,
} from '@/engine'
import type { Problem } from '../input/readAmount'
import { TOPIC_NAMES } from '../topics/names'
import { LANGUAGE_NAMES, type LanguageChoice } from './languages'
import type { Words } from './words'

export function failuresTolerated({ t }: Words, { failuresMin, failuresMax }: Result): string {
  if (failuresMax === 0) return t('failures.none')
  return failuresMin === failuresMax
    ? t('failures.tolerates', { count: failuresMin })
    : t('failures.range', { min: failuresMin, count: failuresMax })
}

export function resultSummary(
  { t, tb, percent }: Words,
  { usableTB, rawTB, efficiency }: Result,
  wording: 'summary' | 'pinned' = 'summary',
): string {
  return t(`result.${wording}`, {
    usable: tb(usableTB),
    raw: tb(rawTB),
    efficiency: percent(efficiency),
  })
}

export function classicReason({ t }: Words, config: ClassicConfig, error: ClassicError): string {
  return t(`classicError.${error.code}`, {
    level: TOPIC_NAMES[config.level],
    count: error.limit,
  })
}

export function nasReason({ t }: Words, config: NasConfig, error: NasError): string {
  const parity = parityOf(config)
  const code = error.code === 'TOO_FEW_DRIVES' && parity > 0 ? 'TOO_FEW_FOR_PARITY' : error.code
  return t(`nasError.${code}`, { system: TOPIC_NAMES[config.system], count: error.limit, parity })
}

export function arrayStatus({ t }: Words, { lostGroups }: FailureOutcome): string {
  return t(lostGroups.length === 0 ? 'strip.running' : 'strip.lost')
}

export function arrayOutlook({ t }: Words, config: ClassicConfig, outcome: FailureOutcome): string {
  const { groups, lostGroups, failures, fatalDrives, remainingDrives } = outcome
  if (lostGroups.length === 0) {
    if (fatalDrives === 0) return t('strip.noneFatal')
    return fatalDrives === remainingDrives
      ? t('strip.allFatal')
      : t('strip.someFatal', { count: fatalDrives })
  }
  if (groups > 1)
    return t(lostGroups.length === 1 ? 'strip.groupLost' : 'strip.groupsLost', {
      numbers: lostGroups.map((group) => group + 1).join(t('strip.listSeparator')),
    })
  return t(keepsOtherDrives(config, failures) ? 'strip.partlyLost' : 'strip.allLost')
}

export function languageName({ t }: Words, choice: LanguageChoice): string {
  return choice === 'system' ? t('learn.systemLanguage') : LANGUAGE_NAMES[choice]
}

export function toleranceNote(
  { t }: Words,
  { failuresMin: min, failuresMax: max }: Result,
  keepsOthers: boolean,
): string {
  if (max === 0) return t(keepsOthers ? 'tolerance.JBOD' : 'tolerance.RAID0')
  return min === max ? t('tolerance.any', { count: min }) : t('tolerance.depends', { min, max })
}

/** Groups × drives in each. */
export function splitName({ driveCount, groupCount }: ClassicConfig): string {
  return `${groupCount} × ${driveCount % groupCount === 0 ? driveCount / groupCount : '?'}`
}

/** Names the cause and the range. */
export function amountProblem(
  { t, number }: Words,
  problem: Problem,
  { min, max }: Range,
  inUnit: (amount: number) => string,
): string {
  const range = t('amount.range', { min: number(min), max: inUnit(max) })
  return problem === 'empty' ? range : `${t(`amount.${problem}`)} ${range}`
}

export function sparesName({ t }: Words, count: number): string {
  return count === 0 ? t('field.noSpares') : String(count)
}

export function realLimitNote({ t, tb }: Words, { code, drives, usableTB }: RealLimit): string {
  return t(`realLimit.${code}`, { count: drives, usable: tb(usableTB) })
}

export function zfsListFigure({ t, tib }: Words, { openZfsTiB }: Result): string | undefined {
  return openZfsTiB === null ? undefined : t('picker.inZfsList', { size: tib(openZfsTiB) })
}

export function cautionNames({ t }: Words, { warnings }: Result): string {
  return sideBySide(warnings.map(({ code }) => t(`caution.${code}`)))
}

/** The real product's space where it is less than the formula's, or else the limit itself. */
export function realLimitInBrief(words: Words, config: NasConfig, result: Result): string | null {
  const limit = realLimitOf(config)
  if (!limit) return null
  return limit.usableTB < result.usableTB
    ? words.t('realLimit.figure', { size: words.tb(limit.usableTB) })
    : realLimitNote(words, limit)
}

/** What must be said wherever a NAS result is. */
export function nasCautions(words: Words, config: NasConfig, result: Result): string {
  return sideBySide([realLimitInBrief(words, config, result), cautionNames(words, result)])
}

export function sideBySide(facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ')
}
