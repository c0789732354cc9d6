// zod's v3 entry is a seventh of the size of its default one.
import { z } from 'zod/v3'
import {
  BAY_RANGE,
  DRIVE_RANGE,
  LEVELS,
  PARITY_RANGE,
  ROLES,
  SIZE_RANGE_TB,
  SPARE_RANGE,
  SYSTEMS,
  type Baseline,
  type ClassicConfig,
  type NasConfig,
  type NasResult,
  type Range,
} from '@/engine'
import { LANGUAGE_CHOICES } from '../i18n/languages'
import { TABS } from '../layout/routes'

const within = ({ min, max }: Range): z.ZodNumber => z.number().min(min).max(max)
const sizeTB = within(SIZE_RANGE_TB)
const amount = z.number().nonnegative().finite()

export const prefsSchema = z.object({ tab: z.enum(TABS), language: z.enum(LANGUAGE_CHOICES) })
export type Prefs = z.infer<typeof prefsSchema>

export const classicSchema: z.ZodType<ClassicConfig> = z.object({
  level: z.enum(LEVELS),
  driveCount: within(DRIVE_RANGE).int(),
  driveSizeTB: sizeTB,
  groupCount: within(DRIVE_RANGE).int(),
  spareCount: within(SPARE_RANGE).int().optional(),
})

export const nasSchema: z.ZodType<NasConfig> = z.object({
  system: z.enum(SYSTEMS),
  bays: z
    .array(z.object({ index: z.number(), sizeTB: sizeTB.nullable() }))
    .min(BAY_RANGE.min)
    .max(BAY_RANGE.max)
    .refine((bays) => bays.every((bay, position) => bay.index === position)),
  parityCount: within(PARITY_RANGE).int(),
})

const validNasResult: z.ZodType<NasResult> = z.object({
  usableTB: amount,
  rawTB: amount,
  efficiency: amount,
  reportedTiB: amount,
  zfsEstimateTiB: amount.nullable(),
  openZfsTiB: amount.nullable(),
  failuresMin: amount,
  failuresMax: amount,
  unusedTB: amount,
  segments: z.array(z.array(z.object({ role: z.enum(ROLES), sizeTB: amount }))),
  warnings: z.array(
    z.union([
      z.object({ code: z.literal('WIDE_RAIDZ'), width: amount }),
      z.object({ code: z.literal('SNAPRAID_PARITY'), dataDrives: amount, recommended: amount }),
    ]),
  ),
  valid: z.literal(true),
  error: z.null(),
})

export const baselineSchema: z.ZodType<Baseline> = z.object({
  config: nasSchema,
  savedAt: z.string().datetime(),
  result: validNasResult,
})
