import { baysOf, countsIn, LEVELS } from '@/engine'

export const classic = (level, driveCount, driveSizeTB = 8, groupCount = 1) => ({
  level,
  driveCount,
  driveSizeTB,
  groupCount,
})

export const nas = (system, sizes, parityCount = 1) => ({
  system,
  bays: baysOf(sizes),
  parityCount,
})

export const sizesOf = (config) => config.bays.map((bay) => bay.sizeTB)
export const times = (count, value) => Array(count).fill(value)

const COUNTS = countsIn({ min: 1, max: 24 })

/** Every level × drive count × group count. */
export const EVERY_CLASSIC = LEVELS.flatMap((level) =>
  COUNTS.flatMap((drives) => COUNTS.map((groups) => classic(level, drives, 8, groups))),
)
