import type { ReactNode } from 'react'
import Basics from '@/components/learn/Basics'
import Disclaimers from '@/components/learn/Disclaimers'
import InfoPane from '@/components/learn/InfoPane'
import LanguagePicker from '@/components/learn/LanguagePicker'
import TopicList from '@/components/learn/TopicList'
import { useInfoPane } from '@/components/learn/useInfoPane'
import FieldGrid from '@/components/ui/fields/FieldGrid'
import SelectField from '@/components/ui/fields/SelectField'
import Pane from '@/components/ui/panes/Pane'
import Screen from '@/components/ui/panes/Screen'
import TabTitle from '@/components/ui/panes/TabTitle'
import { LEVELS, SYSTEMS } from '@/engine'
import { languageName } from '@/lib/i18n/phrases'
import { useWords } from '@/lib/i18n/words'
import { usePicker } from '@/lib/input/usePicker'
import { usePanes } from '@/lib/layout/usePanes'
import { usePrefsStore } from '@/stores/prefsStore'

export default function LearnScreen(): ReactNode {
  const words = useWords()
  const { t } = words
  const language = usePrefsStore((prefs) => prefs.language)
  const { twoPanes } = usePanes()
  const { topic: chosen, show } = useInfoPane()
  const topic = twoPanes ? (chosen ?? LEVELS[0]) : undefined
  const open = usePicker<'language'>(LanguagePicker)

  return (
    <Screen>
      <Pane>
        <TabTitle tab="learn" />
        <FieldGrid>
          <SelectField
            label={t('learn.language')}
            value={languageName(words, language)}
            share={100}
            icon="globe"
            picker="language"
            onOpen={open}
            testID="learn-language"
          />
        </FieldGrid>
        <Basics />
        <TopicList title={t('learn.levels')} topics={LEVELS} shown={topic} onOpen={show} />
        <TopicList title={t('learn.systems')} topics={SYSTEMS} shown={topic} onOpen={show} />
        <Disclaimers />
      </Pane>
      {topic && <InfoPane key={topic} topic={topic} />}
    </Screen>
  )
}
