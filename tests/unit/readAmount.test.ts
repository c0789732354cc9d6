import * as fc from 'fast-check'
import { LANGUAGES } from '@/lib/i18n/languages'
import { wordsFor } from '@/lib/i18n/words'
import { driveMeant, readSize, unitInUse, readTarget, withoutUnit } from '@/lib/input/readAmount'

const REGIONS = ['es-MX', 'de-CH', 'fr-CA', 'en-IN', 'en-ZA', 'pt-PT']
const LOCALES = [
  ...LANGUAGES.map((language) => ({ language, numberLocale: language })),
  ...REGIONS.map((tag) => ({
    language: LANGUAGES.find((each) => each.startsWith(tag.slice(0, 2))),
    numberLocale: tag,
  })),
]

const SIZES = {
  7.68: [
    '7.68',
    '7,68',
    '7,68 ТБ',
    '7.68T',
    '７．６８ＴＢ',
    '7。68',
    '٧٫٦٨',
    '۷.۶۸',
    '७.६८',
    '7680 GB',
    '\u200e7.68\n',
  ],
  0.5: ['.5', ',5', '0,500', '0.500', '500G'],
  8: [
    '8.',
    ' 8 ',
    '08',
    '+8',
    '8 TB',
    '8tb',
    '8T',
    '8\u00a0To',
    '８',
    '8 Тбайт',
    '8テラ',
    '8테라',
    '8 terabytes',
  ],
  0.96: ['960 GB', '960gb', '960 Go', '960 ГБ'],
  1.2: [
    '1 200 Go',
    '1\u202f200 ГБ',
    '1’200 GB',
    '1,200',
    '1.200',
    '1,200 TB',
    '1,200.0 GB',
    '1.200,0 GB',
  ],
  9.796: ['8.909 TiB', '8,909 Tio', '8,909 ТиБ'],
  0.1: ['0.1', '100 GB'],
  100: ['100', '100 000 GB'],
  4.001: ['4.000787', '4.0005', '3726.03 GiB'],
}

const REFUSED = {
  empty: ['', '  '],
  notANumber: [
    'eight',
    '8 drives',
    '1.2.3',
    '1 0',
    '1,2,000',
    '1e1',
    '0x10',
    'Infinity',
    '2²',
    '½',
    '.',
    'TB',
    '4 x 8',
    '8-10',
  ],
  otherUnit: ['600 MB', '1 PB', '500 МБ', '1 Po'],
  tooSmall: ['0', '-8', '−8', '0.0999', '99 GB', '0.09 TiB'],
  tooLarge: ['100.0001', '600', '122.88 TB', '91 TiB', '1,000.5'],
}

const outcomes = (table, read) =>
  Object.fromEntries(
    Object.values(table)
      .flat()
      .map((typed) => [typed, Object.values(read(typed))[0]]),
  )
const expected = (table, convert) =>
  Object.fromEntries(
    Object.entries(table).flatMap(([outcome, forms]) =>
      forms.map((typed) => [typed, convert(outcome)]),
    ),
  )

describe.each(LOCALES)('in $numberLocale', (locale) => {
  const words = wordsFor(locale)
  const size = (typed, unit = 'TB') => readSize(typed, unit, words.decimalMark)
  const target = (typed, unit = 'TB') => readTarget(typed, unit, words.decimalMark)
  const commaIsDecimal = [
    'es',
    'fr',
    'it',
    'de',
    'pt-BR',
    'ru',
    'fr-CA',
    'en-ZA',
    'pt-PT',
  ].includes(locale.numberLocale)

  test('a size is read as people type it', () => {
    expect(outcomes(SIZES, size)).toEqual(expected(SIZES, Number))
  })

  test('anything else is refused with its cause', () => {
    expect(outcomes(REFUSED, size)).toEqual(expected(REFUSED, String))
  })

  test('a typed unit wins over the chosen one', () => {
    const read = [
      size('960', 'GB'),
      size('8.909', 'TiB'),
      size('8 TB', 'GB'),
      size('1,200 TB', 'GB'),
    ]
    expect(read.map(({ value }) => value)).toEqual([0.96, 9.796, 8, 1.2])
    expect(
      [
        target('200 TiB'),
        target('200 To', 'TiB'),
        target('200', 'TiB'),
        target('500 GB', 'TiB'),
      ].map(({ value }) => value),
    ).toEqual([
      { amount: 200, unit: 'TiB' },
      { amount: 200, unit: 'TB' },
      { amount: 200, unit: 'TiB' },
      { amount: 0.5, unit: 'TB' },
    ])
  })

  test('the number format decides what 1,200 is in GB and in a target', () => {
    const [decimal, thousands] = commaIsDecimal ? ['1,200', '1.200'] : ['1.200', '1,200']
    expect([size(thousands, 'GB'), size(decimal, 'GB')]).toEqual([
      { value: 1.2 },
      { problem: 'tooSmall' },
    ])
    expect(
      [target(thousands), target(decimal), target('0,200'), target('0.200')].map(
        ({ value }) => value.amount,
      ),
    ).toEqual([1200, 1.2, 0.2, 0.2])
  })

  test('whatever the app prints is read back the same', () => {
    const upTo = (max) =>
      fc.oneof(
        fc.integer({ min: 100, max }),
        fc.integer({ min: 1, max: max / 1000 }).map((whole) => whole * 1000),
      )
    fc.assert(
      fc.property(upTo(100_000), upTo(2_400_000), (sizeGB, spaceGB) => {
        const [sizeTB, amount, amountTiB] = [
          sizeGB / 1000,
          spaceGB / 1000,
          Math.round(spaceGB / 10) / 100,
        ]
        for (const print of [words.number, words.tb, words.driveSize])
          expect(size(print(sizeTB))).toEqual({ value: sizeTB })
        for (const print of [words.number, words.tb])
          expect(target(print(amount))).toEqual({ value: { amount, unit: 'TB' } })
        expect(target(words.tib(amountTiB))).toEqual({ value: { amount: amountTiB, unit: 'TiB' } })
      }),
      { seed: 20270106 },
    )
  })
})

test('a target runs from 0.1 to 2,400', () => {
  const read = ['0.09', '0.1', '2400', '2400.01'].map(
    (typed) => readTarget(typed, 'TiB', '.').problem,
  )
  expect(read).toEqual(['tooSmall', undefined, undefined, 'tooLarge'])
})

test('a pasted wall of digits is refused', () => {
  for (const wall of ['9'.repeat(100000), `9${',999'.repeat(25000)}`]) {
    expect(readSize(wall, 'TB', '.')).toEqual({ problem: 'tooLarge' })
    expect(readSize(`${wall},,!`, 'TB', '.')).toEqual({ problem: 'notANumber' })
  }
})

test('a typed unit can be taken off, and other text is left alone', () => {
  expect(['7,68 TB', '8', 'eight'].map(withoutUnit)).toEqual(['7,68', '8', 'eight'])
})

test.each([
  ['1.818 TB', 2],
  ['278.8 GB', 0.3],
  ['7.3T', 8],
  ['1863 GB', 2],
  ['894,3G', 0.96],
  ['10.9', 12],
  ['3.6T', 4],
  ['7.28 TiB', 8],
  ['1.8T', undefined],
  ['3.59', undefined],
  ['5 TB', undefined],
  ['8.909 TiB', undefined],
])('%j stands for a drive of %s TB', (typed, sizeTB) => {
  expect(driveMeant(readSize(typed, 'TB', '.').value, unitInUse(typed, 'TB'))).toBe(sizeTB)
})
