import { geometryOf, hasGroups } from '@/engine'
import { classic, EVERY_CLASSIC, nas } from '../support/configs'
import { expect, test, WINDOWS } from './support/phone'

const LAYOUTS = EVERY_CLASSIC.filter(
  (config) => geometryOf(config) && (hasGroups(config.level) || config.groupCount === 1),
)
const WITHOUT_INSETS = { ...WINDOWS.phone, insets: { top: 0, right: 0, bottom: 0, left: 0 } }

for (const [locale, driveSizeTB, spareCount, window] of [
  ['en-US', 8, 0, WINDOWS.phone],
  ['en-US', 30.72, 4, WITHOUT_INSETS],
  ['de-DE', 18, 4, WITHOUT_INSETS],
]) {
  test(`${locale}, ${driveSizeTB} TB drives, ${spareCount} spares: every layout's answer, badges and drives are on the first screen`, async ({
    open,
  }) => {
    const user = await open({
      locale,
      window,
      records: { classic: { ...classic('RAID5', 4, driveSizeTB), spareCount } },
    })
    const hidden = LAYOUTS.filter(({ level, driveCount, groupCount }, index) => {
      if (level !== LAYOUTS[index - 1]?.level) user.tap(`classic-level option-${level}`)
      user.tap(`classic-drives option-${driveCount}`)
      if (hasGroups(level)) user.tap(`classic-groups option-${groupCount}`)
      const last = user.sees('spare-1') ? `spare-${spareCount}` : `drive-${driveCount}`
      return !user.hasInView('classic-target') || !user.hasInView(last)
    })
    expect(LAYOUTS.length).toBeGreaterThan(250)
    expect(hidden.map((each) => `${each.level} ${each.groupCount}/${each.driveCount}`).join()).toBe(
      '',
    )
  })
}

for (const locale of ['en', 'de', 'ru', 'ja']) {
  for (const size of ['tablet', 'tabletOnItsSide']) {
    test(`${locale}, ${size}: 30 bays and their drawing need no scrolling`, async ({ open }) => {
      const sizes = Array.from({ length: 30 }, (_, bay) => bay + 1)
      const user = await open({
        locale,
        window: WINDOWS[size],
        records: { nas: nas('RAIDZ2', sizes) },
      })
      user.tap('tab-nas')
      expect(
        ['nas-usable', 'bay-0', 'bay-29', 'nas-drawing'].filter(
          (testID) => !user.hasInView(testID),
        ),
      ).toEqual([])
    })
  }
}
