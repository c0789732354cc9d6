import type { ReactNode } from 'react'
import { countsIn, SPARE_RANGE, sparesOf } from '@/engine'
import { sparesName } from '@/lib/i18n/phrases'
import { useWords } from '@/lib/i18n/words'
import { changeClassic } from '@/stores/classicStore'
import Select from '../../ui/sheet/Select'
import type { PickerProps } from './props'

export default function SparesPicker({ config, onClose }: PickerProps): ReactNode {
  const words = useWords()
  const { t } = words
  return (
    <Select
      title={t('working.spares')}
      subtitle={t('picker.sparesKey')}
      options={countsIn(SPARE_RANGE).map((value) => ({ value, name: sparesName(words, value) }))}
      chosen={sparesOf(config)}
      columns={5}
      onPick={(spareCount) => changeClassic({ spareCount })}
      onClose={onClose}
    />
  )
}
