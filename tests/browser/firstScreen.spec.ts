import { geometryOf, hasGroups } from '@/engine'
import { classic, EVERY_CLASSIC } from '../support/configs'
import { expect, test } from './support/app'

const LAYOUTS = EVERY_CLASSIC.filter(
  (config) => geometryOf(config) && (hasGroups(config.level) || config.groupCount === 1),
)

/** Runs in the page. Enters each layout, and lists what then lies outside the unscrolled pane. */
async function outOfView(layouts) {
  const all = (testID) => [...document.querySelectorAll(`[data-testid^="${testID}"]`)]
  const byId = (testID) => document.querySelector(`[data-testid="${testID}"]`)
  async function choose(field, value) {
    for (const testID of [`classic-${field}`, `option-${value}`]) {
      byId(testID).click()
      await new Promise((resolve) => setTimeout(resolve))
    }
  }

  const faults = []
  let last = {}
  for (const layout of layouts) {
    const { level, driveCount, groupCount } = layout
    if (level !== last.level) await choose('level', level)
    if (driveCount !== last.driveCount) await choose('drives', driveCount)
    if (byId('classic-groups')) await choose('groups', groupCount)
    last = layout

    const pane = byId('pane-first')
    const wanted = [
      ...['usable', 'raw', 'efficiency', 'failures'].map((name) => byId(`classic-${name}`)),
      byId(`drive-${driveCount}`),
      ...all('classic-caution'),
      ...all('spare-'),
    ]
    const foot = pane.getBoundingClientRect().bottom
    const hidden = wanted.filter(
      (each) => !each.checkVisibility() || each.getBoundingClientRect().bottom > foot,
    )
    if (pane.scrollTop > 0) faults.push(`${level} ${groupCount}/${driveCount}: scrolled`)
    faults.push(
      ...hidden.map((each) => `${level} ${groupCount}/${driveCount}: ${each.dataset.testid}`),
    )
  }
  return faults
}

for (const [locale, driveSizeTB, spareCount] of [
  ['en-US', 8, 0],
  ['en-US', 30.72, 4],
  ['de-DE', 18, 4],
]) {
  test.describe(locale, () => {
    test.use({ locale })
    test(`with ${driveSizeTB} TB drives and ${spareCount} spares, every layout's answer, cautions and drives are on the first screen`, async ({
      app,
      page,
    }) => {
      await app.open({ classic: { ...classic('RAID5', 4, driveSizeTB), spareCount } })
      expect(LAYOUTS.length).toBeGreaterThan(250)
      expect(await page.evaluate(outOfView, LAYOUTS)).toEqual([])
    })
  })
}
