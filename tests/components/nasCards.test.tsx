import { act, screen } from '@testing-library/react-native'
import { calculateNas } from '@/engine'
import BayGrid from '@/components/nas/BayGrid'
import ComparisonRow from '@/components/nas/ComparisonRow'
import DriveDrawing from '@/components/nas/DriveDrawing'
import NasAdvice from '@/components/nas/NasAdvice'
import NasErrorNotice from '@/components/nas/NasErrorNotice'
import NasResultCard from '@/components/nas/NasResultCard'
import UpgradeCard from '@/components/nas/UpgradeCard'
import { PALETTES } from '@/lib/theme/palette'
import { useBaselineStore } from '@/stores/baselineStore'
import { useNasStore } from '@/stores/nasStore'
import { forgetUndo } from '@/stores/undoStore'
import { nas, sizesOf, times } from '../support/configs'
import { byId, isShown, patternOf, show, spokenAs, tap, textOf } from '../support/screen'

function showWith(config, element, baseline = null) {
  act(() => {
    forgetUndo()
    useNasStore.setState(config, true)
    // A stale result, since the difference must be calculated afresh.
    useBaselineStore.setState(
      baseline && { config: baseline, savedAt: '', result: { usableTB: 999 } },
      true,
    )
  })
  return show(element)
}

describe('the result card', () => {
  test('adds the unused space', async () => {
    await showWith(nas('SYN_RAID5', [4, 4, 4, 10]), <NasResultCard />)
    expect(textOf(screen.root)).toBe(
      'Usable|12 TB|Raw|22 TB|10.91 TiB, as most systems count it|Efficiency|54.5%|Failures tolerated|1, any drive|Unused|6 TB',
    )
  })

  test.each([
    ['SYN_RAID6', 'SHR', '−10 TB usable|+12 TB unused|+1 failure tolerated', 'error'],
    ['SHR', 'SYN_RAID1', '+14 TB usable|−12 TB unused|−2 failures tolerated', 'good'],
    ['SHR', 'SHR', '±0 TB usable', 'secondary'],
  ])('shows %s against a baseline of %s', async (system, saved, change, color) => {
    const sizes = [4, 4, 10, 12]
    await showWith(nas(system, sizes), <NasResultCard />, nas(saved, sizes))
    expect(textOf(screen.root).split('Change from baseline|')[1]).toBe(change)
    expect(byId('nas-change')).toHaveStyle({ color: PALETTES.light[color] })
  })

  test("gives the real product's change its own size and sign", async () => {
    await showWith(nas('SHR2', [4, 12, 12, 12]), <NasResultCard />, nas('SHR2', times(4, 7)))
    expect(textOf(screen.root)).toContain('|+2 TB usable|Likely −6 TB on a real NAS|')
  })
})

test.each([
  [
    nas('SHR2', [4, 8, 8, 8]),
    '12 TB',
    "Synology's SHR-2 uses extra space only where 4 drives have it, so it is likely to give only 8 TB in all.",
  ],
  [nas('SYN_RAID1', times(6, 4)), '4 TB', 'DSM allows RAID 1 on at most 4 drives.'],
  [
    nas('UNRAID', times(30, 10)),
    '290 TB',
    'Unraid allows at most 28 data drives, so it gives only 280 TB in all.',
  ],
])(
  "the real product's limit stands beside the formula's figure (%#)",
  async (config, usable, limit) => {
    const row = <ComparisonRow config={config} result={calculateNas(config)} onPress={() => {}} />
    await showWith(
      config,
      <>
        <NasResultCard />
        {row}
      </>,
    )
    expect([textOf('nas-usable'), textOf('nas-limit')]).toEqual([usable, limit])
    expect(textOf(`compare-${config.system}`)).toContain(`\n${limit}|${usable}`)
  },
)

test.each([
  [nas('SYN_RAID6', [4, 4, 6, 8]), 'Synology RAID 6\ntolerates 2 failures · 6 TB unused|8 TB'],
  [
    nas('UNRAID', [4, 4, 6, 8], 5),
    'Unraid\ntolerates 2 failures · 0 TB unused · 2 parity drives|8 TB',
  ],
  [
    nas('RAIDZ2', times(8, 8)),
    'ZFS RAID-Z2\n41.25 TiB in zfs list\ntolerates 2 failures · 0 TB unused|48 TB',
  ],
  [
    nas('SNAPRAID', times(11, 4)),
    'SnapRAID\ntolerates 1 failure · 0 TB unused · 1 parity drive\nMore parity advised|40 TB',
  ],
  [nas('UNRAID', [4, 4], 2), 'Unraid\nUnraid needs at least 3 drives with parity set to 2|—'],
  [nas('SHR', times(14, 4)), 'Synology SHR\nThis app handles up to 12 bays for Synology SHR|—'],
])('a Compare row (%#)', async (config, text) => {
  await show(<ComparisonRow config={config} result={calculateNas(config)} onPress={() => {}} />)
  expect(textOf(`compare-${config.system}`)).toBe(text)
})

