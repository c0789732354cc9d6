// Hermes has no Intl.PluralRules, and without it i18next picks wrong Russian plurals.
import 'intl-pluralrules'
import { createInstance, type ParseKeys, type TFunction, type TOptions } from 'i18next'
import { createContext, use } from 'react'
import { CATALOGUES, type Catalogue } from '@/locales'
import type { Language, Locale } from './languages'
import { numberFormats, type NumberFormats } from './numbers'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalogue }
  }
}

/** Everything that turns a code or a number into text, in one language. */
export interface Words extends NumberFormats {
  language: Language
  t: TFunction
}

/** Stands in for a figure while the setup is invalid. */
export const NO_FIGURE = '—'

export function wordsFor({ language, numberLocale }: Locale): Words {
  const i18next = createInstance()
  void i18next.init({
    lng: language,
    fallbackLng: 'en',
    resources: {
      en: { translation: CATALOGUES.en() },
      [language]: { translation: CATALOGUES[language]() },
    },
    initAsync: false,
  })
  const t = rememberingSentences(i18next.t)
  return { language, t, ...numberFormats(numberLocale, t('unit', { returnObjects: true })) }
}

/** Each drive asks for the same few sentences, and a look-up in i18next is slow. */
function rememberingSentences(translate: TFunction): TFunction {
  const known = new Map<string, unknown>()
  return ((key: ParseKeys, values: Record<string, unknown> = {}) => {
    const { count, returnObjects } = values
    const form = `${key} ${count}`
    if (!known.has(form))
      known.set(form, translate(key, { count, returnObjects, skipInterpolation: true } as TOptions))
    const sentence = known.get(form)
    return typeof sentence === 'string'
      ? sentence.replace(/{{(\w+)}}/g, (_mark, name: string) => String(values[name]))
      : sentence
  }) as TFunction
}

export const WordsContext = createContext<Words | null>(null)

export function useWords(): Words {
  const words = use(WordsContext)
  if (!words) throw new Error('useWords needs a WordsProvider above it')
  return words
}
