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
  type Bay,
  type ClassicConfig,
  type NasConfig,
  type NasResult,
  type NasWarning,
  type Range,
  type Segment,
  type Split,
} from '@/engine'
import { LANGUAGE_CHOICES } from '../i18n/languages'
import { TABS } from '../layout/routes'

/** A schema for every key, the optional ones too: zod would strip a key that it was not given. */
type Fields<T> = { [Key in keyof Required<T>]: z.ZodType<T[Key]> }

const within = ({ min, max }: Range): z.ZodNumber => z.number().min(min).max(max)
const sizeTB = within(SIZE_RANGE_TB)
const amount = z.number().nonnegative().finite()

export const prefsSchema = z.object({ tab: z.enum(TABS), language: z.enum(LANGUAGE_CHOICES) })
export type Prefs = z.infer<typeof prefsSchema>

const split = {
  driveCount: within(DRIVE_RANGE).int(),
  groupCount: within(DRIVE_RANGE).int(),
} satisfies Fields<Split>

export const classicSchema: z.ZodType<ClassicConfig> = z.object({
  ...split,
  level: z.enum(LEVELS),
  driveSizeTB: sizeTB,
  spareCount: within(SPARE_RANGE).int().optional(),
  chosenSplit: z.object(split).optional(),
} satisfies Fields<ClassicConfig>)

export const nasSchema: z.ZodType<NasConfig> = z.object({
  system: z.enum(SYSTEMS),
  bays: z
    .array(z.object({ index: z.number(), sizeTB: sizeTB.nullable() } satisfies Fields<Bay>))
    .min(BAY_RANGE.min)
    .max(BAY_RANGE.max)
    .refine((bays) => bays.every((bay, position) => bay.index === position)),
  parityCount: within(PARITY_RANGE).int(),
} satisfies Fields<NasConfig>)

const NAS_WARNINGS: { [W in NasWarning as W['code']]: z.ZodObject<Fields<W>> } = {
  WIDE_RAIDZ: z.object({ code: z.literal('WIDE_RAIDZ'), width: amount }),
  SNAPRAID_PARITY: z.object({
    code: z.literal('SNAPRAID_PARITY'),
    dataDrives: amount,
    recommended: amount,
  }),
}

const validNasResult = z.object({
  usableTB: amount,
  rawTB: amount,
  efficiency: amount,
  reportedTiB: amount,
  zfsEstimateTiB: amount.nullable(),
  openZfsTiB: amount.nullable(),
  failuresMin: amount,
  failuresMax: amount,
  unusedTB: amount,
  segments: z.array(
    z.array(z.object({ role: z.enum(ROLES), sizeTB: amount } satisfies Fields<Segment>)),
  ),
  warnings: z.array(Object.values<z.ZodType<NasWarning>>(NAS_WARNINGS).reduce((a, b) => a.or(b))),
  valid: z.literal(true),
  error: z.null(),
} satisfies Fields<NasResult>)

export const baselineSchema: z.ZodType<Baseline> = z.object({
  config: nasSchema,
  savedAt: z.string().datetime(),
  result: validNasResult,
} satisfies Fields<Baseline>)
