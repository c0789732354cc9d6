const NARROW = /[.,:;'’\s()ijl]/g
const WIDE = /[\u2e80-\uffff%mwMWжшщыюЖШЩЫЮФ]/g
const BOLD_DIGIT = 0.66

/** A little over the width of a text in Inter, in ems, for a layout that must not wait to measure. */
export function emsOf(text: string, usualLetter = BOLD_DIGIT): number {
  const [narrow, wide] = [NARROW, WIDE].map((letters) => text.match(letters)?.length ?? 0)
  return usualLetter * (text.length - narrow - wide) + 0.3 * narrow + wide
}

export function longestOf(texts: string[]): string {
  return texts.reduce((longest, text) => (text.length > longest.length ? text : longest), '')
}

/** The widest run of letters in which no line can break. CJK text breaks anywhere. */
export function widestWordEms(text: string): number {
  return Math.max(...text.split(/[ \n\u00ad\u2e80-\uffff]/).map((word) => emsOf(word)))
}
