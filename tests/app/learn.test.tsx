import { screen } from '@testing-library/react-native'
import { LEVELS, SYSTEMS } from '@/engine'
import { wordsFor } from '@/lib/i18n/words'
import { byId, isShown, launch, relaunch, tap, textOf } from '../support/phone'

const records = { prefs: { tab: 'learn', language: 'system' } }

test('every level and system opens its sheet, with ratings or a method as it needs', async () => {
  await launch({ records })
  expect(byId('disclaimers')).toHaveTextContent(
    /simplified.*relative.*nothing leaves.*not affiliated/,
  )

  for (const topic of [...LEVELS, ...SYSTEMS]) {
    await tap(`learn-${topic}`)
    for (const name of ['Overview', 'Pros', 'Cons', 'Typical uses']) screen.getByText(name)
    expect([topic, isShown('ratings'), isShown('info-method')]).toEqual([
      topic,
      LEVELS.includes(topic),
      SYSTEMS.includes(topic) || topic.startsWith('Z'),
    ])
    await tap('back')
  }
})

test('a chosen language outlasts a change of device language, until the choice is undone', async () => {
  const storage = await launch({ records })
  await tap('learn-language', 'option-fr')
  await relaunch({ storage, device: 'ru-RU' })
  await tap('tab-classic')
  expect(byId('classic-usable')).toHaveTextContent('24 To')

  await tap('tab-learn', 'learn-language', 'option-system', 'tab-classic')
  expect(byId('classic-usable')).toHaveTextContent('24 ТБ')
})

test('Russian plurals are right on an engine with no plural rules of its own', () => {
  const { t } = wordsFor({ language: 'ru', numberLocale: 'ru' })
  const nouns = [1, 2, 5, 21, 1.5].map(
    (count) => t('have.drives', { count }).match(/диск[а-я]*/)[0],
  )
  expect(nouns).toEqual(['диск', 'диска', 'дисков', 'диск', 'диска'])
})

test('Learn opens with the language, then says that RAID is not a backup and explains its terms', async () => {
  await launch({ records })
  expect(textOf('pane-first')).toMatch(
    /^Learn\|Language\|Device language\|The basics\|RAID is not a backup.*\|A stripe.*\|A mirror.*\|Parity.*\|A rebuild.*\|A hot spare.*\|TB and TiB.*\|RAID levels\|RAID 0\|Striping, no redundancy\|/,
  )
})

test('a sheet has each text under its own heading', async () => {
  await launch({ records })
  await tap('learn-UNRAID')
  expect(textOf('pane-first')).toMatch(
    /^Overview\|Each data drive.*\|Pros\|Mixes any sizes.*\|Cons\|No striping.*\|Typical uses\|Media servers.*\|How it's calculated\|The largest one or two.*\|An upgrade is calculated as a new array/,
  )
  await tap('back learn-RAID6')
  expect(textOf('ratings')).toMatch(
    /^Speed 2\/5\|Availability 4\/5\|Speed weighs.*200 MB\/s while the array is idle and 30 MB\/s/s,
  )
})

test("RAID-Z's sheet asks only for the smallest drives to be replaced, and steers virtual machines to mirrors", async () => {
  await launch({ records })
  await tap('learn-RAIDZ1')
  expect(textOf('pane-first')).toMatch(
    /\|Cons\|.*twice their size here; mirrors suit them better\|Typical uses/,
  )
  expect(textOf('info-method')).toMatch(
    /each drive of its smallest size is replaced; the others can stay/,
  )
})

test('in two panes the open row is selected', async () => {
  await launch({ records, size: [1114, 720] })
  await tap('learn-Z2')
  expect(
    screen.getAllByTestId(/^learn-/).filter(({ props }) => props.accessibilityState.selected),
  ).toEqual([byId('learn-Z2')])
})
