import { useRef, type ReactNode, type RefObject } from 'react'
import { Pressable, type GestureResponderEvent, type PressableProps, type View } from 'react-native'
import { useWords } from '@/lib/i18n/words'
import { acceptPress, noteTouch } from '@/lib/input/presses'
import { showPressed } from '@/lib/input/pressFeedback'

interface Props extends PressableProps {
  onPress: () => void
  /** Made to be tapped in quick succession. Any other control takes a double tap as one. */
  repeatable?: boolean
  testID: string
  ref?: RefObject<View | null>
}

export default function Touchable({
  onPress,
  repeatable = false,
  onPressOut,
  ref,
  ...pressable
}: Props): ReactNode {
  const { language } = useWords()
  const ownRef = useRef<View>(null)
  const control = ref ?? ownRef
  const press = (event?: GestureResponderEvent): void => {
    if (acceptPress(event, repeatable)) onPress()
  }

  return (
    <Pressable
      cssInterop={pressable.className !== undefined}
      ref={control}
      role="button"
      accessibilityLanguage={language}
      onPressIn={(event) => {
        noteTouch(event)
        showPressed(control.current, true)
      }}
      onPressOut={(event) => {
        showPressed(control.current, false)
        onPressOut?.(event)
      }}
      onPress={press}
      // Without this, VoiceOver presses by faking a touch, which could pass for a double tap.
      onAccessibilityTap={pressable.disabled ? undefined : () => press()}
      {...pressable}
    />
  )
}
