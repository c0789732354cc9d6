import { readFileSync } from 'node:fs'

/** The rows of a table in tests/fixtures, keyed by column, with numbers as numbers. */
export function measured(name) {
  const [header, ...rows] = readFileSync(`tests/fixtures/${name}.csv`, 'utf8').trim().split(/\r?\n/)
  const columns = header.split(',')
  return rows.map((row) =>
    Object.fromEntries(row.split(',').map((cell, i) => [columns[i], isNaN(+cell) ? cell : +cell])),
  )
}

export const tib = (bytes) => Number((bytes / 2 ** 40).toFixed(2))
