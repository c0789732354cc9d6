export const LANGUAGES = [
  'en',
  'es',
  'fr',
  'it',
  'ja',
  'de',
  'zh-Hant',
  'zh-Hans',
  'ko',
  'pt-BR',
  'ru',
] as const
export type Language = (typeof LANGUAGES)[number]

export const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const
export type LanguageChoice = (typeof LANGUAGE_CHOICES)[number]

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  ja: '日本語',
  de: 'Deutsch',
  'zh-Hant': '繁體中文',
  'zh-Hans': '简体中文',
  ko: '한국어',
  'pt-BR': 'Português (Brasil)',
  ru: 'Русский',
}

export interface Locale {
  language: Language
  /** The device's own tag for that language where it has one: Mexico and Spain write 1.5 apart. */
  numberLocale: string
}

export function chooseLocale(choice: LanguageChoice, deviceTags: string[]): Locale {
  const language = choice === 'system' ? (deviceTags.map(languageOf).find(Boolean) ?? 'en') : choice
  const numberLocale = deviceTags.find((tag) => languageOf(tag) === language) ?? language
  return { language, numberLocale }
}

function languageOf(tag: string): Language | undefined {
  const [code, scriptOrRegion] = tag.toLowerCase().split('-')
  if (code === 'zh') {
    return ['hant', 'tw', 'hk', 'mo'].includes(scriptOrRegion) ? 'zh-Hant' : 'zh-Hans'
  }
  return LANGUAGES.find((language) => language.split('-')[0] === code)
}
