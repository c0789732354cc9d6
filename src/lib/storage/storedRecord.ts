import type { z } from 'zod/v3'
import type { StoreApi } from 'zustand'
import type { KeyValueStorage } from './deviceStorage'

export interface StoredRecord {
  /** Fills the store from storage, or with its defaults, and writes nothing. */
  restore(): Promise<void>
  /** Calls `onChange` after each change to the store, until the returned function is called. */
  watch(onChange: () => void): () => void
  /** Writes the store if it has changed since its last good write. */
  save(): void
}

export function storedRecord<T extends object | null>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<T>,
  store: StoreApi<T>,
  /** Hears of a record that was read only after the user had changed it. */
  onLateRead?: (stored: T) => void,
): StoredRecord {
  let unread = false
  let unsaved = false
  let writes = Promise.resolve()
  const changed: Partial<T> = {}

  /** Throws if the storage fails. A record that is absent or corrupt gives the defaults. */
  async function read(): Promise<T> {
    const json = await storage.get(key)
    unread = false
    try {
      return schema.parse(JSON.parse(json ?? ''))
    } catch {
      return store.getInitialState()
    }
  }

  /** The fields that the user has changed win, and the rest come back. */
  async function readAgain(): Promise<void> {
    const stored = await read()
    if (store.getState() !== null) store.setState({ ...stored, ...changed }, true)
    onLateRead?.(stored)
  }

  async function write(): Promise<void> {
    if (!unsaved) return
    try {
      if (unread) await readAgain()
      unsaved = false
      const value = store.getState()
      await (value === null ? storage.remove(key) : storage.set(key, JSON.stringify(value)))
    } catch {
      unsaved = true
    }
  }

  return {
    restore: async () => {
      unread = true
      store.setState(await read().catch(store.getInitialState), true)
    },
    watch: (onChange) =>
      store.subscribe((now, before) => {
        Object.assign(changed, changedFields(before, now))
        unsaved = true
        onChange()
      }),
    save: () => {
      // One write at a time, so that a slow one cannot land on top of a later one.
      if (unsaved) writes = writes.then(write)
    },
  }
}

function changedFields<T>(before: T, now: T): Partial<T> {
  const fields: Partial<T> = {}
  for (const field in now) if (now[field] !== before?.[field]) fields[field] = now[field]
  return fields
}
