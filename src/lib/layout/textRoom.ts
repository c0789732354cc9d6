import { createContext, use } from 'react'

interface TextRoom {
  fontScale: number
  /** The width inside a card. */
  room: number
}

/** From this scale, what shares a line at ordinary sizes would break in mid-word. */
const LARGE_SCALE = 1.5

export const TextRoomContext = createContext<TextRoom>({ fontScale: 1, room: Infinity })

export function useTextRoom(): TextRoom {
  return use(TextRoomContext)
}

export function useLargeText(): boolean {
  return useTextRoom().fontScale > LARGE_SCALE
}
