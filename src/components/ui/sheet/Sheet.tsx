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
import { useWords } from '@/lib/i18n/words'
import { GUTTER } from '@/lib/layout/metrics'
import { usePanes } from '@/lib/layout/usePanes'
import { usePalette } from '@/lib/theme/usePalette'
import AppText from '../AppText'
import IconButton from '../IconButton'
import Spoken from '../Spoken'
import Touchable from '../Touchable'
import SwipeArea from './SwipeArea'
import type { Slide } from './useSlide'

const LEFT_OF_THE_FOLD = { width: '50%', paddingRight: GUTTER / 2 } as const

interface Props {
  title: string
  subtitle?: string
  slide: Slide
  /** Where the keyboard leaves too little room, the title gives way and the last child stays. */
  children: ReactNode
}

export default function Sheet({ title, subtitle, slide, children }: Props): ReactNode {
  const { t } = useWords()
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
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, justifyContent: 'flex-end' }}>
        <Touchable
          aria-hidden
          role="none"
          accessible={false}
          tabIndex={-1}
          // A number pad has no key that puts it away, and closing would lose what was typed.
          onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : close())}
          testID="sheet-backdrop"
          className="absolute inset-0"
        />
        <Animated.View
          testID="sheet-slide"
          style={[
            { flexShrink: 1, marginTop: insets.top + 16, transform: [{ translateY }] },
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
            <SwipeArea onMove={slide.pull} onRelease={slide.release}>
              <View className="mt-2 h-1 w-9 self-center rounded-full bg-muted" />
              <View className="-mr-2.5 flex-row items-center">
                <Spoken
                  ref={heading}
                  role="heading"
                  tabIndex={-1}
                  className="flex-1 flex-row flex-wrap items-center gap-x-3 py-1 outline-none"
                >
                  <AppText kind="section">{title}</AppText>
                  {subtitle && <AppText kind="note">{subtitle}</AppText>}
                </Spoken>
                <IconButton
                  icon="cross"
                  label={t('action.close')}
                  onPress={close}
                  testID="sheet-close"
                />
              </View>
            </SwipeArea>
            {children}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  )
}
