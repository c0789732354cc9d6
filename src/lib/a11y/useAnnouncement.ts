import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { useWords, type Words } from '../i18n/words'
import { announce } from './screenReader'

/** Longer than a held stepper's step, so that only the value it stops on is spoken. */
const SETTLE_MS = 400

export interface Announcement {
  after: { subscribe(listener: () => void): () => void }[]
  say(words: Words): string
}

/** Has the screen reader speak once after each change to the screen in view. */
export function useAnnouncement({ after, say }: Announcement): void {
  const navigation = useNavigation()
  const words = useWords()

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined
    const schedule = (): void => {
      clearTimeout(timer)
      timer = setTimeout(() => navigation.isFocused() && announce(say(words)), SETTLE_MS)
    }
    const stops = after.map((store) => store.subscribe(schedule))
    return () => {
      clearTimeout(timer)
      stops.forEach((stop) => stop())
    }
  }, [after, say, words, navigation])
}
