import { act } from '@testing-library/react-native'
import { hide } from 'expo-splash-screen'
import { Alert } from 'react-native'
import { classic, nas, sizesOf } from '../support/configs'
import { byId, isShown, launch, tap } from '../support/phone'

let mockCrashes = () => false
jest.mock('@/components/result/Headline', () => {
  const { default: Headline } = jest.requireActual('@/components/result/Headline')
  return {
    __esModule: true,
    default: (props) => {
      if (mockCrashes(props.result)) throw new Error('Cannot be drawn')
      return <Headline {...props} />
    },
  }
})

const records = {
  classic: classic('RAID6', 12),
  nas: nas('SHR', [6, 18]),
  prefs: { tab: 'classic', language: 'de' },
}

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}))

test("a crash is explained in the user's language, and trying again keeps the inputs", async () => {
  mockCrashes = () => true
  await launch({ records })
  expect(hide).toHaveBeenCalled()
  expect(byId('crash-retry')).toHaveTextContent('Erneut versuchen')

  mockCrashes = () => false
  await tap('crash-retry')
  expect(byId('classic-usable')).toHaveTextContent('80 TB')
})

test('inputs that always crash can be reset, after a question that names the drives', async () => {
  mockCrashes = ({ usableTB }) => usableTB === 80
  const storage = await launch({ records })
  await tap('crash-retry')
  expect(isShown('crash')).toBe(true)

  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {})
  await tap('crash-reset')
  const [, drives, [, accept]] = alert.mock.lastCall
  expect([drives, sizesOf(storage.record('nas'))]).toEqual([
    expect.stringMatching(/6.TB\n.*18.TB/),
    [6, 18],
  ])

  await act(async () => accept.onPress())
  expect(sizesOf(storage.record('nas'))).toEqual([4, 4, 8, 8])
  expect(byId('classic-usable')).toHaveTextContent('24 TB')
  expect([storage.record('classic').level, storage.record('prefs').language]).toEqual([
    'RAID5',
    'de',
  ])
})
