import { textIn } from '../../headless/views'
import { classic, nas, times } from '../support/configs'
import { expect, ON_NAS, PLATFORMS, recordsOf, test, WINDOWS } from './support/phone'

const focused = (user) => textIn(user.phone.readerFocus)

for (const platform of PLATFORMS) {
  for (const [records, badge, card, words] of [
    [{ classic: classic('RAID50', 24, 8, 3) }, 'classic-caution', 'rebuild-risk', /^Rebuild risk/],
    [{ classic: classic('RAID5', 18, 6) }, 'classic-caution', 'rebuild-risk', /^Large rebuild/],
    [{ classic: classic('Z2', 14) }, 'classic-caution', 'wide-raidz', /^Very wide/],
    [
      { prefs: ON_NAS, nas: nas('SNAPRAID', times(11, 4)) },
      'nas-caution',
      'snapraid-advice',
      /^SnapRAID recommends/,
    ],
  ]) {
    test(`${platform}: ${badge} brings ${words} into view and to the screen reader`, async ({
      open,
    }) => {
      const user = await open({ platform, records })
      expect(user.hasInView(card)).toBe(false)
      user.tap(badge)
      expect(user.hasInView(card)).toBe(true)
      expect(focused(user)).toMatch(words)
    })
  }

  for (const size of ['phone', 'unfolded']) {
    test(`${platform}, ${size}: the focus enters a sheet, comes back, and goes to an info heading`, async ({
      open,
    }) => {
      const user = await open({ platform, window: WINDOWS[size] })
      const stops = ['classic-size', 'option-12', 'classic-info'].map(
        (testID) => (user.tap(testID), focused(user)),
      )
      expect(stops).toEqual(['Drive size', '12 TB', 'RAID 5'])
      expect(user.phone.announced).toEqual([expect.stringMatching(/^36.TB usable, 48.TB raw/)])
    })
  }

  for (const [actionName, records] of [
    ['increment', { classic: classic('RAID6', 24), nas: nas('UNRAID', times(30, 4), 2) }],
    ['increment', { classic: classic('JBOD', 24), nas: nas('UNRAID', times(30, 4), 5) }],
    ['decrement', { classic: classic('RAID0', 1), nas: nas('SNAPRAID', [4, 4]) }],
  ]) {
    test(`${platform}: a screen reader cannot ${actionName} a stepper past its limit, with ${records.classic.level}`, async ({
      open,
    }) => {
      const user = await open({ platform, records })
      for (const tab of ['tab-classic', 'tab-nas']) {
        user.tap(tab)
        for (const stepper of user.views.filter(
          ({ props }) => props.accessibilityRole === 'adjustable',
        ))
          user.send(stepper, 'topAccessibilityAction', { actionName })
      }
      expect([recordsOf(user), user.phone.question]).toEqual([
        { ...records, prefs: ON_NAS },
        undefined,
      ])
    })
  }
}
