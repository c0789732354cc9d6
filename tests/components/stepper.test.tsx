import { fireEvent, screen } from '@testing-library/react-native'
import Stepper from '@/components/ui/fields/Stepper'
import { show } from '../support/screen'

test.each([
  [2, [1]],
  [3, [1, -1]],
  [4, [-1]],
])('at %i in a range of 2 to 4, a screen reader can step by %j', async (value, steps) => {
  const onStep = jest.fn()
  await show(
    <Stepper label="Bays" value={value} range={{ min: 2, max: 4 }} onStep={onStep} testID="bays" />,
  )
  for (const actionName of ['increment', 'decrement'])
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName },
    })
  expect(onStep.mock.calls.flat()).toEqual(steps)
})
