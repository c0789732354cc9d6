import { LANGUAGES } from '@/lib/i18n/languages'
import { CATALOGUES } from '@/locales'

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/

function flatten(node, path = '') {
  if (typeof node === 'string') return [[path, node]]
  return Object.entries(node).flatMap(([key, child]) =>
    flatten(child, path ? `${path}.${key}` : key),
  )
}

const marksIn = (text) => (text.match(/{{.*?}}|<\/?b>/g) ?? []).sort()
const english = Object.fromEntries(flatten(CATALOGUES.en()))

describe.each(LANGUAGES)('%s', (language) => {
  const entries = flatten(CATALOGUES[language]())
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories

  test('has every key, in every plural form of the language, and no other', () => {
    const expected = Object.keys(english).flatMap((key) =>
      PLURAL_SUFFIX.test(key) ? forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)) : key,
    )
    expect(entries.map(([key]) => key).sort()).toEqual([...new Set(expected)].sort())
  })

  test('keeps every placeholder and emphasis, and leaves nothing blank', () => {
    const wrong = entries.filter(([key, text]) => {
      const source = english[key.replace(PLURAL_SUFFIX, '_other')]
      return text.trim() === '' || marksIn(text).join() !== marksIn(source).join()
    })
    expect(wrong).toEqual([])
  })

  test('leaves no sentence in English', () => {
    const isSentence = (text) => (text.replace(/{{.*?}}/g, '').match(/[a-z]{3,}/g) ?? []).length > 2
    const same = entries.filter(([key, text]) => text === english[key] && isSentence(text))
    expect(same.length > 0).toBe(language === 'en')
  })
})
