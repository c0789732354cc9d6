import { useRef, type ReactNode } from 'react'
import { View } from 'react-native'
import { useWords } from '@/lib/i18n/words'
import type { Opener } from '@/lib/input/usePicker'
import type { Topic } from '@/lib/topics/names'
import { useClassicStore } from '@/stores/classicStore'
import AppText from '../ui/AppText'
import Icon from '../ui/Icon'
import TabTitle from '../ui/panes/TabTitle'
import Touchable from '../ui/Touchable'

interface Props {
  onTarget: (opener: Opener) => void
  onInfo: (topic: Topic) => void
}

export default function ClassicTitle({ onTarget, onInfo }: Props): ReactNode {
  const { t } = useWords()
  const level = useClassicStore((config) => config.level)
  const button = useRef<View>(null)

  return (
    <TabTitle tab="classic" topic={level} onInfo={onInfo}>
      <Touchable
        ref={button}
        onPress={() => onTarget(button)}
        testID="classic-target"
        className="min-h-touch justify-center"
      >
        <View className="flex-row items-center gap-1.5 rounded-full border border-border px-3 py-1.5">
          <Icon name="target" color="accent" size={18} />
          <AppText kind="value" color="accent">
            {t('target.open')}
          </AppText>
        </View>
      </Touchable>
    </TabTitle>
  )
}
