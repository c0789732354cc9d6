import type { Phone } from './phone'
import type { ShadowNode } from './views'

type Props = ShadowNode['props']

/** React unsets a prop by sending null. */
function merge(props: Props, changes: Props): Props {
  const merged = { ...props, ...changes }
  for (const name in changes) if (changes[name] === null) delete merged[name]
  return merged
}

/** What React's renderer calls to build and commit its tree. */
export function uiManager(phone: Phone): object {
  const { surface, clock } = phone
  const withProps = (node: ShadowNode, changes: Props): ShadowNode => {
    if ('opacity' in changes) phone.opacities.delete(node.tag)
    return { ...node, props: merge(node.props, changes) }
  }
  return {
    createNode(
      tag: number,
      name: string,
      _root: number,
      props: Props,
      handle: unknown,
    ): ShadowNode {
      phone.nodesCreated++
      return { tag, name, handle, props: props ?? {}, children: [] }
    },
    cloneNodeWithNewChildren: (node: ShadowNode) => ({ ...node, children: [] }),
    cloneNodeWithNewProps: withProps,
    cloneNodeWithNewChildrenAndProps: (node: ShadowNode, changes: Props) =>
      withProps({ ...node, children: [] }, changes),
    createChildSet: () => [],
    appendChild: (parent: ShadowNode, child: ShadowNode) => parent.children.push(child),
    appendChildToSet: (set: ShadowNode[], child: ShadowNode) => set.push(child),
    completeRoot: (_root: number, set: ShadowNode[]) => surface.commit(set),
    registerEventHandler: (dispatch: typeof surface.dispatch) => (surface.dispatch = dispatch),
    setIsJSResponder() {},
    unstable_DefaultEventPriority: 0,
    unstable_DiscreteEventPriority: 1,
    unstable_ContinuousEventPriority: 2,
    unstable_IdleEventPriority: 3,
    unstable_getCurrentEventPriority: () => Number(surface.urgent),

    // A command waits for the mount, and a focus event does not.
    dispatchCommand: (node: ShadowNode, command: string, [, y]: number[]) =>
      clock.after(() => {
        if (command === 'scrollTo') surface.scroll(node, y)
        if (command === 'focus' || command === 'blur')
          phone.edit(command === 'focus' ? node : undefined)
      }),
    sendAccessibilityEvent({ tag }: ShadowNode) {
      const view = surface.mounted.get(tag)
      if (view?.props.accessible) phone.readerFocus = view
    },
  }
}

/** What a ref's own methods call. */
export function nativeDom(phone: Phone): object {
  const frameOf = (node: ShadowNode): number[] => {
    const { x, y, width, height } = phone.untimed(() => phone.surface.frameOf(node))
    return [x, y, width, height]
  }
  return {
    linkRootNode: () => ({}),
    getBoundingClientRect: frameOf,
    measure(node: ShadowNode, done: (...frame: number[]) => void) {
      const [x, y, width, height] = frameOf(node)
      done(0, 0, width, height, x, y)
    },
    setNativeProps: ({ tag }: ShadowNode, props: Props) => phone.opacities.set(tag, props.opacity),
  }
}
