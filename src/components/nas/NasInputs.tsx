import type { ReactNode } from 'react'
import { BAY_RANGE, parityOf, SYSTEM_RULES } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import type { OpenPicker } from '@/lib/input/usePicker'
import { TOPIC_NAMES } from '@/lib/topics/names'
import { stepBays, stepParity, useNasStore } from '@/stores/nasStore'
import Card from '../ui/Card'
import FieldGrid from '../ui/fields/FieldGrid'
import SelectField from '../ui/fields/SelectField'
import Stepper from '../ui/fields/Stepper'
import StayPut from '../ui/panes/StayPut'
import { confirmRemoval } from './confirmRemoval'
import type { NasPickerName } from './NasPicker'

interface Props {
  onOpen: OpenPicker<NasPickerName>
}

export default function NasInputs({ onOpen }: Props): ReactNode {
  const words = useWords()
  const { t } = words
  const config = useNasStore()
  const { system, bays } = config
  const full = bays.every((bay) => bay.sizeTB !== null)
  const { maxBays, parityRange } = SYSTEM_RULES[system]

  return (
    <StayPut through={config}>
      <Card>
        <FieldGrid blank={parityRange ? 0 : 50}>
          <SelectField
            label={t('field.system')}
            value={TOPIC_NAMES[system]}
            share={100}
            picker="system"
            onOpen={onOpen}
            testID="nas-system"
          />
          <Stepper
            label={t('field.bays')}
            value={bays.length}
            range={{ min: BAY_RANGE.min, max: maxBays }}
            onStep={(by) => stepBays(by, confirmRemoval(words))}
            onOpen={(opener) => onOpen('bays', opener)}
            repeatsDown={!full}
            testID="nas-bays"
          />
          {parityRange && (
            <Stepper
              label={t('field.parity')}
              value={parityOf(config)}
              range={parityRange}
              onStep={stepParity}
              testID="nas-parity"
            />
          )}
        </FieldGrid>
      </Card>
    </StayPut>
  )
}
