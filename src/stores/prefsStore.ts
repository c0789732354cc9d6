import { create } from 'zustand'
import type { Prefs } from '@/lib/storage/schemas'
import { change } from './change'

export const usePrefsStore = create<Prefs>(() => ({ tab: 'classic', language: 'system' }))

export function changePrefs(changes: Partial<Prefs>): void {
  change(usePrefsStore, changes)
}
