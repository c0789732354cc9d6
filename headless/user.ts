import type { Phone } from './phone'
import { inSight, isModal, isScroll, lineage, textIn, type Box, type View } from './views'

const PRESS_MS = 70

interface Point {
  x: number
  y: number
}

/** Someone who holds the phone: sees only what is drawn, and touches whatever lies on top. */
export class User {
  private keystrokes = 0

  constructor(readonly phone: Phone) {}

  /** All that is drawn, scrolled away or not. */
  get views(): View[] {
    return inSight(this.phone.surface.top)
  }

  sees(testID: string): boolean {
    return this.views.some(({ props }) => props.testID === testID)
  }

  find(testID: string): View {
    const view = this.views.find(({ props }) => props.testID === testID)
    if (!view) throw new Error(`${testID} is not on the screen`)
    return view
  }

  read(testID: string): string {
    return textIn(this.find(testID))
  }

  frame(testID: string): Box {
    return this.phone.surface.frameOf(this.find(testID))
  }

  middleOf(testID: string): Point {
    const { x, y, width, height } = this.frame(testID)
    return { x: x + width / 2, y: y + height / 2 }
  }

  /** Whether all of a view shows within its scroll, under the status bar and over the keyboard. */
  hasInView(testID: string): boolean {
    const { surface, device, editing } = this.phone
    const { height, insets, keyboard } = device.window
    const clear = { y: insets.top, height: height - insets.top - (editing ? keyboard : 0) }
    const [view, ...outer] = lineage(this.find(testID))
    const frame = surface.frameOf(view)
    return [clear, ...outer.filter(isScroll).map((scroll) => surface.frameOf(scroll))].every(
      (room) => frame.y > room.y - 1 && frame.y + frame.height < room.y + room.height + 1,
    )
  }

  scroll(testID: string, y: number): void {
    this.phone.surface.scroll(this.find(testID), y)
    this.phone.wait()
  }

  /** Scrolls if a control is out of reach, and gives its middle. */
  aimAt(testID: string): Point {
    const { surface } = this.phone
    const reachable = (): boolean => {
      const { x, y } = this.middleOf(testID)
      const hit = surface.viewAt(x, y)
      return hit !== undefined && lineage(hit).includes(this.find(testID))
    }
    const scroll = lineage(this.find(testID)).find(isScroll)
    if (scroll && !(reachable() && this.hasInView(testID))) {
      const { y, height } = surface.frameOf(scroll)
      surface.scroll(scroll, surface.offsetOf(scroll) + this.middleOf(testID).y - y - height / 2)
      this.phone.wait()
    }
    if (!reachable()) throw new Error(`${testID} cannot be reached`)
    return this.middleOf(testID)
  }

  /** Takes test ids with spaces between them, and lets the app come to rest after each. */
  tap(testIDs: string): void {
    for (const testID of testIDs.split(' ').filter(Boolean)) {
      this.press(this.aimAt(testID))
      this.phone.wait()
    }
  }

  press({ x, y }: Point, whileHeld = (): void => this.phone.wait(PRESS_MS)): void {
    const { surface, clock } = this.phone
    const view = surface.viewAt(x, y)!
    const touch = (type: string): void => {
      const finger = { identifier: 0, target: view.tag, pageX: x, pageY: y, timestamp: clock.now }
      const touches = type === 'topTouchStart' ? [finger] : []
      surface.emit(view, type, { ...finger, changedTouches: [finger], touches }, true)
      this.phone.wait(0)
    }
    touch('topTouchStart')
    whileHeld()
    touch('topTouchEnd')
  }

  /** Replaces a field's text. */
  type(testID: string, text: string): void {
    if (!this.phone.editing) this.tap(testID)
    this.send(this.find(testID), 'topChange', { text, eventCount: ++this.keystrokes })
  }

  send(view: View, type: string, event?: object): void {
    this.phone.surface.emit(view, type, event, true)
    this.phone.wait()
  }

  answer(yes: boolean): void {
    const { question, clock } = this.phone
    this.phone.question = undefined
    clock.after(() => question!(yes))
    this.phone.wait()
  }

  /** Android's own button. */
  goBack(): void {
    const { top } = this.phone.surface
    if (isModal(top)) this.phone.surface.emit(top, 'topRequestClose')
    else this.phone.tell('hardwareBackPress')
    this.phone.wait()
  }
}
