import type { ReactNode, Ref } from 'react'
import { View, type ViewProps } from 'react-native'
import { useWords } from '@/lib/i18n/words'

interface Props extends ViewProps {
  ref?: Ref<View>
}

/** A view that a screen reader reads as one item, in the app's language and not the device's. */
export default function Spoken(props: Props): ReactNode {
  const { language } = useWords()
  return (
    <View
      cssInterop={props.className !== undefined}
      accessible
      accessibilityLanguage={language}
      {...props}
    />
  )
}
