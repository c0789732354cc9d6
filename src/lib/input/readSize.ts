import { SIZE_RANGE_TB, toGB, toTB } from '@/engine'

export type SizeProblem = 'empty' | 'notANumber' | 'otherUnit' | 'tooSmall' | 'tooLarge'
export type SizeReading = { sizeTB: number } | { problem: SizeProblem }

// Chinese and Japanese keyboards give 。 and 、 on the point and comma keys.
const DECIMAL_MARK = /[,。、]/
const NUMBER_AND_UNIT = /^([+-]?(?:\d+(?:\.\d*)?|\.\d+))\s*([a-zа-я]*)$/
const TERABYTE_UNITS = ['', 'tb', 'to', 'тб']
const OTHER_UNIT = /^(?:[kmgtp]i?[bo]?|[кмгтп]и?б?)$/

/** Reads a drive size as people type it, to the nearest GB. */
export function readSize(typed: string): SizeReading {
  const text = typed.normalize('NFKC').trim().toLowerCase().replace(DECIMAL_MARK, '.')
  if (text === '') return { problem: 'empty' }

  const [, digits, unit] = NUMBER_AND_UNIT.exec(text) ?? []
  if (digits === undefined) return { problem: 'notANumber' }
  if (!TERABYTE_UNITS.includes(unit)) {
    return { problem: OTHER_UNIT.test(unit) ? 'otherUnit' : 'notANumber' }
  }

  const sizeTB = Number(digits)
  if (sizeTB < SIZE_RANGE_TB.min) return { problem: 'tooSmall' }
  if (sizeTB > SIZE_RANGE_TB.max) return { problem: 'tooLarge' }
  return { sizeTB: toTB(toGB(sizeTB)) }
}
