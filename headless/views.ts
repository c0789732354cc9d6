/** What React hands to the native side. Styles are flattened into the props. */
export interface ShadowNode {
  tag: number
  name: string
  handle: unknown
  props: Record<string, unknown>
  children: ShadowNode[]
}

export interface Box {
  x: number
  y: number
  width: number
  height: number
}

/** A node once it is laid out, with its box within its parent. */
export interface View extends ShadowNode {
  node: ShadowNode
  box: Box
  parent?: View
  children: View[]
}

export const isText = ({ name }: ShadowNode): boolean => name === 'RCTText'
export const isInput = ({ name }: ShadowNode): boolean => name.includes('TextInput')
export const isModal = ({ name }: ShadowNode): boolean => name.includes('ModalHostView')
export const isScroll = ({ name }: ShadowNode): boolean => name === 'RCTScrollView'
export const isDrawing = ({ name }: ShadowNode): boolean => name.startsWith('RNSVGSvgView')

export function withDescendants<Node extends { children: Node[] }>(
  node: Node,
  all: Node[] = [],
): Node[] {
  all.push(node)
  for (const child of node.children) withDescendants(child, all)
  return all
}

/** From the view itself up to its window. */
export function lineage(view: View): View[] {
  return view.parent && !isModal(view) ? [view, ...lineage(view.parent)] : [view]
}

/** Leaves out the tabs that are not active, and the screens under the top of a stack. */
export function drawnChildren({ name, children }: View): View[] {
  return (name === 'RNSScreenStack' ? children.slice(-1) : children).filter(
    ({ props }) => props.activityState !== 0 && props.display !== 'none',
  )
}

export function inSight(view: View, all: View[] = []): View[] {
  const { opacity, overflow, height } = view.props
  if (opacity === 0 || (overflow === 'hidden' && height === 0)) return all
  all.push(view)
  for (const child of drawnChildren(view)) inSight(child, all)
  return all
}

export function textIn({ node }: View): string {
  const pieces = withDescendants(node).map(({ props }) => props.text ?? '')
  return pieces.join('').replaceAll('\u00a0', ' ')
}
