import { screen, within } from '@testing-library/react-native'
import { Circle, Line } from 'react-native-svg'
import { calculateClassic, calculateNas } from '@/engine'
import PinnedResult from '@/components/result/PinnedResult'
import RatingsCard from '@/components/result/RatingsCard'
import ResultCard from '@/components/result/ResultCard'
import RoleKey from '@/components/result/RoleKey'
import WideRaidzNotice from '@/components/result/WideRaidzNotice'
import { PaneScrollContext } from '@/components/ui/panes/paneScroll'
import { PALETTES } from '@/lib/theme/palette'
import { classic, nas } from '../support/configs'
import { byId, show, tap, textOf } from '../support/screen'

const card = (config, props) => (
  <ResultCard
    result={calculateClassic(config)}
    tab="classic"
    raidz={config.level.startsWith('Z')}
    {...props}
  />
)
const arc = () => screen.UNSAFE_getAllByType(Circle)[1].props

describe('the result card', () => {
  test('puts each figure under its own label', async () => {
    await show(card(classic('RAID60', 24, 18, 3)))
    expect(textOf(screen.root)).toBe(
      'Usable|324 TB|Raw|432 TB|294.68 TiB, as most systems count it|Efficiency|75%|Failures tolerated|2 to 6, depends on which drives',
    )
    const figures = ['usable', 'raw', 'efficiency'].map((name) => textOf(`classic-${name}`))
    expect(figures).toEqual(['324 TB', '432 TB', '75%'])
  })

  test('quotes what zfs list will show first and in bold, and calls nothing else reported', async () => {
    await show(card(classic('Z2', 12)))
    expect(textOf(screen.root)).toBe(
      'Usable|80 TB|Raw|96 TB|72.76 TiB before ZFS overhead|Efficiency|83.3%|' +
        'A new pool shows (zfs list)|66.37 TiB|ZFS estimate, by rule of thumb|70.49 TiB|Failures tolerated|any 2 drives',
    )
    expect([textOf('classic-openzfs'), textOf('classic-zfs')]).toEqual(['66.37 TiB', '70.49 TiB'])
    expect(byId('classic-openzfs')).toHaveStyle({ fontFamily: 'Inter_700Bold' })
    expect(byId('classic-zfs')).toHaveStyle({ fontFamily: 'Inter_400Regular' })
  })

  test('draws the efficiency as that share of the ring, from the top', async () => {
    await show(card(classic('RAID6', 10)))
    const [drawn, whole] = arc().strokeDasharray
    expect([drawn / whole, whole]).toEqual([
      expect.closeTo(0.8),
      expect.closeTo(2 * Math.PI * arc().r),
    ])
    expect(arc()).toMatchObject({ stroke: PALETTES.light.data, transform: 'rotate(-90 38 38)' })
  })

  test('shows dashes and no arc while the setup is invalid, and sets a role either way', async () => {
    await show(card(classic('Z2', 3)))
    const figures = ['usable', 'raw', 'efficiency', 'tib', 'zfs', 'openzfs', 'failures']
    expect(figures.map((name) => textOf(`classic-${name}`)).join('')).toBe('———————')
    expect(byId('classic-raw')).toHaveAccessibleName('No result')
    expect(arc().stroke).toBe('none')

    screen.rerender(card(classic('Z2', 4)))
    expect(byId('classic-raw')).toHaveProp('role', 'none')
    expect(byId('classic-raw')).not.toHaveProp('aria-label')
  })

  test.each([
    [classic('RAID5', 4), false, '1, any drive'],
    [classic('RAID1', 4), false, 'any 3 drives'],
    [classic('RAID0', 4), false, '0, one failure loses everything'],
    [classic('JBOD', 4), true, '0, the other drives may keep their data'],
  ])('notes what %j tolerates', async (config, keepsOtherDrives, note) => {
    await show(card(config, { keepsOtherDrives }))
    expect(textOf('classic-failures')).toBe(note)
  })

  test('has a badge for each caution, which goes to that caution', async () => {
    const reveal = jest.fn()
    await show(<PaneScrollContext value={{ reveal }}>{card(classic('Z1', 24))}</PaneScrollContext>)
    const badges = screen.getAllByTestId('classic-caution')
    expect(badges.map(textOf)).toEqual(['Rebuild risk', 'Very wide group'])
    await tap(badges[1])
    expect(reveal).toHaveBeenCalledWith('WIDE_RAIDZ', expect.objectContaining({ focus: true }))
  })
})

test('the pinned line holds the three figures, or the reason why there are none', async () => {
  const result = calculateClassic(classic('RAID6', 10))
  await show(<PinnedResult result={result} reason={null} name="Unraid" testID="pinned" />)
  expect(textOf('pinned')).toBe('Unraid · 64 TB of 80 TB · 80%')
  expect(byId('pinned')).toHaveAccessibleName(/^Unraid · 64.TB usable, 80.TB raw, 80% efficiency$/)

  screen.rerender(
    <PinnedResult result={result} reason={null} caution="Rebuild risk" testID="pinned" />,
  )
  expect(byId('pinned')).toHaveAccessibleName(/80% efficiency · Rebuild risk$/)

  screen.rerender(<PinnedResult result={result} reason="Too few" testID="pinned" />)
  expect(textOf('pinned')).toBe('Too few')
})

test('each rating is written, drawn and spoken', async () => {
  await show(<RatingsCard level="Z3" note="A note" />)
  expect(textOf('ratings')).toBe('Speed 2/5|Availability 5/5|A note')
  const lit = (name) =>
    screen
      .getByRole('img', { name })
      .findAll((node) => node.type === 'View' && node.props.style?.height === 6)
      .map((step) => step.props.style.backgroundColor === PALETTES.light.data)
  expect(lit('Speed: 2 out of 5')).toEqual([true, true, false, false, false])
  expect(lit('Availability: 5 out of 5')).toEqual([true, true, true, true, true])
})

test('the key names the roles that are drawn, each with its own pattern and colour', async () => {
  await show(<RoleKey segments={calculateNas(nas('SHR', [4, 4, 8, 12])).segments} />)
  expect(textOf('role-key')).toBe('data|parity|mirror|unused')
  const { parity, mirror, muted } = PALETTES.light
  expect(
    within(byId('role-key'))
      .UNSAFE_getAllByType(Line)
      .map(({ props }) => props),
  ).toMatchObject([
    { stroke: parity, strokeLinecap: 'round', strokeDasharray: '0.1 6.4' },
    { stroke: mirror, strokeDasharray: '2 2' },
    { stroke: muted, strokeDasharray: '1.5 3.5', transform: 'skewX(45)' },
  ])

  screen.rerender(<RoleKey segments={calculateNas(nas('SYN_RAID1', [4, 4])).segments} />)
  expect(textOf('role-key')).toBe('data|mirror')
})

test('the wide RAID-Z notice names the width and the usual limit', async () => {
  await show(<WideRaidzNotice width={17} />)
  expect(textOf('wide-raidz')).toMatch(
    /^Very wide RAID-Z group\|A group of 17 drives .* limit is 12\.$/,
  )
})
