import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Dimensions, Platform } from 'react-native'
import { Line } from 'react-native-svg'
import { chooseLocale } from '@/lib/i18n/languages'
import { WordsContext, wordsFor } from '@/lib/i18n/words'
import TextRoomProvider from '@/lib/layout/TextRoomProvider'
import './registerStyles'

const SLIDE_MS = 250

export const byId = (testID) => screen.getByTestId(testID)
const find = (target) => (typeof target === 'string' ? byId(target) : target)
export const isShown = (testID) => screen.queryByTestId(testID) !== null
export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms))

/** Lets a sheet finish sliding in or out. */
export const settle = () => wait(isShown('sheet') ? SLIDE_MS : 0)

/** Takes views, or test ids with spaces between them. */
export async function tap(...targets) {
  for (const target of targets.flatMap((each) => each.split?.(' ') ?? each)) {
    fireEvent.press(find(target))
    await settle()
  }
}

export function resize(width, height, fontScale = 1) {
  const window = { width, height, fontScale, scale: 2 }
  return act(async () => Dimensions.set({ window, screen: window }))
}

/** Draws one component alone, through its props. */
export async function show(element, { device = 'en-US', size = [390, 844] } = {}) {
  await resize(...size)
  const words = wordsFor(chooseLocale('system', [device]))
  const wrapper = ({ children }) => (
    <WordsContext value={words}>
      <TextRoomProvider>{children}</TextRoomProvider>
    </WordsContext>
  )
  render(element, { wrapper })
  await wait()
}

/** Every piece of text under a view, in order, with a bar between two pieces. */
export function textOf(target) {
  const pieces = (each) =>
    each.children.map((child) => (typeof child === 'string' ? child : pieces(child)))
  const lines = (each) =>
    each.type === 'Text' ? [pieces(each).flat(Infinity).join('')] : each.children.flatMap(lines)
  return lines(find(target)).join('|').replaceAll('\u00a0', ' ')
}

export const isChosen = (testID) =>
  byId(testID).props.accessibilityState[Platform.OS === 'ios' ? 'selected' : 'checked']

export const scrollTo = (element, y, height) =>
  fireEvent.scroll(element, { nativeEvent: { contentOffset: { y }, contentSize: { height } } })

export function spokenAs(target) {
  const { props } = find(target)
  return (props['aria-label'] ?? props.accessibilityLabel).replaceAll('\u00a0', ' ')
}

/** What tells a tile's or a segment's role without its colour. */
export function patternOf(view) {
  const [line] = view.findAllByType(Line)
  if (!line)
    return view.findAll(
      ({ type, props }) =>
        type === 'View' && props.style?.height === 10 && props.style.position === 'absolute',
    ).length > 0
      ? 'solid'
      : 'none'
  const { strokeDasharray, strokeLinecap, transform } = line.props
  return !strokeDasharray
    ? 'none'
    : transform
      ? 'hatch'
      : strokeLinecap === 'round'
        ? 'dots'
        : 'stripes'
}
