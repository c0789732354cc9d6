import { createContext, createRef, type RefObject } from 'react'
import { Platform, type ScrollView, type View } from 'react-native'
import { moveFocusTo } from '@/lib/a11y/screenReader'
import { MOUNT_MS } from '@/lib/layout/metrics'

const MARGIN = 8
/** Left clear at the top for the pinned line. */
const PINNED_ROOM = 48

interface Landmark {
  card: View | null
  /** What a screen reader goes to. The card itself is no item to it. */
  text: View | null
}

/** What the cards in a pane may ask of its scroll. */
export interface PaneControls {
  /** Names a card for `reveal`. */
  mark(name: string, landmark: Landmark): void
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
  const landmarks = new Map<string, Landmark>()

  /** A view's box on the screen, and the pane's, once both are mounted. */
  function measure(view: View | null): { box: DOMRect; frame: DOMRect } | null {
    const host = scroller.current?.getNativeScrollRef()
    return host && view
      ? { box: view.getBoundingClientRect(), frame: host.getBoundingClientRect() }
      : null
  }

  function scrollBy(distance: number, animated: boolean): void {
    const at = measure(content.current)
    if (!at || Math.abs(distance) < 0.5) return
    const y = Math.max(at.frame.top - at.box.top + distance, 0)
    const scroll = (): void => scroller.current?.scrollTo({ y, animated })
    scroll()
    // Android scrolls before it mounts a change, and so stops at the end of the old content.
    if (Platform.OS === 'android' && !animated) setTimeout(scroll, MOUNT_MS)
  }

  const controls: PaneControls = {
    mark: (name, landmark) => void landmarks.set(name, landmark),
    reveal(name, { animated, focus }) {
      const { card = null, text = null } = landmarks.get(name) ?? {}
      const at = measure(card)
      if (!at) return
      const toShowItsFoot = at.box.bottom + MARGIN - at.frame.bottom
      const toKeepItsHead = at.box.top - PINNED_ROOM - at.frame.top
      scrollBy(Math.max(Math.min(toShowItsFoot, toKeepItsHead), 0), animated)
      if (focus) moveFocusTo(text)
    },
    locate(view) {
      const at = measure(view)
      return at && at.box.top < at.frame.bottom ? at.box.top : null
    },
    restore: (view, top) => scrollBy((measure(view)?.box.top ?? top) - top, false),
  }
  return { scroller, content, controls }
}
