import type { ReactNode } from 'react'
import { PRESET_SIZES_TB, type Bay } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { setBaySize } from '@/stores/nasStore'
import SizePicker from '../../ui/sheet/SizePicker'

interface Props {
  bay: Bay
  onClose: () => void
}

export default function BayPicker({ bay: { index, sizeTB }, onClose }: Props): ReactNode {
  const { t } = useWords()
  return (
    <SizePicker
      title={t('bay.name', { number: index + 1 })}
      header={null}
      sizesTB={PRESET_SIZES_TB}
      sizeTB={sizeTB}
      onPick={(picked) => setBaySize(index, picked)}
      onEmpty={() => setBaySize(index, null)}
      onClose={onClose}
    />
  )
}
