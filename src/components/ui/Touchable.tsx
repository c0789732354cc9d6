import { useEffect, useRef, type ReactNode, type RefObject } from 'react'
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type View,
  type ViewStyle,
} from 'react-native'
import { useWords } from '@/lib/i18n/words'
import { acceptPress, noteTouch } from '@/lib/input/presses'
import { setOpacity } from '@/lib/input/pressFeedback'

const PRESSED_OPACITY = 0.6
const DISABLED = { opacity: 0.35 }

interface Props extends PressableProps {
  style?: ViewStyle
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
  disabled,
  style,
  ref,
  ...pressable
}: Props): ReactNode {
  const { language } = useWords()
  const ownRef = useRef<View>(null)
  const control = ref ?? ownRef
  // Pressable holds a quick release back, and by then the press may have disabled the control.
  const restingOpacity = useRef(1)
  useEffect(() => {
    restingOpacity.current = disabled ? DISABLED.opacity : 1
  }, [disabled])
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
        setOpacity(control.current, PRESSED_OPACITY)
      }}
      onPressOut={(event) => {
        setOpacity(control.current, restingOpacity.current)
        onPressOut?.(event)
      }}
      onPress={press}
      // Without this, VoiceOver presses by faking a touch, which could pass for a double tap.
      onAccessibilityTap={disabled ? undefined : () => press()}
      disabled={disabled}
      style={disabled ? [style, DISABLED] : style}
      {...pressable}
    />
  )
}
