import { act, screen } from '@testing-library/react-native'
import { calculateClassic, geometryOf } from '@/engine'
import ClassicErrorNotice from '@/components/classic/ClassicErrorNotice'
import ClassicInputs from '@/components/classic/ClassicInputs'
import RebuildNotice from '@/components/classic/RebuildNotice'
import SpeedCard from '@/components/classic/SpeedCard'
import WorkingCard from '@/components/classic/WorkingCard'
import { useClassicStore } from '@/stores/classicStore'
import { classic } from '../support/configs'
import { isShown, show, spokenAs, tap, textOf } from '../support/screen'

const use = (config) => act(() => useClassicStore.setState(config, true))

describe('speed and rebuild', () => {
  const showSpeed = (config) => show(<SpeedCard {...config} {...geometryOf(config)} />)

  test('stand under their ratings, labelled as theory', async () => {
    await showSpeed(classic('RAID60', 24, 18, 3))
    expect(textOf('ratings')).toBe(
      'Speed 2/5|Random reads|24×|Random writes|4×|Sequential writes|18×|' +
        'Availability 4/5|Rebuild, idle|25 h|Rebuild, busy|6.9 days|Rebuild reads up to|126 TB|' +
        'Theoretical: 1× is one drive. Times are for hard drives; SSDs are faster. Ratings are for the level in general.',
    )
  })

  test.each([
    [classic('RAID10', 6, 0.6), '6× 3× 3× 50 min 5.6 h'],
    [classic('RAID6', 4, 12), '4× 0.7× 2× 17 h 4.6 days'],
    [classic('Z1', 10, 1.2, 2), '2× 2× 8× 1.7 h 11 h'],
    [classic('RAID5', 7, 5.1), '7× 1.8× 6× 7.1 h 47 h'],
    [classic('RAID5', 5, 5.15), '5× 1.3× 4× 7.2 h 2 days'],
  ])('of %j are %s', async (config, figures) => {
    await showSpeed(config)
    expect(
      ['reads', 'writes', 'streaming', 'rebuild', 'rebuild-busy']
        .map((name) => textOf(`classic-${name}`))
        .join(' '),
    ).toBe(figures)
  })

  test('RAID 0 has no rebuild', async () => {
    await showSpeed(classic('RAID0', 3))
    expect(textOf('ratings')).toMatch(
      /Availability 1\/5\|Cannot be rebuilt\|Theoretical: 1× is one drive\. Ratings/,
    )
  })
})

describe('the working', () => {
  const NOTE = 'Windows and most NAS units label TiB as “TB”.'

  test.each([
    [
      { ...classic('RAID50', 12, 20, 2), spareCount: 1 },
      'Raw|260 TB|13 × 20 TB|Hot spares|−20 TB|1 × 20 TB|Parity|−40 TB|2 × 20 TB|Usable|200 TB|10 × 20 TB|' +
        `In TiB|181.90 TiB|200 TB × 10¹² ÷ 2⁴⁰|${NOTE}\nFilesystem overhead is ignored.`,
    ],
    [
      classic('RAID1', 3, 0.6),
      'Raw|1.8 TB|3 × 600 GB|Mirror copies|−1.2 TB|2 × 600 GB|Usable|0.6 TB|1 × 600 GB|',
    ],
    [{ ...classic('JBOD', 3), spareCount: 2 }, 'Raw|24 TB|3 × 8 TB|Usable|24 TB|3 × 8 TB|In TiB'],
    [
      { ...classic('Z2', 8), spareCount: 1 },
      'In TiB|43.66 TiB|48 TB × 10¹² ÷ 2⁴⁰|ZFS estimate, by rule of thumb|42.29 TiB|48 TB × 31/32 × 10¹² ÷ 2⁴⁰|' +
        'As OpenZFS 2.3 counts it|After parity and padding|41.38 TiB|8 × 8 TB × 364/512 × 10¹² ÷ 2⁴⁰|' +
        `ZFS labels, log space and reserve|−0.13 TiB|A new pool shows (zfs list)|41.25 TiB|${NOTE}\nOther filesystem`,
    ],
  ])('of %j', async (config, lines) => {
    use(config)
    await show(<WorkingCard />)
    expect(textOf('working')).toContain(lines)
  })

  test('in one pane is not built until it is opened', async () => {
    use(classic('RAID6', 5))
    await show(<WorkingCard folds />)
    expect(textOf('working')).toBe("How it's calculated")
    await tap('working-more')
    expect(textOf('working')).toContain('|Usable|24 TB|3 × 8 TB|')
  })

  test('is out of sight while the setup is invalid', async () => {
    use(classic('RAID6', 3))
    await show(<WorkingCard />)
    expect(isShown('working')).toBe(false)
  })
})

