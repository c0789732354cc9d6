import { useEffect, useRef, type ReactNode } from 'react'
import { View } from 'react-native'
import { moveFocusTo } from '@/lib/a11y/screenReader'
import { useWords } from '@/lib/i18n/words'
import AppText from '../AppText'
import IconButton from '../IconButton'
import Spoken from '../Spoken'

interface Props {
  title: string
  /** Without it the pane has replaced nothing, so it has no arrow and takes no focus. */
  onBack?: () => void
}

export default function BackTitle({ title, onBack }: Props): ReactNode {
  const { t } = useWords()
  const heading = useRef<View>(null)
  useEffect(() => moveFocusTo(heading.current), [])

  return (
    <View
      className={`mb-1 mt-2 min-h-touch flex-row items-center gap-1 ${onBack ? '-ml-2.5' : ''}`}
    >
      {onBack && <IconButton icon="back" label={t('action.back')} onPress={onBack} testID="back" />}
      <Spoken ref={onBack && heading} role="heading" tabIndex={-1} className="shrink outline-none">
        <AppText kind="figure">{title}</AppText>
      </Spoken>
    </View>
  )
}
