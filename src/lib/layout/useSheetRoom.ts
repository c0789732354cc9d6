import { Keyboard, useWindowDimensions } from 'react-native'
import { create } from 'zustand'
import { useLargeText } from './textRoom'

/** At ordinary text size, what a title, a few rows and a field take together. */
const COMFORTABLE_HEIGHT = 330
/** Shorter than any phone: a split screen, or a browser above its keyboard. */
const LEAST_HEIGHT = 240

const useKeyboardTop = create<number>((set) => {
  Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => set(endCoordinates.screenY))
  Keyboard.addListener('keyboardDidHide', () => set(Infinity))
  return Infinity
})

interface SheetRoom {
  /** A field fixed under the options would leave them no room, so it scrolls above them. */
  fieldScrolls: boolean
  typing: boolean
  /** There is room only for the field and the options. */
  cramped: boolean
}

export function useSheetRoom(): SheetRoom {
  const { height, fontScale } = useWindowDimensions()
  const keyboardTop = useKeyboardTop()
  const needed = COMFORTABLE_HEIGHT * fontScale
  return {
    fieldScrolls: useLargeText() || (fontScale > 1 && height < needed),
    typing: keyboardTop < Infinity,
    cramped: keyboardTop < needed || height < LEAST_HEIGHT,
  }
}
