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
  type MeasureFunction,
  type Node,
  type Yoga,
} from 'yoga-layout/load'
import { shallow } from 'zustand/vanilla/shallow'
import type { Device } from './devices'
import { setInLines, wordsOf } from './text'
import { isDrawing, isInput, isModal, isText, type Box, type ShadowNode, type View } from './views'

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

function measurer(node: ShadowNode, fontScale: number): MeasureFunction {
  const oneLetter = { ...node, props: { ...node.props, text: '0' }, children: [] }
  const words = wordsOf(isInput(node) ? oneLetter : node, fontScale)
  const unwrapped = setInLines(words, Infinity)
  return (room) => {
    // The room is NaN where there is no limit.
    if (!(unwrapped.width > room))
      return { width: toPixel(unwrapped.width), height: toPixel(unwrapped.height) }
    return { width: room, height: toPixel(setInLines(words, room).height) }
  }
}

interface Entry {
  yoga: Node
  node?: ShadowNode
  children: Node[]
  box?: Box
}

const partsOf = (node: ShadowNode): ShadowNode[] =>
  isText(node) || isInput(node) || isDrawing(node) ? [] : node.children

/** Lays trees out as React Native does: with all of Yoga's errata, and only where they changed. */
export function layoutEngine(yoga: Yoga, device: Device): (root: ShadowNode) => View {
  const config = yoga.Config.create()
  config.setErrata(Errata.All)
  config.setPointScaleFactor(PIXELS_PER_POINT)
  const unstyled = yoga.Node.create(config)
  const entries = new Map<number, Entry>()

  function update(node: ShadowNode): Node {
    const entry = entries.get(node.tag) ?? { yoga: yoga.Node.create(config), children: [] }
    if (entry.node === node) return entry.yoga
    if (entry.node?.props !== node.props) {
      entry.yoga.copyStyle(unstyled)
      for (const [prop, value] of Object.entries(node.props)) {
        const style = STYLES[prop]
        if (style) Reflect.apply(entry.yoga[style[0] as keyof Node], entry.yoga, style[1](value))
      }
    }
    if (isText(node) || isInput(node)) {
      entry.yoga.setMeasureFunc(measurer(node, device.fontScale))
      entry.yoga.markDirty()
    }
    const children = partsOf(node)
      .filter((child) => !isModal(child))
      .map(update)
    if (!shallow(children, entry.children)) {
      entry.children.forEach((child) => entry.yoga.removeChild(child))
      children.forEach((child, index) => entry.yoga.insertChild(child, index))
    }
    entries.set(node.tag, { ...entry, node, children })
    return entry.yoga
  }

  function read(node: ShadowNode, parent?: View, parentMoved = true): View {
    const isRoot = !parent || isModal(node)
    if (isRoot) update(node).calculateLayout(device.window.width, device.window.height)
    const entry = entries.get(node.tag)!
    const moved = (isRoot || parentMoved) && entry.yoga.hasNewLayout()
    if (moved) {
      const { left: x, top: y, width, height } = entry.yoga.getComputedLayout()
      entry.box = { x, y, width, height }
      entry.yoga.markLayoutSeen()
    }
    const view: View = { ...node, node, parent, box: entry.box!, children: [] }
    view.children = partsOf(node).map((child) => read(child, view, moved))
    return view
  }

  return (root) => read(root)
}
