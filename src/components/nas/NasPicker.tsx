import type { ReactNode } from 'react'
import { SYSTEMS } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { sheetOf } from '@/lib/topics/infoSheets'
import { TOPIC_NAMES } from '@/lib/topics/names'
import { changeNas, setBaySize, useNasStore } from '@/stores/nasStore'
import OptionRow from '../ui/sheet/OptionRow'
import Sheet from '../ui/sheet/Sheet'
import SizePicker from '../ui/sheet/SizePicker'

/** The system's picker, or a bay's by its index. */
export type NasPickerName = 'system' | number

interface Props {
  name: NasPickerName
  onClose: () => void
}

export default function NasPicker({ name, onClose }: Props): ReactNode {
  const { t } = useWords()
  const config = useNasStore()

  if (name !== 'system') {
    return (
      <SizePicker
        title={t('bay.name', { number: name + 1 })}
        sizeTB={config.bays[name].sizeTB}
        onPick={(sizeTB) => setBaySize(name, sizeTB)}
        onEmpty={() => setBaySize(name, null)}
        onClose={onClose}
      />
    )
  }

  return (
    <Sheet title={t('field.system')} onClose={onClose}>
      {SYSTEMS.map((system) => (
        <OptionRow
          key={system}
          name={TOPIC_NAMES[system]}
          detail={t(`topic.${sheetOf(system)}.tagline`)}
          chosen={system === config.system}
          onPress={() => {
            changeNas({ system })
            onClose()
          }}
          testID={`option-${system}`}
        />
      ))}
    </Sheet>
  )
}
