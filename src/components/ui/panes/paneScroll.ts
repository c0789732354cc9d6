import { createContext } from 'react'
import type { ScrollView, View } from 'react-native'
import { moveFocusTo } from '@/lib/a11y/screenReader'

const MARGIN = 8
/** Left clear at the top for the pinned line. */
const PINNED_ROOM = 48

/** What the cards in a ResultsPane may ask of its scroll. */
export interface PaneScroll {
  /** Names a card for `reveal`. */
  mark(name: string, card: View | null): void
  /** Scrolls down until a card is in view. With `focus`, a screen reader goes there too. */
  reveal(name: string, how: { animated: boolean; focus?: boolean }): void
  /** Where a view is on the screen, or null if it lies below it. */
  locate(view: View | null): number | null
  /** Scrolls so that a view is where `locate` found it. */
  restore(view: View | null, top: number): void
}

export const PaneScrollContext = createContext<PaneScroll | null>(null)

export function paneScroll(scroller: ScrollView | null, content: View | null): PaneScroll {
  const cards = new Map<string, View | null>()
  const frame = (): DOMRect | undefined => scroller?.getNativeScrollRef()?.getBoundingClientRect()

  function scrollBy(distance: number, animated: boolean): void {
    const offset = (frame()?.top ?? 0) - (content?.getBoundingClientRect().top ?? 0)
    if (Math.abs(distance) >= 0.5)
      scroller?.scrollTo({ y: Math.max(offset + distance, 0), animated })
  }

  return {
    mark: (name, card) => void cards.set(name, card),
    reveal(name, { animated, focus }) {
      const card = cards.get(name) ?? null
      const [box, window] = [card?.getBoundingClientRect(), frame()]
      if (!box || !window) return
      const distance = Math.min(
        box.bottom + MARGIN - window.bottom,
        box.top - PINNED_ROOM - window.top,
      )
      if (distance > 0) scrollBy(distance, animated)
      if (focus) moveFocusTo(card)
    },
    locate(view) {
      const [box, window] = [view?.getBoundingClientRect(), frame()]
      return box && window && box.top < window.bottom ? box.top : null
    },
    restore: (view, top) => scrollBy((view?.getBoundingClientRect().top ?? top) - top, false),
  }
}