describe('the upgrade card', () => {
  test('names the purchase, and Try it makes it', async () => {
    await showWith(nas('BTRFS_RAID1', [6, 0.5, 12]), <UpgradeCard />)
    expect(textOf('upgrade')).toBe(
      'Biggest upgrade|Replace the 500 GB drive in bay 2 with 18 TB to gain 11.5 TB of usable space.|Try it',
    )
    await tap('nas-upgrade')
    expect(sizesOf(useNasStore.getState())).toEqual([6, 18, 12])
  })

  test.each([
    [nas('SHR2', [4, 4, 8, 8]), 2],
    [nas('SHR', times(4, 8)), 2],
    [nas('SHR2', times(4, 8)), 4],
  ])(
    'offers nothing where one drive gains nothing, and says how many it takes (%#)',
    async (config, count) => {
      await showWith(config, <UpgradeCard />)
      expect(textOf('upgrade')).toBe(
        `Biggest upgrade|No single drive adds space. To gain any, replace the ${count} smallest drives with larger ones.`,
      )
    },
  )

  test.each([
    [
      [4, 4, 16, 16, null],
      'Put a new 16 TB drive in empty bay 5 to gain 4 TB of usable space.|A smaller drive of 4 TB gains as much.|On a real NAS, usable space is likely to go from 8 TB to 12 TB.|An upgrade',
    ],
    [
      [2, 8, 12, 12],
      'Replace the 2 TB drive in bay 1 with 12 TB to gain 12 TB of usable space.|A smaller drive of 8 TB gains as much.|On a real NAS, usable space is likely to go from 4 TB to 16 TB.|An upgrade',
    ],
  ])("gives one account of SHR-2 on %j, the real product's", async (sizes, account) => {
    await showWith(nas('SHR2', sizes), <UpgradeCard />)
    expect(textOf('upgrade')).toContain(account)
  })

  test.each([
    ['SHR', /as large as the largest/],
    ['SYN_RAID5', /as large as the smallest/],
    ['UNRAID', /larger than parity/],
    ['RAIDZ1', /needs OpenZFS 2\.3/],
  ])('says what %s requires of an existing pool', async (system, rule) => {
    await showWith(nas(system, [4, 4, 4, null]), <UpgradeCard />)
    expect([textOf('upgrade-growth'), isShown('upgrade-limit')]).toEqual([
      expect.stringMatching(rule),
      false,
    ])
  })
})

test('the drawing is to scale, patterned and labelled, and speaks each segment with its drive', async () => {
  await showWith(nas('SHR', [2, null, 2, 5, 10]), <DriveDrawing />)
  const segments = screen.getAllByRole('img')
  expect(
    segments.map((each) => [
      spokenAs(each),
      patternOf(each),
      Math.round(parseFloat(each.props.style.width) / 9.8),
    ]),
  ).toEqual([
    ['Drive 1, 2 TB, data', 'solid', 2],
    ['Drive 3, 2 TB, data', 'solid', 2],
    ['Drive 4, 5 TB, data', 'solid', 5],
    ['Drive 5, 10 TB, parity: 2 TB', 'dots', 2],
    ['Drive 5, 10 TB, mirror: 3 TB', 'stripes', 3],
    ['Drive 5, 10 TB, unused: 5 TB', 'hatch', 5],
  ])
  expect(textOf('nas-drawing')).toMatch(
    /\|4\|5 TB data\|5\|2 TB parity · 3 TB mirror · 5 TB unused$/,
  )
})

test('each bay shows its number and drive, and an empty one is dashed', async () => {
  await showWith(nas('SHR', [0.96, null, 8]), <BayGrid onOpen={() => {}} />)
  expect(textOf(screen.root)).toBe('Drives|Bay 1|960 GB|Bay 2|Empty|Bay 3|8 TB')
  expect(spokenAs('bay-2')).toBe('Bay 3: 8 TB')
  expect(byId('bay-1')).toHaveStyle({ borderStyle: 'dashed' })
  expect(byId('bay-2')).toHaveStyle({ borderStyle: 'solid' })
})

test.each([
  [
    nas('SNAPRAID', times(17, 4)),
    'More parity advised',
    'snapraid-advice',
    /recommends 3 parity drives\|With 16 data drives/,
  ],
  [nas('RAIDZ2', times(14, 4)), 'Very wide group', 'wide-raidz', /A group of 14 drives/],
])('advice has a badge on the result, and a card (%#)', async (config, badge, testID, text) => {
  await showWith(
    config,
    <>
      <NasResultCard />
      <NasAdvice />
    </>,
  )
  expect([textOf('nas-caution'), textOf(testID)]).toEqual([badge, expect.stringMatching(text)])
})

test.each([
  [
    nas('RAIDZ2', [8, null]),
    'ZFS RAID-Z2 needs at least 4 drives|You have 1 drive.|Fix · add 3 drives of 8 TB',
  ],
  [
    nas('SHR', times(14, 4)),
    'This app handles up to 12 bays for Synology SHR|You have 14 bays.|Fix · use 12 bays',
  ],
  [
    nas('SHR2', [6, ...times(13, null)]),
    'This app handles up to 12 bays for Synology SHR-2|You have 14 bays.|Fix · set the bays to 12 and add 3 drives of 6 TB',
  ],
])('the error card (%#)', async (config, text) => {
  await showWith(config, <NasErrorNotice />)
  expect(textOf('nas-error')).toBe(text)
})
