import { memo, useRef, type ReactNode } from 'react'
import { type View } from 'react-native'
import type { Bay } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import type { OpenPicker } from '@/lib/input/usePicker'
import AppText from '../ui/AppText'
import Touchable from '../ui/Touchable'

interface Props extends Bay {
  narrow: boolean
  onOpen: OpenPicker<number>
}

function BayField({ index, sizeTB, narrow, onOpen }: Props): ReactNode {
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
      className={`m-[0.6%] min-h-[46px] items-center justify-center rounded-field border px-1 ${narrow ? 'min-w-[18.7%]' : 'min-w-[23.7%]'} ${empty ? 'border-dashed border-muted' : 'border-solid border-border bg-field'}`}
    >
      <AppText kind="tiny">{narrow ? number : t('bay.name', { number })}</AppText>
      <AppText kind={empty ? 'note' : 'button'}>{size}</AppText>
    </Touchable>
  )
}

export default memo(BayField)
