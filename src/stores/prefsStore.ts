import { create } from 'zustand'
import type { Prefs } from '@/lib/storage/schemas'
import { change } from './change'

export const usePrefsStore = create<Prefs>(() => ({ tab: 'classic', language: 'system' }))

export function changePrefs(changes: Partial<Prefs>): void {
  change(usePrefsStore, changes)
}

/** A change of tab must not write the default language over one that could not be read. */
export function recoverLanguage({ language }: Prefs): void {
  if (usePrefsStore.getState().language === 'system') changePrefs({ language })
}
