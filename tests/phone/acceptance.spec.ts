import { ACCEPTANCE, follow } from '../support/acceptance'
import { tour, TOUR_RECORDS } from '../support/tour'
import { expect, PLATFORMS, recordsOf, test, wordsOn } from './support/phone'

for (const platform of PLATFORMS) {
  for (const [name, steps] of Object.entries(ACCEPTANCE)) {
    test(`${platform} ${name}`, async ({ open }) => {
      const user = await open({ platform })
      await follow(steps, {
        tap: (...testIDs) => user.tap(testIDs.join(' ')),
        expectText: (testID, text) => expect(user.read(testID)).toMatch(text),
      })
    })
  }

  test(`${platform} 12: relaunched in Korean, the inputs are back and every feature works`, async ({
    open,
  }) => {
    const first = await open({ platform, records: { nas: TOUR_RECORDS.nas } })
    first.tap('classic-size option-12 tab-nas')

    const user = await open({ platform, records: recordsOf(first), locale: 'ko-KR' })
    expect(user.read('nas-compare')).toMatch(/[가-힣]/)
    user.tap('tab-classic')
    expect(user.read('classic-usable')).toBe('36 TB')
    await tour(user, () => expect(wordsOn(user)).not.toMatch(/\b(drives?|the|usable)\b|{{/i))
  })
}
