import { useState, type ReactNode } from 'react'
import { PRESET_SIZES_TB, type Bay, type Fill } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { setBaySize } from '@/stores/nasStore'
import Segmented from '../../ui/fields/Segmented'
import SizePicker from '../../ui/sheet/SizePicker'

interface Props {
  bays: Bay[]
  index: number
  onClose: () => void
}

export default function BayPicker({ bays, index, onClose }: Props): ReactNode {
  const { t } = useWords()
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
          onPick={setFill}
          testID="fill"
        />
      }
      sizesTB={PRESET_SIZES_TB}
      sizeTB={bays[index].sizeTB}
      onPick={(sizeTB) => setBaySize(index, sizeTB, fill)}
      // Never every bay at once: no drive goes without a confirmation.
      onEmpty={fill === 'one' ? () => setBaySize(index, null) : undefined}
      onClose={onClose}
    />
  )
}
