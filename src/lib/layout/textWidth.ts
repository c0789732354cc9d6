const NARROW = /[.,:;'’\s()ijl]/g
const WIDE = /[\u2e80-\uffff%mwMWжшщыюЖШЩЫЮФ]/g

/** A little over the width of a text in Inter, in ems, for a layout that must not wait to measure. */
export function emsOf(text: string): number {
  const count = (letters: RegExp): number => text.match(letters)?.length ?? 0
  return 0.66 * text.length - 0.36 * count(NARROW) + 0.34 * count(WIDE)
}

export function longestOf(texts: string[]): string {
  return texts.reduce((longest, text) => (text.length > longest.length ? text : longest), '')
}

/** The widest run of letters in which no line can break. CJK text breaks anywhere. */
export function widestWordEms(text: string): number {
  return Math.max(...text.split(/[ \n\u00ad\u2e80-\uffff]/).map(emsOf))
}
