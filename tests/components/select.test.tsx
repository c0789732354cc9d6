import { act, fireEvent, screen } from '@testing-library/react-native'
import { Animated, Keyboard, Modal, Platform } from 'react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import Select from '@/components/ui/sheet/Select'
import { useMotion } from '@/lib/a11y/useMotion'
import { byId, isChosen, settle, show, tap, textOf } from '../support/screen'

const OPTIONS = [
  { value: 'a', name: 'Apple', detail: 'red', figure: '3 TB' },
  { value: 'b', name: 'Banana', figure: null },
  { value: 'c', name: 'Cherry' },
]
const onPick = jest.fn()
const onClose = jest.fn()

async function open({ motion = true, ...props } = {}) {
  await show(<></>)
  act(() => useMotion.setState(motion))
  screen.rerender(
    <Select
      title="Fruit"
      options={OPTIONS}
      chosen="c"
      onPick={onPick}
      onClose={onClose}
      {...props}
    />,
  )
  await settle()
}

test('it shows its options, and marks the chosen one in the way that the platform can speak', async () => {
  await open()
  expect(textOf('options')).toBe('Apple\nred|3 TB|Banana|—|Cherry')
  expect(['option-a', 'option-b', 'option-c'].map(isChosen)).toEqual([false, false, true])
  expect(byId('option-c').props.role).toBe(Platform.OS === 'ios' ? 'button' : 'radio')
})

test('a choice acts at once and only once, and the sheet slides out before it closes', async () => {
  await open()
  const timing = jest.spyOn(Animated, 'timing')
  fireEvent.press(byId('option-a'))
  fireEvent.press(byId('option-b'))
  expect(onPick.mock.calls).toEqual([['a']])
  expect(timing.mock.lastCall[1].toValue).toBe(1)
  expect(onClose).not.toHaveBeenCalled()
  await settle()
  expect(onClose).toHaveBeenCalledTimes(1)
})

test('it starts below the window, and slides in', async () => {
  const timing = jest.spyOn(Animated, 'timing').mockReturnValueOnce({ start() {} })
  await open()
  expect(byId('sheet-slide')).toHaveStyle({ transform: [{ translateY: 844 }] })
  expect(timing.mock.lastCall[1].toValue).toBe(0)
})

test('with reduced motion it closes without moving', async () => {
  const timing = jest.spyOn(Animated, 'timing')
  await open({ motion: false })
  expect(byId('sheet-slide')).toHaveStyle({ transform: [{ translateY: 0 }] })
  fireEvent.press(byId('option-a'))
  expect([onClose.mock.calls.length, timing.mock.calls.length]).toEqual([1, 0])
})

const swipe = (translationY) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId('sheet-swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationY },
      { state: State.END, translationY },
    ]),
  )
const tapBackdrop = () =>
  fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }))

test.each([
  ['its cross', () => tap('sheet-close'), 1],
  ['its backdrop', tapBackdrop, 1],
  ['a swipe down', () => swipe(150), 1],
  ['a nudge', () => swipe(20), 0],
  ["Android's back button", () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'), 1],
  ["VoiceOver's escape", () => fireEvent(byId('sheet'), 'accessibilityEscape'), 1],
])('%s picks nothing and closes it as it should (%#)', async (_way, dismiss, closes) => {
  await open()
  await dismiss()
  await settle()
  expect([onPick.mock.calls.length, onClose.mock.calls.length]).toEqual([0, closes])
})

test('iOS cannot flatten the view that takes the escape gesture', async () => {
  await open()
  expect(byId('sheet')).toHaveProp('collapsable', false)
})

test('the backdrop puts the keyboard away first', async () => {
  await open()
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true)
  const dismiss = jest.spyOn(Keyboard, 'dismiss')
  tapBackdrop()
  await settle()
  expect([dismiss.mock.calls.length, onClose.mock.calls.length]).toEqual([1, 0])
})
