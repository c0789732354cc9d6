import type { ReactNode, Ref } from 'react'
import { Pressable, type GestureResponderEvent, type PressableProps, type View } from 'react-native'
import { useWords } from '@/lib/i18n/words'
import { acceptPress, noteTouch } from '@/lib/input/presses'

interface Props extends PressableProps {
  onPress: () => void
  /** Made to be tapped in quick succession. Any other control takes a double tap as one. */
  repeatable?: boolean
  testID: string
  ref?: Ref<View>
}

export default function Touchable({
  onPress,
  repeatable = false,
  className,
  ...pressable
}: Props): ReactNode {
  const { language } = useWords()
  const press = (event?: GestureResponderEvent): void => {
    if (acceptPress(event, repeatable)) onPress()
  }

  return (
    <Pressable
      role="button"
      accessibilityLanguage={language}
      onPressIn={noteTouch}
      onPress={press}
      // Without this, VoiceOver presses by faking a touch, which could pass for a double tap.
      onAccessibilityTap={pressable.disabled ? undefined : () => press()}
      className={`active:opacity-60 ${className}`}
      {...pressable}
    />
  )
}
