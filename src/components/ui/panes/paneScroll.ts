import { createContext, createRef, type RefObject } from 'react'
import type { ScrollView, View } from 'react-native'
import { moveFocusTo } from '@/lib/a11y/screenReader'

const MARGIN = 8
/** Left clear at the top for the pinned line. */
const PINNED_ROOM = 48

/** What the cards in a pane may ask of its scroll. */
export interface PaneControls {
  /** Names a card for `reveal`. */
  mark(name: string, card: View | null): void
  /** Scrolls down until a card is in view. With `focus`, a screen reader goes there too. */
  reveal(name: string, how: { animated: boolean; focus?: boolean }): void
  /** Where a view is on the screen, or null if it lies below it. */
  locate(view: View | null): number | null
  /** Scrolls so that a view is where `locate` found it. */
  restore(view: View | null, top: number): void
}

export const PaneScrollContext = createContext<PaneControls | null>(null)

interface PaneScroll {
  scroller: RefObject<ScrollView | null>
  content: RefObject<View | null>
  controls: PaneControls
}

export function paneScroll(): PaneScroll {
  const [scroller, content] = [createRef<ScrollView>(), createRef<View>()]
  const cards = new Map<string, View | null>()
  const frame = (): DOMRect | undefined =>
    scroller.current?.getNativeScrollRef()?.getBoundingClientRect()

  function scrollBy(distance: number, animated: boolean): void {
    const [outer, inner] = [frame(), content.current?.getBoundingClientRect()]
    if (!outer || !inner || Math.abs(distance) < 0.5) return
    scroller.current?.scrollTo({ y: Math.max(outer.top - inner.top + distance, 0), animated })
  }

  const controls: PaneControls = {
    mark: (name, card) => void cards.set(name, card),
    reveal(name, { animated, focus }) {
      const card = cards.get(name) ?? null
      const [box, outer] = [card?.getBoundingClientRect(), frame()]
      if (!box || !outer) return
      const distance = Math.min(
        box.bottom + MARGIN - outer.bottom,
        box.top - PINNED_ROOM - outer.top,
      )
      scrollBy(Math.max(distance, 0), animated)
      if (focus) moveFocusTo(card)
    },
    locate(view) {
      const [box, outer] = [view?.getBoundingClientRect(), frame()]
      return box && outer && box.top < outer.bottom ? box.top : null
    },
    restore: (view, top) => scrollBy((view?.getBoundingClientRect().top ?? top) - top, false),
  }
  return { scroller, content, controls }
}
