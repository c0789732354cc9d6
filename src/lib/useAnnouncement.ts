import { useNavigation } from '@react-navigation/native'
import { useEffect, useRef } from 'react'
import { announce } from './screenReader'

/** Longer than a held stepper's step, so that only the value it stops on is spoken. */
const SETTLE_MS = 400

/** Has the screen reader say `text` once, each time it changes on the screen in view. */
export function useAnnouncement(text: string): void {
  const navigation = useNavigation()
  const lastText = useRef(text)

  useEffect(() => {
    if (text === lastText.current) return
    const timer = setTimeout(() => {
      lastText.current = text
      if (navigation.isFocused()) announce(text)
    }, SETTLE_MS)
    return () => clearTimeout(timer)
  }, [text, navigation])
}
