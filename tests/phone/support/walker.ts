import { isInput, isScroll } from '../../../headless/views'
import { isControl } from './layoutFaults'
import { WINDOWS } from './phone'

const TYPED = [
  '7,68',
  '0.1',
  '100',
  '.333 tb',
  '600',
  '960 GB',
  '1.818',
  '8.909 TiB',
  '',
  'abc',
  '-1',
]

export const kindOf = (testID) => testID.replace(/-(\d.*|[A-Z].*)$/, '')

/** Acts at random, a kind of control at a time so that 30 bays weigh as one. */
export function walker(user, seed) {
  const { phone } = user
  let state = 2654435761 * seed
  const pick = (items) =>
    items[(state = ((state % 2147483647) * 48271) % 2147483647) % items.length]

  function useControl() {
    const testIDs = user.views.filter(isControl).map(({ props }) => props.testID)
    const kind = pick([...new Set(testIDs.map(kindOf))])
    const testID = pick(testIDs.filter((each) => kindOf(each) === kind))
    if (isInput(user.find(testID))) user.type(testID, pick(TYPED))
    else user.tap(testID)
    return testID
  }

  function adjustByScreenReader() {
    const stepper = pick(user.views.filter(({ props }) => props.accessibilityRole === 'adjustable'))
    if (stepper)
      user.send(stepper, 'topAccessibilityAction', { actionName: pick(['increment', 'decrement']) })
  }

  const ACTIONS = [
    ...Array(12).fill(useControl),
    adjustByScreenReader,
    () => phone.change({ window: pick(Object.values(WINDOWS)) }),
    () => phone.change({ scheme: phone.device.scheme === 'dark' ? 'light' : 'dark' }),
    () => user.scroll(pick(user.views.filter(isScroll)).props.testID, pick([0, 70, 400, 5000])),
  ]

  /** Gives the test id of the control, if it used one. */
  return () => {
    const used = pick(ACTIONS)()
    if (phone.question) user.answer(pick([true, false]))
    return used
  }
}