test.each([
  [
    classic('RAID5', 5),
    'another failure or a read error loses data.|Switch to safer level · RAID 6, 24 TB',
  ],
  [
    classic('RAID50', 12, 20, 2),
    'in the same group loses data.|Switch to safer level · RAID 60, 160 TB',
  ],
  [classic('Z1', 24, 8, 8), '|Switch to safer level · RAID-Z2 regrouped as 6 × 4, 96 TB'],
  [
    classic('RAID5', 18, 6),
    'Large rebuild: it reads up to 102 TB|Until a failed drive is rebuilt, another failure or a read error loses data.|Switch to safer level · RAID 6, 96 TB',
  ],
  [classic('RAID50', 9, 8, 3), '|RAID 60 is safer and would work with 10 drives.'],
])('the rebuild caution of %j', async (config, ending) => {
  await show(
    <RebuildNotice risk={calculateClassic(config).warnings[0]} groupCount={config.groupCount} />,
  )
  expect(textOf('rebuild-risk').slice(-ending.length)).toBe(ending)
})

test.each([
  [classic('RAID6', 2), 'RAID 6 needs at least 4 drives|You have 2 drives.|Fix · use 4 drives'],
  [
    classic('RAID10', 7),
    'RAID 10 needs an even number of drives|You have 7 drives.|Fix · use 8 drives',
  ],
  [
    classic('RAID50', 9, 8, 2),
    'The drives must divide evenly into the groups|Drives: 9. Groups: 2.|Fix · use 3 groups',
  ],
  [
    classic('Z2', 6, 8, 2),
    'RAID-Z2 needs at least 4 drives in each group|Drives: 6. Groups: 2.|Fix · use 8 drives',
  ],
  [
    classic('RAID50', 13, 8, 3),
    'RAID 50 needs equal groups of at least 3 drives|Drives: 13. Groups: 3.|Fix · use 14 drives, grouped as 2 × 7',
  ],
])('the error card of %j, whose fix is one tap', async (config, text) => {
  const { error } = calculateClassic(config)
  await show(<ClassicErrorNotice config={config} error={error} />)
  expect(textOf('classic-error')).toBe(text)
  await tap('classic-fix')
  expect(useClassicStore.getState()).toMatchObject(error.fix)
})

test.each([
  [
    { ...classic('Z2', 24, 0.96, 3), spareCount: 2 },
    'Level: RAID-Z2|Drive size: 960 GB|Drives: 24|Groups: 3 × 8|Spares: 2',
  ],
  [
    classic('RAID50', 7, 8, 2),
    'Level: RAID 50|Drive size: 8 TB|Drives: 7|Groups: 2 × ?|Spares: None',
  ],
  [classic('RAID10', 6), 'Level: RAID 10|Drive size: 8 TB|Drives: 6|Spares: None'],
  [{ ...classic('JBOD', 5), spareCount: 2 }, 'Level: JBOD|Drive size: 8 TB|Drives: 5'],
])('the inputs of %j, each of which opens its own picker', async (config, spoken) => {
  const onOpen = jest.fn()
  use(config)
  await show(<ClassicInputs onOpen={onOpen} />)
  const fields = screen.getAllByTestId(/^classic-[a-z]+$/)
  expect(fields.map(spokenAs).join('|')).toBe(spoken)
  await tap(...fields)
  expect(onOpen.mock.calls.map(([name]) => `classic-${name}`)).toEqual(
    fields.map(({ props }) => props.testID),
  )
})
