import { act, fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo, Platform } from 'react-native'
import { useMotion } from '@/lib/a11y/useMotion'
import { byId, isShown, launch, tap, wait } from '../support/phone'

const spoken = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) =>
    text.replaceAll('\u00a0', ' '),
  )
const [, reduceMotion] = AccessibilityInfo.addEventListener.mock.calls.find(
  ([event]) => event === 'reduceMotionChanged',
)

test('a stepper is adjustable, and opens its picker when activated', async () => {
  await launch()
  const stepper = screen.getByRole('adjustable', { name: 'Drives' })
  const perform = (actionName) =>
    fireEvent(stepper, 'accessibilityAction', { nativeEvent: { actionName } })

  ;['increment', 'increment', 'decrement'].forEach(perform)
  expect(stepper).toHaveAccessibilityValue({ text: '5' })
  expect(stepper.props.accessibilityActions.map(({ name, label }) => label ?? name)).toEqual([
    'Increase: Drives',
    'Decrease: Drives',
    ...(Platform.OS === 'ios' ? [] : ['activate']),
  ])

  if (Platform.OS === 'ios') fireEvent(stepper, 'accessibilityTap')
  else perform('activate')
  expect(isShown('option-24')).toBe(true)
})

test('ratings, the ring, the dash and the tabs can be spoken', async () => {
  await launch()
  expect(screen.getByRole('img', { name: 'Speed: 3 out of 5' })).toBeOnTheScreen()
  const ring = screen.UNSAFE_root.find(
    (node) =>
      node.type === 'View' &&
      node.props.accessible &&
      node.findAllByProps({ testID: 'classic-efficiency' }).length,
  )
  expect(ring).toHaveTextContent('Efficiency75%')
  expect(
    screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name: 'Classic' }),
  ).toBeSelected()

  await tap('classic-drives', 'option-2')
  expect(byId('classic-usable')).toHaveAccessibleName('No result')
})

test('a changed result is announced once, and so is a failure', async () => {
  await launch()
  await wait(1000)
  await tap('classic-drives-up', 'classic-drives-up')
  await wait(1000)
  await tap('drive-1', 'drive-2')
  await wait(1000)
  await tap('classic-drives', 'option-2')
  await wait(1000)
  expect(spoken()).toEqual([
    '40 TB usable, 48 TB raw, 83.3% efficiency',
    'Data lost\nEverything on the array is lost.',
    'RAID 5 needs at least 3 drives',
  ])
})

test('motion follows the system setting', async () => {
  const moves = [false, true].map((reduced) => {
    act(() => reduceMotion(reduced))
    return useMotion.getState()
  })
  expect(moves).toEqual([true, false])
})

test("VoiceOver is given the app's language, not the device's, for all that it reads", async () => {
  await launch({ records: { prefs: { tab: 'classic', language: 'ja' } } })
  await tap('classic-size')
  const read = screen.UNSAFE_root.findAll(
    ({ type, props }) =>
      ['Text', 'TextInput'].includes(type) || (type === 'View' && props.accessible),
  )
  expect(new Set(read.map(({ props }) => props.accessibilityLanguage))).toEqual(new Set(['ja']))
})

test('a change on NAS is announced too, and only by the tab in view', async () => {
  await launch()
  await tap('tab-nas bay-0 option-8')
  await wait(1000)
  await tap('nas-system option-RAIDZ3')
  await wait(1000)
  await tap('nas-fix tab-classic')
  await wait(1000)
  expect(spoken()).toEqual([
    '20 TB usable, 28 TB raw, 71.4% efficiency',
    'ZFS RAID-Z3 needs at least 5 drives',
  ])
})
