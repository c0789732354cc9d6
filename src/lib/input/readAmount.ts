import {
  LISTED_SIZES_TB,
  SIZE_RANGE_TB,
  TARGET_RANGE,
  toGB,
  toTB,
  type Range,
  type Target,
} from '@/engine'
import { roundTieUp } from '../i18n/numbers'
import { plainText, readNumber } from './readNumber'

export type Unit = 'TB' | 'GB' | 'TiB' | 'GiB'
export type Problem = 'empty' | 'notANumber' | 'otherUnit' | 'tooSmall' | 'tooLarge'
export type Reading<Value> = { value: Value } | { problem: Problem }

/** What a field holds: its text, and the unit on its switch. */
export interface Entry {
  text: string
  unit: Unit
}

const GB_IN: Record<Unit, number> = { TB: 1000, GB: 1, TiB: 2 ** 40 / 1e9, GiB: 2 ** 30 / 1e9 }

const NEAR_A_LISTED_SIZE = 0.011

const SPELLINGS: [Unit, RegExp][] = [
  [
    'TB',
    /^(t[bo]?|tbytes?|t[eé]ra(bytes?|octets?)?|тб?|тбайт|терабайт(а|ов)?|テラ(バイト)?|테라(바이트)?|太(字节)?)$/,
  ],
  [
    'GB',
    /^(g[bo]?|gbytes?|giga(bytes?|octets?)?|гб?|гбайт|гигабайт(а|ов)?|ギガ(バイト)?|기가(바이트)?|吉(字节)?)$/,
  ],
  ['TiB', /^(ti[bo]?|t[eé]bi(bytes?|octets?)|тиб)$/],
  ['GiB', /^(gi[bo]?|gibi(bytes?|octets?)|гиб)$/],
]
const OTHER_UNIT = /^([kmpe]i?[bo]?|[кмп]и?б?)$/
const SIGN_NUMBER_AND_UNIT = /^([+-]?)([\d., ]*)(.*)$/

/** A drive size in TB, to the nearest GB. `decimalMark` is the user's. */
export function readSize(typed: string, chosen: Unit, decimalMark: string): Reading<number> {
  // No drive has thousands of TB, so there 1,200 is 1.2 in any language.
  const inTera = unitInUse(typed, chosen).startsWith('T')
  const reading = readAmount(typed, chosen, inTera ? '.,' : decimalMark)
  if ('problem' in reading) return reading
  const sizeGB = reading.value.amount * GB_IN[reading.value.unit]
  return outOf(SIZE_RANGE_TB, toTB(sizeGB)) ?? { value: toTB(roundTieUp(sizeGB, 0)) }
}

/**
 * The listed drive that an unlisted size stands for, if any. Controllers and `lsblk` print binary
 * sizes under decimal names: a 2 TB drive is "1.818 TB".
 */
export function driveMeant(sizeTB: number, typedIn: Unit): number | undefined {
  if (LISTED_SIZES_TB.includes(sizeTB)) return undefined
  const asBinaryTB = (sizeTB * GB_IN[typedIn.startsWith('T') ? 'TiB' : 'GiB']) / GB_IN[typedIn]
  return LISTED_SIZES_TB.find((listed) => Math.abs(asBinaryTB / listed - 1) <= NEAR_A_LISTED_SIZE)
}

/** The sizes that a drive may have, in a unit. */
export function sizeRangeIn(unit: Unit): Range {
  const inUnit = (sizeTB: number): number => toGB(sizeTB) / GB_IN[unit]
  return { min: inUnit(SIZE_RANGE_TB.min), max: inUnit(SIZE_RANGE_TB.max) }
}

export function readTarget(typed: string, chosen: Unit, decimalMark: string): Reading<Target> {
  const reading = readAmount(typed, chosen, decimalMark)
  if ('problem' in reading) return reading
  const unit = reading.value.unit.includes('i') ? 'TiB' : 'TB'
  const amount = roundTieUp((reading.value.amount * GB_IN[reading.value.unit]) / GB_IN[unit], 6)
  return outOf(TARGET_RANGE, amount) ?? { value: { amount, unit } }
}

/** A unit at the end of the text wins over the chosen one. */
export function unitInUse(typed: string, chosen: Unit): Unit {
  return unitTyped(typed) ?? chosen
}

function unitTyped(typed: string): Unit | undefined {
  const { spelling } = split(typed)
  return SPELLINGS.find(([, pattern]) => pattern.test(spelling))?.[0]
}

export function withoutUnit(typed: string): string {
  const { sign, digits } = split(typed)
  return unitTyped(typed) ? sign + digits : typed
}

function split(typed: string): { sign: string; digits: string; spelling: string } {
  const [, sign, digits, spelling] = SIGN_NUMBER_AND_UNIT.exec(plainText(typed)) ?? []
  return { sign, digits: digits.trim(), spelling: spelling.replace(/\.$/, '') }
}

function readAmount(
  typed: string,
  chosen: Unit,
  decimalMarks: string,
): Reading<{ amount: number; unit: Unit }> {
  const { sign, digits, spelling } = split(typed)
  if (sign + digits + spelling === '') return { problem: 'empty' }

  const amount = readNumber(digits, decimalMarks)
  const unit = spelling === '' ? chosen : unitTyped(typed)
  if (amount === null) return { problem: 'notANumber' }
  if (!unit) return { problem: OTHER_UNIT.test(spelling) ? 'otherUnit' : 'notANumber' }
  return { value: { amount: sign === '-' ? -amount : amount, unit } }
}

function outOf({ min, max }: Range, amount: number): { problem: Problem } | null {
  return amount < min ? { problem: 'tooSmall' } : amount > max ? { problem: 'tooLarge' } : null
}
