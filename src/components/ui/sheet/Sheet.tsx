import { useRef, type ReactNode } from 'react'
import { Animated, Keyboard, KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { moveFocusTo } from '@/lib/a11y/screenReader'
import { useMotion } from '@/lib/a11y/useMotion'
import { useWords } from '@/lib/i18n/words'
import { usePanes } from '@/lib/layout/usePanes'
import AppText from '../AppText'
import IconButton from '../IconButton'
import Spoken from '../Spoken'
import Touchable from '../Touchable'
import SwipeArea from './SwipeArea'
import { useSheetOffset } from './useSheetOffset'

interface Props {
  title: string
  subtitle?: string
  /** Stays in view, above the keyboard: the choices give way first, then the title. */
  footer?: ReactNode
  onClose: () => void
  children: ReactNode
}

export default function Sheet({ title, subtitle, footer, onClose, children }: Props): ReactNode {
  const { t } = useWords()
  const insets = useSafeAreaInsets()
  const { first: padding } = usePanes()
  const motion = useMotion()
  const { offset, onMove, onRelease } = useSheetOffset(onClose)
  const heading = useRef<View>(null)

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={motion ? 'fade' : 'none'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onShow={() => moveFocusTo(heading.current)}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, justifyContent: 'flex-end' }}>
        <Touchable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          // A number pad has no key that puts it away, and closing would lose what was typed.
          onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
          testID="sheet-backdrop"
          className="absolute inset-0 bg-scrim"
        />
        <View className="shrink wide:w-1/2 wide:pr-gutter" style={{ marginTop: insets.top + 16 }}>
          <Animated.View style={{ flexShrink: 1, transform: [{ translateY: offset }] }}>
            <View
              testID="sheet"
              onAccessibilityEscape={onClose}
              className="shrink justify-end rounded-t-sheet bg-card"
              style={{ ...padding, paddingBottom: insets.bottom + 12 }}
            >
              <SwipeArea onMove={onMove} onRelease={onRelease}>
                <View className="mt-2 h-1 w-9 self-center rounded-full bg-muted" />
                <View className="-mr-2.5 flex-row items-center">
                  <Spoken
                    ref={heading}
                    role="heading"
                    tabIndex={-1}
                    className="flex-1 flex-row flex-wrap items-center gap-x-3 outline-none"
                  >
                    <AppText kind="section" className="max-w-full">
                      {title}
                    </AppText>
                    {subtitle && (
                      <AppText kind="note" className="max-w-full">
                        {subtitle}
                      </AppText>
                    )}
                  </Spoken>
                  <IconButton
                    icon="cross"
                    label={t('action.close')}
                    onPress={onClose}
                    testID="sheet-close"
                  />
                </View>
              </SwipeArea>
              <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
              {footer}
            </View>
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  )
}
