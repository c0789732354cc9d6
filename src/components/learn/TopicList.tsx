import type { ReactNode } from 'react'
import { Pressable, Text, View } from 'react-native'
import { useWords } from '@/lib/i18n/words'
import { sheetOf } from '@/lib/topics/infoSheets'
import { TOPIC_NAMES, type Topic } from '@/lib/topics/names'
import Card from '../ui/Card'
import Icon from '../ui/Icon'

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
          <Pressable
            key={topic}
            role="button"
            onPress={() => onOpen(topic)}
            testID={`learn-${topic}`}
            className="min-h-touch flex-row items-center gap-2 border-t border-border py-2 active:opacity-60"
          >
            <View className="flex-1">
              <Text className={topic === shown ? 'type-value text-accent' : 'type-value'}>
                {TOPIC_NAMES[topic]}
              </Text>
              <Text className="type-caption">{t(`topic.${sheetOf(topic)}.tagline`)}</Text>
            </View>
            <Icon name="forward" color={topic === shown ? 'accent' : 'muted'} />
          </Pressable>
        ))}
      </View>
    </Card>
  )
}
