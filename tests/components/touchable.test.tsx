import { fireEvent, screen } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { act } from 'react'
import StepButton from '@/components/ui/fields/StepButton'
import Touchable from '@/components/ui/Touchable'
import { byId, show, wait } from '../support/screen'

let pressed
let now = 0

function touch(testID, { after, at = [100, 100], held = 0 }) {
  const nativeEvent = { pageX: at[0], pageY: at[1] }
  fireEvent(byId(testID), 'pressIn', { timeStamp: (now += after), nativeEvent })
  fireEvent.press(byId(testID), { timeStamp: (now += held), nativeEvent })
}

beforeEach(async () => {
  pressed = []
  now += 10000
  const note = (name) => ({ testID: name, onPress: () => pressed.push(name) })
  await show(
    <>
      <Touchable {...note('field')} />
      <Touchable {...note('row')} />
      <Touchable {...note('off')} disabled />
      <Touchable {...note('tile')} repeatable />
      <Touchable {...note('next-tile')} repeatable />
      <StepButton
        icon="plus"
        label="More"
        repeats
        onStep={() => pressed.push('step')}
        testID="step"
      />
    </>,
  )
})

test.each([
  ['field', 'field', { after: 80 }, false],
  ['field', 'row', { after: 300, held: 90, at: [108, 92] }, false],
  ['row', 'step', { after: 150 }, false],
  ['step', 'row', { after: 150 }, false],
  ['field', 'row', { after: 390 }, true],
  ['field', 'row', { after: 80, at: [100, 144] }, true],
  ['field', 'row', { after: 80, at: [144, 100] }, true],
  ['step', 'step', { after: 80 }, true],
  ['tile', 'next-tile', { after: 80, at: [110, 100] }, true],
])('a tap on %s, then on %s %j: the second counts, %s', (first, second, how, counts) => {
  touch(first, { after: 0 })
  touch(second, how)
  expect(pressed).toEqual(counts ? [first, second] : [first])
})

test("a key's or a screen reader's press always counts", () => {
  touch('field', { after: 0 })
  fireEvent.press(byId('row'), {
    timeStamp: now,
    nativeEvent: { pageX: 100, pageY: 100, detail: 0 },
  })
  fireEvent.press(byId('row'), { timeStamp: now, nativeEvent: { pageX: undefined } })
  fireEvent(byId('row'), 'accessibilityTap')
  expect(pressed).toEqual(['field', 'row', 'row', 'row'])
  expect(screen.getByTestId('off').props.onAccessibilityTap).toBeUndefined()
})

test.each([
  ['it is released', () => fireEvent(byId('step'), 'pressOut')],
  ['another control is pressed', () => fireEvent(byId('row'), 'accessibilityTap')],
  ['the app is left', () => act(() => AppState.addEventListener.mock.lastCall[1]('background'))],
])('a held stepper repeats until %s', async (_cause, interrupt) => {
  fireEvent(byId('step'), 'longPress')
  await wait(340)
  interrupt()
  await wait(2000)
  expect(pressed.filter((name) => name === 'step')).toHaveLength(4)
})
