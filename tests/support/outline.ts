import { StyleSheet } from 'react-native'
import { PALETTES } from '@/lib/theme/palette'

const tokenOf = (color) =>
  Object.keys(PALETTES.light).find((token) => PALETTES.light[token] === color) ?? color

function lookOf({ type, props }) {
  const { color, backgroundColor, borderColor, borderStyle, fontFamily, fontSize, opacity } =
    StyleSheet.flatten(props.style) ?? {}
  const { selected, checked, disabled } = props.accessibilityState ?? {}
  const spoken = props['aria-label'] ?? props.accessibilityLabel
  return [
    type === 'Icon' && `icon ${props.name} ${tokenOf(props.color)}`,
    fontSize && `${fontSize}${fontFamily.includes('Bold') ? 'b' : ''} ${tokenOf(color)}`,
    backgroundColor && `on ${tokenOf(backgroundColor)}`,
    borderColor && `edge ${tokenOf(borderColor)}`,
    borderStyle === 'dashed' && 'dashed',
    opacity < 1 && 'dim',
    (selected || checked) && 'chosen',
    disabled && 'disabled',
    props.inputMode && `${props.inputMode} keypad`,
    props.role === 'heading' && 'heading',
    spoken && `says '${spoken.replaceAll('\u00a0', ' ')}'`,
  ].filter(Boolean)
}

/** What a view shows, as indented lines of text, icons, colours, states and labels. */
export function outline(node, depth = 0) {
  if (typeof node === 'string')
    return [`${'  '.repeat(depth)}${JSON.stringify(node.replaceAll('\u00a0', ' '))}`]
  const isHost = typeof node.type === 'string'
  if (isHost && node.type.startsWith('RNSVG')) return []
  const look = isHost ? lookOf(node) : []
  const lines = node.children.flatMap((child) => outline(child, depth + Math.min(look.length, 1)))
  if (look.length === 0) return lines
  const head = `${'  '.repeat(depth)}${look.join(', ')}`
  return lines.length === 1 ? [`${head}: ${lines[0].trim()}`] : [head, ...lines]
}
