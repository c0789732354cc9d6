import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Dimensions, Platform } from 'react-native'
import { NavigationContainer } from '@react-navigation/native'
import { chooseLocale } from '@/lib/i18n/languages'
import { WordsContext, wordsFor } from '@/lib/i18n/words'
import './registerStyles'

const SLIDE_MS = 250

export const byId = (testID) => screen.getByTestId(testID)
export const isShown = (testID) => screen.queryByTestId(testID) !== null
export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms))

/** Lets a sheet finish sliding in or out. */
export const settle = () => wait(isShown('sheet') ? SLIDE_MS : 0)

export async function tap(...testIDs) {
  for (const testID of testIDs.flatMap((ids) => ids.split(' '))) {
    fireEvent.press(byId(testID))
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
      <NavigationContainer>{children}</NavigationContainer>
    </WordsContext>
  )
  render(element, { wrapper })
  await wait()
}

/** Every piece of text under a view, in order, with a bar between two pieces. */
export function textOf(target) {
  const node = typeof target === 'string' ? byId(target) : target
  const pieces = (each) =>
    each.children.map((child) => (typeof child === 'string' ? child : pieces(child)))
  const lines = (each) =>
    each.type === 'Text' ? [pieces(each).flat(Infinity).join('')] : each.children.flatMap(lines)
  return lines(node).join('|').replaceAll('\u00a0', ' ')
}

export const isChosen = (testID) =>
  byId(testID).props.accessibilityState[Platform.OS === 'ios' ? 'selected' : 'checked']

export const layOut = (element, layout) => fireEvent(element, 'layout', { nativeEvent: { layout } })

export const scrollTo = (element, y, height) =>
  fireEvent.scroll(element, { nativeEvent: { contentOffset: { y }, contentSize: { height } } })
