import { geometryOf } from '@/engine'
import { layOutStrip } from '@/components/classic/strip/stripLayout'
import { classic, EVERY_CLASSIC } from '../support/configs'

/** The cells as a wrapping row breaks them. */
function linesOf(config, { spares = 0, room = 328, fontScale = 1 } = {}) {
  const lines = []
  let used = Infinity
  for (const cell of layOutStrip(geometryOf(config), spares, room, fontScale)) {
    used += cell.indent + cell.width
    if (used > 100) [used] = [cell.indent + cell.width, lines.push([])]
    lines.at(-1).push(cell)
  }
  return lines
}
const sketch = (...setup) =>
  linesOf(...setup)
    .map((line) => line.length + line[0].kind[0])
    .join(' ')

test.each([
  [classic('RAID60', 24, 8, 3), {}, '1c 8d 1c 8d 1c 8d'],
  [classic('RAID50', 12, 8, 2), { spares: 2 }, '2c 12d 1c 2s'],
  [classic('Z2', 12), {}, '12d'],
  [classic('RAID6', 13), {}, '7d 6d'],
  [classic('RAID10', 24), {}, '8d 8d 8d'],
  [classic('Z1', 20, 8, 5), {}, '3c 12d 2c 8d'],
  [classic('Z2', 12), { room: 258 }, '6d 6d'],
  [classic('Z2', 22, 8, 2), { fontScale: 2 }, '1c 6d 5d 1c 6d 5d'],
])('%j with %j is %s, in lines of captions, drives and spares', (config, options, lines) => {
  expect(sketch(config, options)).toBe(lines)
})

test.each([258, 298, 328, 487])(
  'in %i pt, no line mixes kinds, no tile is under 24 pt, and the first row is full',
  (room) => {
    for (const config of EVERY_CLASSIC.filter(geometryOf)) {
      const lines = linesOf(config, { spares: 4, room })
      const drives = lines.find(([{ kind }]) => kind === 'drive')
      const filled = drives[0].grows
        ? 100
        : drives.reduce((sum, cell) => sum + cell.indent + cell.width, 0)
      const narrowest = Math.min(...lines.flat().map(({ width }) => (width * room) / 100))
      const mixed = lines.some((line) => line.some(({ kind }) => kind !== line[0].kind))
      expect({ config, mixed, full: filled > 99.5, wide: narrowest > 23.9 }).toEqual({
        config,
        mixed: false,
        full: true,
        wide: true,
      })
    }
  },
)
