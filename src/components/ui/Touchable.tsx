import type { ReactNode, Ref } from 'react'
import { Pressable, type PressableProps, type View } from 'react-native'
import { useWords } from '@/lib/i18n/words'

export interface TouchableProps extends PressableProps {
  onPress: () => void
  testID: string
  ref?: Ref<View>
}

export default function Touchable({ className, ...pressable }: TouchableProps): ReactNode {
  const { language } = useWords()
  return (
    <Pressable
      role="button"
      accessibilityLanguage={language}
      className={`active:opacity-60 ${className}`}
      {...pressable}
    />
  )
}
