import { clamp, toGB } from '@/engine'
import type { Catalogue } from '@/locales'

export interface NumberFormats {
  decimalMark: string
  number(value: number): string
  tb(sizeTB: number): string
  /** A drive is named as it is sold: in GB below 1 TB. */
  driveSize(sizeTB: number): string
  signed(value: number): string
  signedTB(sizeTB: number): string
  tib(sizeTiB: number): string
  percent(share: number): string
  times(multiple: number): string
  duration(seconds: number): string
}

/** What is neither certain nor impossible never rounds to 100% or 0%. */
const UNCERTAIN = { min: 0.001, max: 0.999 }

const HOURS_SHOWN_AS_DAYS = 48

type Format = (value: number) => string

/** Hermes on iOS rounds a tie to even. Twelve digits keep a tie that binary cannot hold exactly. */
export function roundTieUp(value: number, places: number): number {
  return Math.round(Number((value * 10 ** places).toPrecision(12))) / 10 ** places
}

/** A number never wraps away from its unit. */
export function withUnit(number: string, unit: string): string {
  return `${number}\u00a0${unit}`
}

export function numberFormats(locale: string, units: Catalogue['unit']): NumberFormats {
  const formatter = (places: number, options: Intl.NumberFormatOptions): Format => {
    const { format } = new Intl.NumberFormat(locale, options)
    return (value) => format(roundTieUp(value, places))
  }
  const number = formatter(3, { maximumFractionDigits: 3 })
  const twoDecimals = formatter(2, { minimumFractionDigits: 2, maximumFractionDigits: 2 })
  const percent = formatter(3, { style: 'percent', maximumFractionDigits: 1 })

  // Hermes on iOS has no signDisplay.
  const signed = (value: number): string =>
    `${value > 0 ? '+' : value < 0 ? '−' : '±'}${number(Math.abs(value))}`

  const tb = (sizeTB: number): string => withUnit(number(sizeTB), units.tb)
  const roughly = (value: number): string => number(roundTieUp(value, value < 10 ? 1 : 0))

  return {
    decimalMark: number(1.5).charAt(1),
    number,
    signed,
    tb,
    driveSize: (sizeTB) => (sizeTB < 1 ? withUnit(number(toGB(sizeTB)), units.gb) : tb(sizeTB)),
    signedTB: (sizeTB) => withUnit(signed(sizeTB), units.tb),
    tib: (sizeTiB) => withUnit(twoDecimals(sizeTiB), units.tib),
    percent: (share) => percent(share > 0 && share < 1 ? clamp(share, UNCERTAIN) : share),
    times: (multiple) => `${number(roundTieUp(multiple, 1))}×`,
    duration: (seconds) => {
      const [minutes, hours] = [roundTieUp(seconds / 60, 0), seconds / 3600]
      if (minutes < 60) return withUnit(number(minutes), units.minute)
      return roundTieUp(hours, 0) < HOURS_SHOWN_AS_DAYS
        ? withUnit(roughly(hours), units.hour)
        : withUnit(roughly(hours / 24), units.days)
    },
  }
}
