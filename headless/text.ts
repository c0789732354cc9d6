import { openSync, type Font } from 'fontkit'
import type { ShadowNode } from './views'

/** Inter's own line, in ems. */
const LINE_HEIGHT = 1.21
const CJK = '\u2e80-\u9fff\uac00-\ud7af\uff00-\uffef'
const WIDE_LETTER = new RegExp(`[${CJK}]`)
/** Matches two letters between which a line may break. */
const MAY_BREAK = new RegExp(`^(?:[ \u00ad${CJK}][^ ,.、。）」]|[-/]\\p{L}|[^\u00a0][${CJK}])`, 'u')

interface Style {
  fontFamily?: string
  fontSize?: number
  lineHeight?: number
  maxFontSizeMultiplier?: number
}

/** What lies between two places where a line may break. */
interface Word {
  text: string
  width: number
  spaceAfter: number
  height: number
}

export interface Paragraph {
  width: number
  height: number
  lines: number
  /** Words that are wider than a line. */
  broken: string[]
}

const fonts = new Map<string, Font>()
const advances = new Map<string, number>()

function emsOf(letter: string, family: string): number {
  if (WIDE_LETTER.test(letter)) return 1
  if (letter === '\n' || letter === '\u00ad') return 0
  if (!advances.has(family + letter)) {
    const file = `node_modules/@expo-google-fonts/inter/${family.split('_')[1]}/${family}.ttf`
    const font = fonts.get(family) ?? (openSync(file) as Font)
    fonts.set(family, font)
    advances.set(family + letter, font.layout(letter).advanceWidth / font.unitsPerEm)
  }
  return advances.get(family + letter)!
}

export function wordsOf(paragraph: ShadowNode, fontScale: number): Word[] {
  const words: Word[] = []
  function add({ props, children }: ShadowNode, outer: Style): void {
    const style: Style = { ...outer, ...props }
    const {
      fontFamily = 'Inter_400Regular',
      fontSize = 14,
      lineHeight,
      maxFontSizeMultiplier,
    } = style
    const scale = Math.min(fontScale, maxFontSizeMultiplier || Infinity)
    for (const letter of String(props.text ?? '')) {
      const last = words.at(-1)?.text.at(-1) ?? '\n'
      if (last === '\n' || MAY_BREAK.test(last + letter))
        words.push({ text: '', width: 0, spaceAfter: 0, height: 0 })
      const word = words[words.length - 1]
      word.text += letter
      word[letter === ' ' ? 'spaceAfter' : 'width'] += emsOf(letter, fontFamily) * fontSize * scale
      word.height = Math.max(word.height, (lineHeight ?? fontSize * LINE_HEIGHT) * scale)
    }
    children.forEach((child) => add(child, style))
  }
  add(paragraph, {})
  return words
}

export function setInLines(words: Word[], room: number): Paragraph {
  const lines: { width: number; height: number }[] = []
  const tooWide = (width: number): boolean => width > room + 0.01
  let start: number | null = null
  for (const { text, width, spaceAfter, height } of words) {
    if (start === null || tooWide(start + width)) {
      lines.push({ width: 0, height })
      start = 0
    }
    let end: number = start + width
    for (; tooWide(end); end -= Math.max(room, 1)) lines.unshift({ width: room, height })
    lines.push({ width: end, height: Math.max(lines.pop()!.height, height) })
    start = text.endsWith('\n') ? null : end + spaceAfter
  }
  return {
    width: Math.max(0, ...lines.map((line) => line.width)),
    height: lines.reduce((sum, line) => sum + line.height, 0),
    lines: lines.length,
    broken: words.filter((word) => tooWide(word.width)).map((word) => word.text.trim()),
  }
}
