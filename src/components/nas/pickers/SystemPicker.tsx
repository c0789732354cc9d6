import type { ReactNode } from 'react'
import { SYSTEMS, type NasConfig } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { sheetOf } from '@/lib/topics/infoSheets'
import { TOPIC_NAMES } from '@/lib/topics/names'
import { changeNas } from '@/stores/nasStore'
import Select from '../../ui/sheet/Select'

interface Props {
  config: NasConfig
  onClose: () => void
}

export default function SystemPicker({ config, onClose }: Props): ReactNode {
  const { t } = useWords()
  return (
    <Select
      title={t('field.system')}
      options={SYSTEMS.map((value) => ({
        value,
        name: TOPIC_NAMES[value],
        detail: t(`topic.${sheetOf(value)}.tagline`),
      }))}
      chosen={config.system}
      onPick={(system) => changeNas({ system })}
      onClose={onClose}
    />
  )
}
