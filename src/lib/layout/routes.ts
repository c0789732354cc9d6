import type { NavigatorScreenParams } from '@react-navigation/native'
import type { Topic } from '../topics/names'

export const TABS = ['classic', 'nas', 'learn'] as const
export type Tab = (typeof TABS)[number]

/** `topic` is the info sheet that a tab shows in one of its two panes. */
export type TabRoutes = Record<Tab, { topic?: Topic } | undefined>

export type StackRoutes = {
  tabs: NavigatorScreenParams<TabRoutes> | undefined
  compare: undefined
  info: { topic: Topic; from: Tab }
}
