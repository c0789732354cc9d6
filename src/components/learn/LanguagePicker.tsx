import type { ReactNode } from 'react'
import { LANGUAGE_CHOICES } from '@/lib/i18n/languages'
import { languageName } from '@/lib/i18n/phrases'
import { useWords } from '@/lib/i18n/words'
import { changePrefs, usePrefsStore } from '@/stores/prefsStore'
import Select from '../ui/sheet/Select'

interface Props {
  onClose: () => void
}

export default function LanguagePicker({ onClose }: Props): ReactNode {
  const words = useWords()
  const chosen = usePrefsStore((prefs) => prefs.language)
  return (
    <Select
      title={words.t('learn.language')}
      options={LANGUAGE_CHOICES.map((value) => ({ value, name: languageName(words, value) }))}
      chosen={chosen}
      onPick={(language) => changePrefs({ language })}
      onClose={onClose}
    />
  )
}
