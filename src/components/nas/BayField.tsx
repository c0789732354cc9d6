import { memo, useRef, type ReactNode } from 'react'
import type { View, ViewStyle } from 'react-native'
import type { Bay } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import type { OpenPicker } from '@/lib/input/usePicker'
import AppText from '../ui/AppText'
import Touchable from '../ui/Touchable'

interface Props extends Bay {
  narrow: boolean
  cell: ViewStyle
  onOpen: OpenPicker<number>
}

function BayField({ index, sizeTB, narrow, cell, onOpen }: Props): ReactNode {
  const { t, driveSize } = useWords()
  const field = useRef<View>(null)
  const number = index + 1
  const empty = sizeTB === null
  const size = empty ? t('bay.empty') : driveSize(sizeTB)

  return (
    <Touchable
      ref={field}
      aria-label={t('bay.holding', { number, size })}
      onPress={() => onOpen(index, field)}
      testID={`bay-${index}`}
      style={cell}
      className={empty ? 'border-dashed border-muted' : 'border-solid border-border bg-field'}
    >
      <AppText kind="tiny">{narrow ? number : t('bay.name', { number })}</AppText>
      <AppText kind={empty ? 'note' : 'button'}>{size}</AppText>
    </Touchable>
  )
}

export default memo(BayField)
