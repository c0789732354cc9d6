import { LANGUAGES } from '@/lib/i18n/languages'
import { CATALOGUES } from '@/locales'
import INVARIABLE from '../fixtures/invariable-words.json'

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/

function flatten(node, path = '') {
  if (typeof node === 'string') return [[path, node]]
  return Object.entries(node).flatMap(([key, child]) =>
    flatten(child, path ? `${path}.${key}` : key),
  )
}

const marksIn = (text) => (text.match(/{{.*?}}|<\/?b>/g) ?? []).sort()
const WORD_AFTER_AMOUNT =
  /\{\{(?:size|oldSize|part|gain|change|usable|raw|most|min|max|bays|parity|width|drives|groups|rating|top|times|before|after)\}\}(?:<\/b>)?\s(\p{L}+)/gu
const wordsAfterAmounts = (text) => [...text.matchAll(WORD_AFTER_AMOUNT)].map(([, word]) => word)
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

  test('gives plural forms to every sentence with a count', () => {
    const single = entries.filter(
      ([key, text]) => text.includes('{{count}}') && !PLURAL_SUFFIX.test(key),
    )
    expect(single).toEqual([])
  })

  // Only a count picks a form, so "+1 To utiles" cannot be right for every amount.
  if (language in INVARIABLE) {
    test('follows an amount only with a word that does not agree with it', () => {
      const allowed = INVARIABLE[language].split(' ')
      const agreeing = entries.filter(([, text]) =>
        wordsAfterAmounts(text).some((word) => !allowed.includes(word)),
      )
      expect(agreeing).toEqual([])
    })
  }

  test('leaves no sentence in English', () => {
    const isSentence = (text) => (text.replace(/{{.*?}}/g, '').match(/[a-z]{3,}/g) ?? []).length > 2
    const same = entries.filter(([key, text]) => text === english[key] && isSentence(text))
    expect(same.length > 0).toBe(language === 'en')
  })
})
