/** The zeros of the digits that number pads give: Arabic, Persian, Devanagari and Bengali. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6]
const FULL_WIDTH_OFFSET = 0xfee0

/** Plain digits, marks and spaces. Unicode's own folding would read 2² as 22. */
export function plainText(typed: string): string {
  return (
    typed
      .replace(/[！-～]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET))
      .replace(/[٠-٩۰-۹०-९০-৯]/g, (digit) => {
        const code = digit.charCodeAt(0)
        return String(code - Math.max(...ZEROS.filter((zero) => zero <= code)))
      })
      // Chinese and Japanese keyboards give 。 and 、 on the point and comma keys.
      .replace(/[。٫]/g, '.')
      .replace(/、/g, ',')
      .replace(/−/g, '-')
      .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
      .replace(/[\s'’٬]+/g, ' ')
      .trim()
      .toLowerCase()
  )
}

const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/
const GROUPED = /^([1-9]\d{0,2}(?=([ .,]))(?:\2\d{2,3})*?\2\d{3})(?:(?!\2)[.,](\d*))?$/

/**
 * Reads plain digits and marks, or gives null. `1,200` can be read two ways: it is 1.2 if its mark
 * is among `decimalMarks`, and else 1200.
 */
export function readNumber(digits: string, decimalMarks: string): number | null {
  const ungrouped = UNGROUPED.exec(digits)
  const [, whole, mark, fraction = ''] = GROUPED.exec(digits) ?? []
  if (whole !== undefined && !(ungrouped && decimalMarks.includes(mark))) {
    return Number(`${whole.replaceAll(mark, '')}.${fraction}`)
  }
  return ungrouped && /\d/.test(digits) ? Number(digits.replace(',', '.')) : null
}
