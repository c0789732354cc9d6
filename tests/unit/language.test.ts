import { chooseLocale } from '@/lib/i18n/languages'
import { wordsFor } from '@/lib/i18n/words'

const wordsOn = (deviceTag) => wordsFor(chooseLocale('system', [deviceTag]))

test.each([
  [['ko-KR'], 'ko'],
  [['nl-NL', 'de-AT', 'en-US'], 'de'],
  [['nl-NL'], 'en'],
  [[], 'en'],
  [['zh-Hant'], 'zh-Hant'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-MO'], 'zh-Hant'],
  [['zh-Hant-CN'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh'], 'zh-Hans'],
  [['zh-SG'], 'zh-Hans'],
  [['pt-PT'], 'pt-BR'],
])('a device set to %j gets %s', (tags, language) => {
  expect(chooseLocale('system', tags).language).toBe(language)
})

test("a chosen language wins over the device's", () => {
  expect(chooseLocale('ru', ['en-US'])).toEqual({ language: 'ru', numberLocale: 'ru' })
})

test.each([
  ['en-US', '7.68 TB', '29.10 TiB', '66.7%'],
  ['de-DE', '7,68 TB', '29,10 TiB', '66,7 %'],
  ['fr-FR', '7,68 To', '29,10 Tio', '66,7 %'],
  ['ru-RU', '7,68 ТБ', '29,10 ТиБ', '66,7 %'],
  ['es-MX', '7.68 TB', '29.10 TiB', '66.7%'],
])('%s writes %s, %s and %s', (tag, ...expected) => {
  const { tb, tib, percent } = wordsOn(tag)
  const written = [tb(7.68), tib(29.1), percent(2 / 3)]
  expect(written.map((text) => text.replace(/\s/g, ' '))).toEqual(expected)
})

test('uncertain odds never show as 100% or 0%', () => {
  const shares = [0, 0.00001, 0.99999, 1]
  expect(shares.map(wordsOn('en').percent)).toEqual(['0%', '0.1%', '99.9%', '100%'])
})

test('a change carries its sign', () => {
  expect([4, -0.5, 0].map(wordsOn('en').signedTB)).toEqual([
    '+4\u00a0TB',
    '−0.5\u00a0TB',
    '±0\u00a0TB',
  ])
})

test('a tie rounds up, also where the platform would round it to even', () => {
  const { NumberFormat } = Intl
  const onIos = jest
    .spyOn(Intl, 'NumberFormat')
    .mockImplementation(
      (tag, style) => new NumberFormat(tag, { ...style, roundingMode: 'halfEven' }),
    )
  const { percent, number } = wordsOn('en')
  onIos.mockRestore()
  expect([percent(13 / 16), percent(41 / 80), number(1.0005)]).toEqual(['81.3%', '51.3%', '1.001'])
})

test('no number can wrap away from its unit, and a drive under 1 TB is named in GB', () => {
  const { tb, tib, driveSize, duration } = wordsOn('fr-FR')
  const written = [tb(0.96), tib(1), driveSize(0.96), driveSize(1), duration(3580), duration(35900)]
  expect(written.map((text) => text.replace('\u00a0', '~'))).toEqual([
    '0,96~To',
    '1,00~Tio',
    '960~Go',
    '1~To',
    '1~h',
    '10~h',
  ])
})
