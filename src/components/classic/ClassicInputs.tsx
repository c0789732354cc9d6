import type { ReactNode } from 'react'
import { DRIVE_RANGE, groupCountRange, LEVEL_RULES } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import type { OpenPicker } from '@/lib/input/usePicker'
import { TOPIC_NAMES } from '@/lib/topics/names'
import { stepDrives, stepGroups, useClassicStore } from '@/stores/classicStore'
import FieldGrid from '../ui/fields/FieldGrid'
import SelectField from '../ui/fields/SelectField'
import Stepper from '../ui/fields/Stepper'
import type { ClassicPickerName } from './ClassicPicker'

interface Props {
  onOpen: OpenPicker<ClassicPickerName>
}

export default function ClassicInputs({ onOpen }: Props): ReactNode {
  const { t, tb } = useWords()
  const { level, driveSizeTB, driveCount, groupCount } = useClassicStore()
  return (
    <FieldGrid>
      <SelectField
        label={t('field.level')}
        value={TOPIC_NAMES[level]}
        onOpen={(opener) => onOpen('level', opener)}
        testID="classic-level"
      />
      <SelectField
        label={t('field.size')}
        value={tb(driveSizeTB)}
        onOpen={(opener) => onOpen('size', opener)}
        testID="classic-size"
      />
      <Stepper
        label={t('field.drives')}
        value={driveCount}
        range={DRIVE_RANGE}
        onStep={stepDrives}
        onOpen={(opener) => onOpen('drives', opener)}
        testID="classic-drives"
      />
      {LEVEL_RULES[level].grouping === 'chosen' && (
        <Stepper
          label={t('field.groups')}
          value={groupCount}
          range={groupCountRange(level)}
          onStep={stepGroups}
          onOpen={(opener) => onOpen('groups', opener)}
          testID="classic-groups"
        />
      )}
    </FieldGrid>
  )
}
