import { useState, type ReactNode } from 'react'
import { PRESET_SIZES_TB, type Bay, type Fill } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { fillBays, setBaySize } from '@/stores/nasStore'
import Segmented from '../../ui/fields/Segmented'
import SizePicker from '../../ui/sheet/SizePicker'
import { confirmRemoval } from '../confirmRemoval'

interface Props {
  bays: Bay[]
  index: number
  onClose: () => void
}

export default function BayPicker({ bays, index, onClose }: Props): ReactNode {
  const words = useWords()
  const { t } = words
  const [fill, setFill] = useState<Fill>('one')
  const othersEmpty = bays.some((bay) => bay.sizeTB === null && bay.index !== index)
  const fills: Fill[] = othersEmpty ? ['one', 'empty', 'all'] : ['one', 'all']
  const options = fills.map((value) => ({ value, name: t(`bay.fill.${value}`) }))

  return (
    <SizePicker
      title={t('bay.name', { number: index + 1 })}
      header={
        <Segmented
          label={t('bay.fill.label')}
          options={options}
          chosen={fill}
          fills
          onPick={setFill}
          testID="fill"
        />
      }
      sizesTB={PRESET_SIZES_TB}
      sizeTB={bays[index].sizeTB}
      onPick={(sizeTB) => fillBays(index, sizeTB, fill, confirmRemoval(words, 'replacement'))}
      onEmpty={fill === 'one' ? () => setBaySize(index, null) : undefined}
      onClose={onClose}
    />
  )
}
