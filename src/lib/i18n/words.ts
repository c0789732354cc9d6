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
    interpolation: { escapeValue: false },
  })
  const t = rememberingPlainText(i18next.t)
  return { language, t, ...numberFormats(numberLocale, t('unit', { returnObjects: true })) }
}

/** Each drive asks for the same few fixed words, and a look-up in i18next is slow. */
function rememberingPlainText(translate: TFunction): TFunction {
  const known = new Map<ParseKeys, unknown>()
  return ((key: ParseKeys, values?: TOptions) => {
    if (values) return translate(key, values)
    if (!known.has(key)) known.set(key, translate(key))
    return known.get(key)
  }) as TFunction
}

export const WordsContext = createContext<Words | null>(null)

export function useWords(): Words {
  const words = use(WordsContext)
  if (!words) throw new Error('useWords needs a WordsProvider above it')
  return words
}
