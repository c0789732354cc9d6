import type { ReactNode } from 'react'
import { canRebuild, DRIVE_RANGE, hasGroups } from '@/engine'
import { sparesName, splitName } from '@/lib/i18n/phrases'
import { useWords } from '@/lib/i18n/words'
import type { OpenPicker } from '@/lib/input/usePicker'
import { TOPIC_NAMES } from '@/lib/topics/names'
import { stepDrives, useClassicStore } from '@/stores/classicStore'
import FieldGrid from '../ui/fields/FieldGrid'
import SelectField from '../ui/fields/SelectField'
import Stepper from '../ui/fields/Stepper'
import StayPut from '../ui/panes/StayPut'
import type { ClassicPickerName } from './ClassicPicker'

/** Percent of a row. Groups and spares share `rest`, so the stepper never moves. */
const TWO_ROWS = { level: 50, size: 50, drives: 50, rest: 50 }
const ONE_ROW = { level: 21, size: 21, drives: 26, rest: 32 }

interface Props {
  oneRow?: boolean
  onOpen: OpenPicker<ClassicPickerName>
}

export default function ClassicInputs({ oneRow, onOpen }: Props): ReactNode {
  const words = useWords()
  const { t, driveSize } = words
  const config = useClassicStore()
  const { level, driveSizeTB, driveCount, spareCount = 0 } = config
  const shares = oneRow ? ONE_ROW : TWO_ROWS
  const grouped = hasGroups(level)

  return (
    <StayPut through={config}>
      <FieldGrid blank={canRebuild(level) ? 0 : shares.rest}>
        <SelectField
          label={t('field.level')}
          share={shares.level}
          value={TOPIC_NAMES[level]}
          picker="level"
          onOpen={onOpen}
          testID="classic-level"
        />
        <SelectField
          label={t('field.size')}
          share={shares.size}
          value={driveSize(driveSizeTB)}
          picker="size"
          onOpen={onOpen}
          testID="classic-size"
        />
        <Stepper
          label={t('field.drives')}
          share={shares.drives}
          value={driveCount}
          range={DRIVE_RANGE}
          onStep={stepDrives}
          onOpen={(opener) => onOpen('drives', opener)}
          testID="classic-drives"
        />
        {grouped && (
          <SelectField
            label={t('field.groups')}
            share={shares.rest / 2}
            narrow
            value={splitName(config)}
            picker="groups"
            onOpen={onOpen}
            testID="classic-groups"
          />
        )}
        {canRebuild(level) && (
          <SelectField
            label={t('field.spares')}
            share={grouped ? shares.rest / 2 : shares.rest}
            narrow={grouped}
            value={sparesName(words, spareCount)}
            picker="spares"
            onOpen={onOpen}
            testID="classic-spares"
          />
        )}
      </FieldGrid>
    </StayPut>
  )
}
