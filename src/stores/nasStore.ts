import { create } from 'zustand'
import { shallow } from 'zustand/shallow'
import {
  BAY_RANGE,
  baysOf,
  calculateNas,
  drivesBeyond,
  drivesIn,
  parityOf,
  SYSTEM_RULES,
  withBayCount,
  withBaySize,
} from '@/engine'
import type { Bay, Drive, Fill, NasConfig, Upgrade } from '@/engine'
import { change } from './change'
import { derive } from './derive'
import { forgetUndo, offerUndo } from './undoStore'

export const useNasStore = create<NasConfig>(() => ({
  system: 'SHR',
  bays: baysOf([4, 4, 8, 8]),
  parityCount: 1,
}))

export const calculatedNas = derive(useNasStore, (config) => ({
  config,
  result: calculateNas(config),
}))

export function changeNas(changes: Partial<NasConfig>): void {
  const before = useNasStore.getState()
  change(useNasStore, changes)
  if (useNasStore.getState() !== before) forgetUndo()
}

export function changeNasUndoably(action: 'revert' | 'upgrade', changes: Partial<NasConfig>): void {
  const before = useNasStore.getState()
  changeNas(changes)
  offerUndo(action, () => changeNas(before))
}

export function tryUpgrade({ bayIndex, newSizeTB }: Upgrade): void {
  changeNasUndoably('upgrade', {
    bays: withBaySize(useNasStore.getState().bays, bayIndex, newSizeTB),
  })
}

export function setBaySize(index: number, sizeTB: number | null, fill?: Fill): void {
  const { bays } = useNasStore.getState()
  const filled = withBaySize(bays, index, sizeTB, fill)
  if (!shallow(filled, bays)) changeNas({ bays: filled })
}

/** Steps from the count that is shown, which the system may have held below the stored one. */
export function stepParity(by: number): void {
  const config = useNasStore.getState()
  changeNas({ parityCount: parityOf({ ...config, parityCount: parityOf(config) + by }) })
}

export type ConfirmRemoval = (drives: Drive[], onAccept: () => void) => void

export function onceConfirmed(dropped: Drive[], confirm: ConfirmRemoval, apply: () => void): void {
  if (dropped.length === 0) apply()
  else confirm(dropped, apply)
}

/** Drives in other bays give way only after a confirmation. */
export function fillBays(index: number, sizeTB: number, fill: Fill, confirm: ConfirmRemoval): void {
  const { bays } = useNasStore.getState()
  const filled = withBaySize(bays, index, sizeTB, fill)
  const replaced = drivesIn(bays).filter(
    (drive) => drive.index !== index && drive !== filled[drive.index],
  )
  onceConfirmed(replaced, confirm, () => setBaySize(index, sizeTB, fill))
}

/** Drives that no longer fit go only after a confirmation. */
export function changeBays(bays: Bay[], confirm: ConfirmRemoval): void {
  const dropped = drivesBeyond(useNasStore.getState().bays, bays.length)
  onceConfirmed(dropped, confirm, () => changeNas({ bays }))
}

/** A count above the system's limit, such as 20 bays on a Synology, comes down a step at a time. */
export function stepBays(by: number, confirm: ConfirmRemoval): void {
  const { system, bays } = useNasStore.getState()
  const count = bays.length + by
  const allowed = by > 0 ? count <= SYSTEM_RULES[system].maxBays : count >= BAY_RANGE.min
  if (allowed) changeBays(withBayCount(bays, count), confirm)
}
