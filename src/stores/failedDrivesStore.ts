import { create } from 'zustand'
import { assessFailures } from '@/engine'
import { calculatedClassic, drawnArray } from './classicStore'
import { derive } from './derive'

/** The drives that the user has failed on Classic, counted from 0. Never stored. */
export const useFailedDrivesStore = create<number[]>(() => [])

/** What the failed drives have done to the array, or null while none has failed. */
export const failureOutcome = derive(useFailedDrivesStore, (failed) => {
  const { geometry } = drawnArray.getState()
  return failed.length > 0 ? assessFailures(geometry, failed) : null
})

export function toggleDrive(drive: number): void {
  useFailedDrivesStore.setState(
    (failed) => (failed.includes(drive) ? failed.filter((n) => n !== drive) : [...failed, drive]),
    true,
  )
}

export function restoreAllDrives(): void {
  useFailedDrivesStore.setState(useFailedDrivesStore.getInitialState(), true)
}

calculatedClassic.subscribe(restoreAllDrives)
