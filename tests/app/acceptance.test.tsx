import { screen } from '@testing-library/react-native'
import { ACCEPTANCE, follow } from '../support/acceptance'
import { byId, launch, relaunch, tap } from '../support/phone'

const expectText = (testID, text) => expect(byId(testID)).toHaveTextContent(text)

test.each(Object.entries(ACCEPTANCE))('%s', async (_name, steps) => {
  await launch()
  await follow(steps, { tap, expectText })
})

test('12: relaunched on a Korean device, the app is Korean and the inputs are back', async () => {
  const storage = await launch()
  await tap('classic-safer', 'tab-nas', 'bay-0', 'option-8')
  await relaunch({ storage, device: 'ko-KR' })

  expectText('nas-usable', '20 TB')
  expectText('nas-compare', /[가-힣]/)
  expect(screen.queryByTestId('classic-usable', { includeHiddenElements: true })).toBeNull()
  await tap('tab-classic')
  expectText('classic-level', 'RAID 6')
  expectText('working', /[가-힣]/)
})
