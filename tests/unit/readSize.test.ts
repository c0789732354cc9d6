import { readSize } from '@/lib/input/readSize'

test.each([
  ['7.68', 7.68],
  ['7,68', 7.68],
  ['.5', 0.5],
  [',5', 0.5],
  ['8.', 8],
  [' 8 ', 8],
  ['08', 8],
  ['+8', 8],
  ['8 TB', 8],
  ['8tb', 8],
  ['8\u00a0To', 8],
  ['7,68 ТБ', 7.68],
  ['８', 8],
  ['７．６８ＴＢ', 7.68],
  ['7。68', 7.68],
  ['0.1', 0.1],
  ['100', 100],
  ['4.000787', 4.001],
])('reads %j as %d TB', (typed, sizeTB) => expect(readSize(typed)).toEqual({ sizeTB }))

test.each([
  ['', 'empty'],
  ['  ', 'empty'],
  ['eight', 'notANumber'],
  ['8 drives', 'notANumber'],
  ['1.2.3', 'notANumber'],
  ['1,000.5', 'notANumber'],
  ['1 0', 'notANumber'],
  ['1e1', 'notANumber'],
  ['0x10', 'notANumber'],
  ['Infinity', 'notANumber'],
  ['600 GB', 'otherUnit'],
  ['8 TiB', 'otherUnit'],
  ['8T', 'otherUnit'],
  ['500 ГБ', 'otherUnit'],
  ['0', 'tooSmall'],
  ['-8', 'tooSmall'],
  ['0.0999', 'tooSmall'],
  ['100.0001', 'tooLarge'],
  ['600', 'tooLarge'],
])('refuses %j as %s', (typed, problem) => expect(readSize(typed)).toEqual({ problem }))

test('refuses a pasted wall of digits', () => {
  expect(readSize('9'.repeat(100000))).toEqual({ problem: 'tooLarge' })
  expect(readSize(`${'9'.repeat(100000)}!`)).toEqual({ problem: 'notANumber' })
})
