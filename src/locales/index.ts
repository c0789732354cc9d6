import en from './en.json'

export type Catalogue = typeof en

/** Functions, so that a launch builds only the catalogue that it needs. */
export const CATALOGUES = {
  en: (): Catalogue => en,
  es: (): Catalogue => require('./es.json'),
  fr: (): Catalogue => require('./fr.json'),
  it: (): Catalogue => require('./it.json'),
  ja: (): Catalogue => require('./ja.json'),
  de: (): Catalogue => require('./de.json'),
  'zh-Hant': (): Catalogue => require('./zh-Hant.json'),
  'zh-Hans': (): Catalogue => require('./zh-Hans.json'),
  ko: (): Catalogue => require('./ko.json'),
  'pt-BR': (): Catalogue => require('./pt-BR.json'),
  ru: (): Catalogue => require('./ru.json'),
}
