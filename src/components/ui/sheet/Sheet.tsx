import { useRef, type ReactNode } from 'react'
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { moveFocusTo } from '@/lib/a11y/screenReader'
import { GUTTER } from '@/lib/layout/metrics'
import { usePanes } from '@/lib/layout/usePanes'
import { useSheetRoom } from '@/lib/layout/useSheetRoom'
import { usePalette } from '@/lib/theme/usePalette'
import Touchable from '../Touchable'
import SheetTitle from './SheetTitle'
import SwipeArea from './SwipeArea'
import type { Slide } from './useSlide'

const LEFT_OF_THE_FOLD = { width: '50%', paddingRight: GUTTER / 2 } as const

interface Props {
  title: string
  subtitle?: string
  slide: Slide
  children: ReactNode
}

export default function Sheet({ title, subtitle, slide, children }: Props): ReactNode {
  const { cramped } = useSheetRoom()
  const { scrim } = usePalette()
  const insets = useSafeAreaInsets()
  const { height } = useWindowDimensions()
  const { twoPanes, first: padding } = usePanes()
  const heading = useRef<View>(null)

  const close = (): void => slide.leave()
  const opacity = Animated.subtract(1, slide.away)
  const translateY = Animated.add(slide.pulled, Animated.multiply(slide.away, height))

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onShow={() => moveFocusTo(heading.current)}
      onRequestClose={close}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: scrim, opacity }]} />
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, so the inset for it goes under the keyboard.
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1, justifyContent: 'flex-end' }}
      >
        <Touchable
          aria-hidden
          role="none"
          accessible={false}
          tabIndex={-1}
          // A number pad has no key that puts it away, and closing would lose what was typed.
          onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : close())}
          testID="sheet-backdrop"
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          testID="sheet-slide"
          style={[
            {
              flexShrink: 1,
              marginTop: insets.top + (cramped ? 0 : 16),
              transform: [{ translateY }],
            },
            twoPanes && LEFT_OF_THE_FOLD,
          ]}
        >
          <View
            testID="sheet"
            // iOS would flatten this view, and VoiceOver's escape gesture with it.
            collapsable={false}
            onAccessibilityEscape={close}
            className="shrink justify-end rounded-t-sheet bg-card"
            style={{ ...padding, paddingBottom: insets.bottom + 12 }}
          >
            {!cramped && (
              <SwipeArea onMove={slide.pull} onRelease={slide.release}>
                <SheetTitle title={title} subtitle={subtitle} heading={heading} onClose={close} />
              </SwipeArea>
            )}
            {children}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  )
}
