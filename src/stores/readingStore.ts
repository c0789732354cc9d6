import { createStore } from 'zustand'
import type { Topic } from '@/lib/topics/names'

/** How far down each info sheet has been read, as a share of its height. Never stored. */
const places = createStore<Partial<Record<Topic, number>>>(() => ({}))

export function placeIn(topic: Topic): number {
  return places.getState()[topic] ?? 0
}

export function markPlace(topic: Topic, place: number): void {
  places.setState({ [topic]: place })
}
