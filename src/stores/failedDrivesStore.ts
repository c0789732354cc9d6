import { create } from 'zustand'
import { useClassicStore } from './classicStore'

/** The drives that the user has failed on Classic, counted from 0. Never stored. */
export const useFailedDrivesStore = create<number[]>(() => [])

export function toggleDrive(drive: number): void {
  useFailedDrivesStore.setState(
    (failed) => (failed.includes(drive) ? failed.filter((n) => n !== drive) : [...failed, drive]),
    true,
  )
}

export function restoreAllDrives(): void {
  useFailedDrivesStore.setState(useFailedDrivesStore.getInitialState(), true)
}

useClassicStore.subscribe(restoreAllDrives)
