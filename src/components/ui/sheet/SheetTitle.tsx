import type { ReactNode, Ref } from 'react'
import { View } from 'react-native'
import { useWords } from '@/lib/i18n/words'
import { LARGEST_BAR_SCALE } from '@/lib/layout/metrics'
import AppText from '../AppText'
import IconButton from '../IconButton'
import Spoken from '../Spoken'

interface Props {
  title: string
  subtitle?: string
  heading: Ref<View>
  onClose: () => void
}

export default function SheetTitle({ title, subtitle, heading, onClose }: Props): ReactNode {
  const { t } = useWords()
  return (
    <View className="-mr-2.5 flex-row items-center justify-center pt-3">
      <View className="absolute top-2 mr-2.5 h-1 w-9 rounded-full bg-muted" />
      <Spoken
        ref={heading}
        role="heading"
        tabIndex={-1}
        className="flex-1 flex-row flex-wrap items-center gap-x-3 py-1 outline-none"
      >
        <AppText kind="section" maxFontSizeMultiplier={LARGEST_BAR_SCALE}>
          {title}
        </AppText>
        {subtitle && (
          <AppText kind="note" maxFontSizeMultiplier={LARGEST_BAR_SCALE}>
            {subtitle}
          </AppText>
        )}
      </Spoken>
      <IconButton icon="cross" label={t('action.close')} onPress={onClose} testID="sheet-close" />
    </View>
  )
}
