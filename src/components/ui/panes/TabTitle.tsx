import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useWords } from '@/lib/i18n/words'
import type { Tab } from '@/lib/layout/routes'
import { TOPIC_NAMES, type Topic } from '@/lib/topics/names'
import AppText from '../AppText'
import IconButton from '../IconButton'

interface Props {
  tab: Tab
  /** The level or system that the info button explains. */
  topic?: Topic
  onInfo?: (topic: Topic) => void
  /** A button before the info button. */
  children?: ReactNode
}

export default function TabTitle({ tab, topic, onInfo, children }: Props): ReactNode {
  const { t } = useWords()
  return (
    <View className="-mb-1 -mr-2 mt-2 min-h-touch flex-row flex-wrap content-center items-center justify-end gap-x-1 wide:mr-0">
      <AppText role="heading" kind="title" className="grow">
        {t(`tab.${tab}`)}
      </AppText>
      {children}
      {topic && (
        <IconButton
          icon="info"
          label={t('action.about', { name: TOPIC_NAMES[topic] })}
          onPress={() => onInfo?.(topic)}
          testID={`${tab}-info`}
        />
      )}
    </View>
  )
}
