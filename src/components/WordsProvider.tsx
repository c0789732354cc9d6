import { useLocales } from 'expo-localization'
import { useEffect, useMemo, type ReactNode } from 'react'
import { declareLanguage } from '@/lib/a11y/screenReader'
import { chooseLocale } from '@/lib/i18n/languages'
import { WordsContext, wordsFor } from '@/lib/i18n/words'
import { usePrefsStore } from '@/stores/prefsStore'

interface Props {
  children: ReactNode
}

export default function WordsProvider({ children }: Props): ReactNode {
  const choice = usePrefsStore((prefs) => prefs.language)
  const deviceTags = useLocales().map((locale) => locale.languageTag)
  const { language, numberLocale } = chooseLocale(choice, deviceTags)
  const words = useMemo(() => wordsFor({ language, numberLocale }), [language, numberLocale])

  useEffect(() => declareLanguage(language), [language])

  return <WordsContext value={words}>{children}</WordsContext>
}
