import { useEffect, useState } from 'react'
import { drivesIn } from '@/engine'
import type { KeyValueStorage } from '@/lib/storage/deviceStorage'
import { baselineSchema, classicSchema, nasSchema, prefsSchema } from '@/lib/storage/schemas'
import { storedRecord } from '@/lib/storage/storedRecord'
import { offerBaselineBack, useBaselineStore } from './baselineStore'
import { useClassicStore } from './classicStore'
import { changeNas, onceConfirmed, useNasStore, type ConfirmRemoval } from './nasStore'
import { usePrefsStore } from './prefsStore'

/** Restores every store, then saves each change until the returned function is called. */
export async function connectRecords(storage: KeyValueStorage): Promise<() => void> {
  const records = [
    storedRecord(storage, 'v1/prefs', prefsSchema, usePrefsStore),
    storedRecord(storage, 'v1/classic', classicSchema, useClassicStore),
    storedRecord(storage, 'v1/nas', nasSchema, useNasStore),
    storedRecord(
      storage,
      'v1/baseline',
      baselineSchema.nullable(),
      useBaselineStore,
      offerBaselineBack,
    ),
  ]
  await Promise.all(records.map((record) => record.restore()))

  // Any change also retries the records whose last write failed.
  const saveAll = (): void => records.forEach((record) => record.save())
  const stops = records.map((record) => record.watch(saveAll))
  return () => stops.forEach((stop) => stop())
}

/** True once the stores hold what was saved. */
export function useStoredRecords(storage: KeyValueStorage): boolean {
  const [restored, setRestored] = useState(false)
  useEffect(() => {
    const connection = connectRecords(storage)
    void connection.then(() => setRestored(true))
    return () => void connection.then((disconnect) => disconnect())
  }, [storage])
  return restored
}

/** Classic and NAS as on a first launch. The language and the baseline stay. */
export function resetInputs(confirm: ConfirmRemoval, onReset: () => void): void {
  onceConfirmed(drivesIn(useNasStore.getState().bays), confirm, () => {
    useClassicStore.setState(useClassicStore.getInitialState(), true)
    changeNas(useNasStore.getInitialState())
    onReset()
  })
}
