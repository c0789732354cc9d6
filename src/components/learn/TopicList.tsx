import type { ReactNode } from 'react'
import { View } from 'react-native'
import { openState } from '@/lib/a11y/states'
import { useWords } from '@/lib/i18n/words'
import { sheetOf } from '@/lib/topics/infoSheets'
import { TOPIC_NAMES, type Topic } from '@/lib/topics/names'
import AppText from '../ui/AppText'
import Card from '../ui/Card'
import Icon from '../ui/Icon'
import Touchable from '../ui/Touchable'

interface Props {
  title: string
  topics: readonly Topic[]
  /** The topic whose sheet is open in the other pane. */
  shown: Topic | undefined
  onOpen: (topic: Topic) => void
}

export default function TopicList({ title, topics, shown, onOpen }: Props): ReactNode {
  const { t } = useWords()
  return (
    <Card title={title}>
      <View className="-mb-2">
        {topics.map((topic) => (
          <Touchable
            key={topic}
            {...(shown && openState(topic === shown))}
            onPress={() => onOpen(topic)}
            testID={`learn-${topic}`}
            className="min-h-touch flex-row items-center gap-2 border-t border-border py-2"
          >
            <View className="flex-1">
              <AppText kind="value" color={topic === shown ? 'accent' : 'ink'}>
                {TOPIC_NAMES[topic]}
              </AppText>
              <AppText kind="caption">{t(`topic.${sheetOf(topic)}.tagline`)}</AppText>
            </View>
            <Icon name="forward" color={topic === shown ? 'accent' : 'muted'} />
          </Touchable>
        ))}
      </View>
    </Card>
  )
}
