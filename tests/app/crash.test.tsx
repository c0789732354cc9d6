import { hide } from 'expo-splash-screen'
import { classic } from '../support/configs'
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

const records = { classic: classic('RAID6', 12), prefs: { tab: 'classic', language: 'de' } }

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

test('inputs that always crash can be reset', async () => {
  mockCrashes = ({ usableTB }) => usableTB === 80
  const storage = await launch({ records })
  await tap('crash-retry')
  expect(isShown('crash')).toBe(true)

  await tap('crash-reset')
  expect(byId('classic-usable')).toHaveTextContent('24 TB')
  expect([storage.record('classic').level, storage.record('prefs').language]).toEqual([
    'RAID5',
    'de',
  ])
})
