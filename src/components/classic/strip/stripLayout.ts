import type { ViewStyle } from 'react-native'
import { countsIn, type Geometry } from '@/engine'

const NARROWEST_TILE = 24
const MOST_IN_A_ROW = 12
const TIGHT = { tile: 2, group: 8 }
const LOOSE = { tile: 4, group: 12 }

/** In percent of the strip, so that the cells of a wrapping row break where they should. */
export interface Span {
  width: number
  indent: number
  /** A lone row fills itself, so that one more drive does not resize the others. */
  grows?: boolean
}

export type Cell = Span &
  (
    | { kind: 'caption'; key: string; group: number | 'spares' }
    | { kind: 'drive' | 'spare'; key: string; index: number }
  )

/** Captions and tiles as one flat list, so that a tile outlives a change of group. */
export function layOutStrip(
  { groups, width, tolerance }: Geometry,
  spares: number,
  room: number,
  fontScale: number,
): Cell[] {
  const narrowest = NARROWEST_TILE * Math.max(fontScale, 1)
  const tileWidth = (gaps: typeof TIGHT, abreast: number, columns: number): number =>
    (room - (abreast - 1) * gaps.group - abreast * (columns - 1) * gaps.tile) / (abreast * columns)
  const fits = (abreast: number, columns: number): boolean =>
    abreast * columns <= MOST_IN_A_ROW && tileWidth(TIGHT, abreast, columns) >= narrowest

  const columns = evenRows(width, (count) => fits(1, count))
  const abreast = evenRows(groups, (count) => fits(count, width))
  const gaps = tileWidth(LOOSE, abreast, columns) >= narrowest ? LOOSE : TIGHT
  const percent = (points: number): number => Math.floor((points / room) * 1e4) / 100
  const [tile, gap, groupGap] = [tileWidth(gaps, abreast, columns), gaps.tile, gaps.group].map(
    percent,
  )
  const groupSpan = columns * (tile + gap) - gap

  const loneRow = abreast * columns === groups * width
  const tileSpan = loneRow ? { width: percent(narrowest), grows: true } : { width: tile }

  // Counted within its role, so that a tile that moves keeps its pattern, which is slow to draw.
  const data = width - tolerance
  const keyOf = (group: number, place: number): string =>
    place < data ? `data${group * data + place}` : `redundant${group * tolerance + place - data}`

  const cells: Cell[] = []
  for (let first = 0; first < groups; first += abreast) {
    const row = countsIn({ min: first, max: Math.min(first + abreast, groups) - 1 })
    const indentOf = (group: number): number => (group === first ? 0 : groupGap)

    // The last caption takes the rest of its line, which sends the tiles to the next.
    for (const group of groups > 1 && width > 2 ? row : []) {
      const rest = 99.9 - (row.length - 1) * (groupSpan + groupGap)
      const span = { width: group === row.at(-1) ? rest : groupSpan, indent: indentOf(group) }
      cells.push({ kind: 'caption', key: `group${group}`, group, ...span })
    }
    for (const group of row) {
      for (let place = 0; place < width; place++) {
        const index = group * width + place
        const indent = place % columns === 0 ? indentOf(group) : gap
        cells.push({ kind: 'drive', key: keyOf(group, place), index, indent, ...tileSpan })
      }
    }
  }

  if (spares > 0)
    cells.push({ kind: 'caption', key: 'spares', group: 'spares', width: 100, indent: 0 })
  for (let index = 0; index < spares; index++) {
    const span = { width: Math.min(tile, 22), indent: index === 0 ? 0 : gap }
    cells.push({ kind: 'spare', key: `spare${index}`, index, ...span })
  }
  return cells
}

/** How many to a row, in the fewest rows that fit: 13 as 7 + 6, not 12 + 1. */
function evenRows(total: number, fits: (count: number) => boolean): number {
  let rows = 1
  while (rows < total && !fits(Math.ceil(total / rows))) rows++
  return Math.ceil(total / rows)
}

/** A least width, so that a number too large for its tile widens it. */
export function spanStyle({ width, indent, grows }: Span): ViewStyle {
  return { minWidth: `${width}%`, marginLeft: `${indent}%`, flexGrow: grows ? 1 : 0 }
}
