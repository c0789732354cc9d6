import {
  Align,
  Display,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
  type Node,
  type Yoga,
} from 'yoga-layout/load'
import type { Device } from './devices'
import { setInLines, wordsOf } from './text'
import { isDrawing, isInput, isModal, isText, type ShadowNode, type View } from './views'

export const PIXELS_PER_POINT = 3

/** A setter of Yoga's, with the arguments that a prop's value makes for it. */
type Style = [setter: string, argumentsOf: (value: unknown) => unknown[]]

const pascal = (name: string): string =>
  name.replace(/(?:^|-)(.)/g, (_, first: string) => first.toUpperCase())
const named = (setter: string, names: Record<string, unknown>): Style => [
  setter,
  (value) => [names[pascal(String(value))]],
]
const along = (setter: string, side: number): Style => [setter, (value) => [side, value]]

const STYLES: Record<string, Style | undefined> = {
  alignContent: named('setAlignContent', Align),
  alignItems: named('setAlignItems', Align),
  alignSelf: named('setAlignSelf', Align),
  display: named('setDisplay', Display),
  flexDirection: named('setFlexDirection', FlexDirection),
  flexWrap: named('setFlexWrap', Wrap),
  justifyContent: named('setJustifyContent', Justify),
  overflow: named('setOverflow', Overflow),
  position: named('setPositionType', PositionType),
  gap: along('setGap', Gutter.All),
  rowGap: along('setGap', Gutter.Row),
  columnGap: along('setGap', Gutter.Column),
}
for (const size of 'flex flexGrow flexShrink flexBasis aspectRatio width height minWidth minHeight maxWidth maxHeight'.split(
  ' ',
))
  STYLES[size] = [`set${pascal(size)}`, (value) => [value]]
for (const side of [
  '',
  'Top',
  'Right',
  'Bottom',
  'Left',
  'Start',
  'End',
  'Horizontal',
  'Vertical',
] as const) {
  const edge = Edge[side || 'All']
  STYLES[`margin${side}`] = along('setMargin', edge)
  STYLES[`padding${side}`] = along('setPadding', edge)
  STYLES[`border${side}Width`] = along('setBorder', edge)
  STYLES[side.toLowerCase() || 'inset'] = along('setPosition', edge)
}

const toPixel = (points: number): number => Math.ceil(points * PIXELS_PER_POINT) / PIXELS_PER_POINT

/** Lays a root out in the window as React Native does, with all of Yoga's errata. */
export function layOut(yoga: Yoga, root: ShadowNode, device: Device): View {
  const config = yoga.Config.create()
  config.setErrata(Errata.All)
  config.setPointScaleFactor(PIXELS_PER_POINT)
  const boxesIn = (node: ShadowNode): ShadowNode[] =>
    isText(node) || isInput(node) || isDrawing(node) || (isModal(node) && node !== root)
      ? []
      : node.children

  function build(node: ShadowNode): Node {
    const box = yoga.Node.create(config)
    for (const prop in node.props) {
      const style = STYLES[prop]
      if (style) Reflect.apply(box[style[0] as keyof Node], box, style[1](node.props[prop]))
    }
    if (isText(node) || isInput(node)) {
      const filled = isInput(node)
        ? { ...node, props: { ...node.props, text: '0' }, children: [] }
        : node
      const words = wordsOf(filled, device.fontScale)
      box.setMeasureFunc((offered) => {
        const room = Number.isNaN(offered) ? Infinity : offered
        const { width, height, lines } = setInLines(
          words,
          node.props.numberOfLines === 1 ? Infinity : room,
        )
        return {
          width: Math.min(
            lines > 1 && setInLines(words, Infinity).lines < lines ? room : toPixel(width),
            room,
          ),
          height: toPixel(height),
        }
      })
    }
    boxesIn(node).forEach((child, index) => box.insertChild(build(child), index))
    return box
  }

  function read(node: ShadowNode, box: Node, parent?: View): View {
    if (isModal(node) && node !== root) return Object.assign(layOut(yoga, node, device), { parent })
    const { left: x, top: y, width, height } = box.getComputedLayout()
    const view: View = { ...node, node, parent, box: { x, y, width, height }, children: [] }
    view.children = boxesIn(node).map((child, index) => read(child, box.getChild(index), view))
    return view
  }

  const tree = build(root)
  tree.calculateLayout(device.window.width, device.window.height)
  const view = read(root, tree)
  tree.freeRecursive()
  config.free()
  return view
}
