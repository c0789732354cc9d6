import type { ReactNode } from 'react'
import { BAY_RANGE, countsIn, SYSTEM_RULES, withBayCount, type NasConfig } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { TOPIC_NAMES } from '@/lib/topics/names'
import { changeBays } from '@/stores/nasStore'
import Select from '../../ui/sheet/Select'
import { confirmRemoval } from '../confirmRemoval'

interface Props {
  config: NasConfig
  onClose: () => void
}

export default function BayCountPicker({ config: { system, bays }, onClose }: Props): ReactNode {
  const words = useWords()
  const { t } = words
  const { maxBays } = SYSTEM_RULES[system]
  return (
    <Select
      title={t('field.bays')}
      subtitle={t('nasError.TOO_MANY_BAYS', { system: TOPIC_NAMES[system], count: maxBays })}
      options={countsIn({ min: BAY_RANGE.min, max: maxBays }).map((value) => ({
        value,
        name: String(value),
      }))}
      chosen={bays.length}
      columns={6}
      onPick={(count) =>
        count !== bays.length && changeBays(withBayCount(bays, count), confirmRemoval(words))
      }
      onClose={onClose}
    />
  )
}
