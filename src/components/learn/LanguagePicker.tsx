import type { ReactNode } from 'react'
import { LANGUAGE_CHOICES } from '@/lib/i18n/languages'
import { languageName } from '@/lib/i18n/phrases'
import { useWords } from '@/lib/i18n/words'
import { changePrefs, usePrefsStore } from '@/stores/prefsStore'
import OptionRow from '../ui/sheet/OptionRow'
import Sheet from '../ui/sheet/Sheet'

interface Props {
  onClose: () => void
}

export default function LanguagePicker({ onClose }: Props): ReactNode {
  const words = useWords()
  const chosen = usePrefsStore((prefs) => prefs.language)
  return (
    <Sheet title={words.t('learn.language')} onClose={onClose}>
      {LANGUAGE_CHOICES.map((language) => (
        <OptionRow
          key={language}
          name={languageName(words, language)}
          chosen={language === chosen}
          onPress={() => {
            changePrefs({ language })
            onClose()
          }}
          testID={`option-${language}`}
        />
      ))}
    </Sheet>
  )
}
