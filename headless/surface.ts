import type { Clock } from './clock'
import {
  drawnChildren,
  isModal,
  isScroll,
  lineage,
  withDescendants,
  type Box,
  type ShadowNode,
  type View,
} from './views'

type Dispatch = (handle: unknown, type: string, event: object) => void

/** The screen: it lays out what React commits, scrolls, and tells React of both. */
export class Surface {
  dispatch: Dispatch = () => {}
  /** True during an event that React must answer at once, such as a touch. */
  urgent = false
  /** What the last task left on the screen, by tag. */
  mounted = new Map<number, View>()
  private committed: ShadowNode[] = []
  private laidOut?: { top: View; byTag: Map<number, View> }
  private readonly offsets = new Map<number, number>()

  constructor(
    private readonly clock: Clock,
    private readonly layOut: (root: ShadowNode) => View,
  ) {}

  commit(nodes = this.committed): void {
    this.committed = nodes
    this.laidOut = undefined
  }

  private get layout(): NonNullable<Surface['laidOut']> {
    if (this.laidOut) return this.laidOut
    const node = { tag: 1, name: 'Root', handle: null, props: {}, children: this.committed }
    const root = this.layOut(node)
    const views = withDescendants(root)
    const byTag = new Map(views.map((view) => [view.tag, view]))
    return (this.laidOut = { top: views.find(isModal) ?? root, byTag })
  }

  /** The open sheet, or else the app. */
  get top(): View {
    return this.layout.top
  }

  emit({ handle, tag }: ShadowNode, type: string, event: object = {}, urgent = false): void {
    this.clock.after(() => {
      this.urgent = urgent
      this.dispatch(handle, type, {
        target: tag,
        timestamp: this.clock.now,
        timeStamp: this.clock.now,
        ...event,
      })
      this.urgent = false
    })
  }

  /** Puts the last commit on the screen, as a phone does after each task. */
  mount(): void {
    const [before, now] = [this.mounted, this.layout.byTag]
    if (before === now) return
    this.mounted = now
    for (const view of now.values()) {
      const box = before.get(view.tag)?.box
      if (view.props.onLayout && JSON.stringify(box) !== JSON.stringify(view.box))
        this.emit(view, 'topLayout', { layout: view.box })
      if (isModal(view) && !box) this.emit(view, 'topShow')
      if (isScroll(view)) this.scroll(view, this.offsetOf(view))
    }
  }

  offsetOf({ tag }: ShadowNode): number {
    return this.offsets.get(tag) ?? 0
  }

  /** Stops at either end of the content. */
  scroll({ tag }: ShadowNode, wanted: number): void {
    const view = this.mounted.get(tag)
    if (!view) return
    const contentSize = view.children[0].box
    const y = Math.max(Math.min(wanted, contentSize.height - view.box.height), 0)
    if (y === this.offsetOf(view)) return
    this.offsets.set(tag, y)
    this.emit(view, 'topScroll', {
      contentOffset: { x: 0, y },
      contentSize,
      layoutMeasurement: view.box,
    })
  }

  /** A node's box in the window. */
  frameOf({ tag }: ShadowNode): Box {
    const view = this.layout.byTag.get(tag)
    const frame = { width: 0, height: 0, ...view?.box, x: 0, y: 0 }
    for (const outer of view ? lineage(view) : []) {
      frame.x += outer.box.x
      frame.y += outer.box.y - (outer === view ? 0 : this.offsetOf(outer))
    }
    return frame
  }

  /** The view that a finger at a point lands on. */
  viewAt(x: number, y: number, view = this.top): View | undefined {
    const { pointerEvents, overflow = 'visible' } = view.props
    const frame = this.frameOf(view)
    const inside =
      x >= frame.x && x < frame.x + frame.width && y >= frame.y && y < frame.y + frame.height
    if (pointerEvents === 'none' || (!inside && overflow !== 'visible')) return undefined
    const depth = ({ props }: View): number => Number(props.zIndex ?? 0)
    for (const child of drawnChildren(view)
      .sort((a, b) => depth(a) - depth(b))
      .reverse()) {
      const hit = this.viewAt(x, y, child)
      if (hit) return hit
    }
    return inside && pointerEvents !== 'box-none' ? view : undefined
  }
}
