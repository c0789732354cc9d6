import { screen } from '@testing-library/react-native'
import { classic, nas } from '../support/configs'
import { outline } from '../support/outline'
import { launch, tap } from '../support/phone'

const records = {
  classic: { ...classic('RAID50', 6, 18, 2), spareCount: 1 },
  nas: nas('SHR2', [4, 8, null, 8, 12]),
}

// Catches what no figure shows: a swapped icon, colour, weight or state.
// Read a diff before you accept it.
test.each([
  ['Classic', 'drive-2', 'pane-first'],
  ["Classic's inputs at a limit", 'classic-drives option-1', 'classic-inputs'],
  ['an error', 'classic-drives-up', 'classic-error'],
  ['the tab bar', 'tab-nas', 'tab-bar'],
  ['the groups picker', 'classic-groups', 'sheet'],
  ['a refused size', 'classic-size custom-size-apply', 'sheet'],
  ['the spares picker', 'classic-spares', 'sheet'],
  ['the target', 'classic-target', 'sheet'],
  ['the bay count picker', 'tab-nas nas-bays', 'sheet'],
  ["a bay's picker", 'tab-nas bay-1', 'sheet'],
  ['a JBOD that has lost a drive', 'classic-level option-JBOD drive-2', 'drive-strip'],
  ['the count picker', 'classic-drives', 'sheet'],
  ['NAS', 'tab-nas nas-system option-SHR nas-save nas-system option-SHR2', 'pane-first'],
  ['the system picker', 'tab-nas nas-system', 'sheet'],
  ['Compare', 'tab-nas nas-compare', 'comparison'],
  ['an info sheet', 'classic-info', 'pane-first'],
  ['the language field', 'tab-learn', 'learn-language'],
  ['the language picker', 'tab-learn learn-language option-de learn-language', 'sheet'],
])('%s', async (_name, taps, testID) => {
  await launch({ records })
  await tap(taps)
  expect(outline(screen.getByTestId(testID)).join('\n')).toMatchSnapshot()
})
