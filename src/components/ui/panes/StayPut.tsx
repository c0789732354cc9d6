import { Component, createRef, type ContextType, type ReactNode } from 'react'
import { View } from 'react-native'
import { PaneScrollContext } from './paneScroll'

interface Props {
  /** What makes the cards above change their height. */
  through: unknown
  children: ReactNode
}

/**
 * Keeps its controls under the finger while the cards above grow or shrink, which a phone's scroll
 * does not do. A class, since no hook can measure just before a change is drawn.
 */
export default class StayPut extends Component<Props> {
  static contextType = PaneScrollContext
  private readonly view = createRef<View>()

  private get pane(): ContextType<typeof PaneScrollContext> {
    return this.context as ContextType<typeof PaneScrollContext>
  }

  getSnapshotBeforeUpdate(before: Props): number | null {
    return before.through === this.props.through
      ? null
      : (this.pane?.locate(this.view.current) ?? null)
  }

  componentDidUpdate(_props: Props, _state: unknown, top: number | null): void {
    if (top !== null) this.pane?.restore(this.view.current, top)
  }

  render(): ReactNode {
    return (
      <View cssInterop={false} ref={this.view} collapsable={false}>
        {this.props.children}
      </View>
    )
  }
}
