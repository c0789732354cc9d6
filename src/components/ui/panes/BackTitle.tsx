import { useEffect, useRef, type ReactNode } from 'react'
import { Text, View } from 'react-native'
import { useWords } from '@/lib/i18n/words'
import { moveFocusTo } from '@/lib/a11y/screenReader'
import IconButton from '../IconButton'

interface Props {
  title: string
  onBack: () => void
}

export default function BackTitle({ title, onBack }: Props): ReactNode {
  const { t } = useWords()
  const heading = useRef<View>(null)
  useEffect(() => moveFocusTo(heading.current), [])

  return (
    <View className="-ml-2.5 mb-1 mt-2 flex-row items-center gap-1">
      <IconButton icon="back" label={t('action.back')} onPress={onBack} testID="back" />
      <View ref={heading} accessible role="heading" tabIndex={-1} className="shrink outline-none">
        <Text className="type-figure">{title}</Text>
      </View>
    </View>
  )
}
