import { useLocales } from 'expo-localization'
import { useEffect, useMemo, type ReactNode } from 'react'
import { declareLanguage } from '../a11y/screenReader'
import { chooseLocale, type LanguageChoice } from './languages'
import { WordsContext, wordsFor } from './words'

interface Props {
  choice: LanguageChoice
  children: ReactNode
}

export default function WordsProvider({ choice, children }: Props): ReactNode {
  const deviceTags = useLocales().map((locale) => locale.languageTag)
  const { language, numberLocale } = chooseLocale(choice, deviceTags)
  const words = useMemo(() => wordsFor({ language, numberLocale }), [language, numberLocale])

  useEffect(() => declareLanguage(language), [language])

  return <WordsContext value={words}>{children}</WordsContext>
}
