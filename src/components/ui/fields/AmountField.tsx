import type { ReactNode } from 'react'
import { TextInput, View } from 'react-native'
import { useWords } from '@/lib/i18n/words'
import { unitInUse, withoutUnit, type Entry, type Unit } from '@/lib/input/readAmount'
import { useTextRoom } from '@/lib/layout/textRoom'
import { useSheetRoom } from '@/lib/layout/useSheetRoom'
import { TYPE_SCALE } from '@/lib/theme/typeScale'
import AppText from '../AppText'
import Segmented from './Segmented'

export const UNIT_NAMES = { TB: 'unit.tb', GB: 'unit.gb', TiB: 'unit.tib' } as const

/** Room for five digits. */
const LEAST_WIDTH = 70

interface Props {
  label: string
  entry: Entry
  /** Offered by a switch, since a number pad has no letters. */
  units: (keyof typeof UNIT_NAMES)[]
  error?: string
  onChange: (entry: Entry) => void
  onSubmit: () => void
  testID: string
  /** A control at the end of the row. */
  children?: ReactNode
}

export default function AmountField(props: Props): ReactNode {
  const { label, entry, units, error, onChange, onSubmit, testID, children } = props
  const { language, t } = useWords()
  const { fieldScrolls, cramped } = useSheetRoom()
  const { fontScale } = useTextRoom()

  return (
    <View className={`gap-1 pt-2 ${fieldScrolls ? 'pb-2' : ''}`}>
      {!cramped && (
        <AppText aria-hidden kind="caption">
          {label}
        </AppText>
      )}
      <View className="flex-row flex-wrap items-start gap-1.5">
        <TextInput
          aria-label={label}
          accessibilityLanguage={language}
          value={entry.text}
          onChangeText={(text) => onChange({ ...entry, text })}
          onSubmitEditing={onSubmit}
          submitBehavior="submit"
          inputMode="decimal"
          selectTextOnFocus
          disableFullscreenUI
          testID={testID}
          style={[TYPE_SCALE.section, { width: LEAST_WIDTH * fontScale }]}
          className={`text-ink min-h-[46px] grow rounded-field border bg-field px-2.5 ${error ? 'border-error' : 'border-border'}`}
        />
        <Segmented<Unit>
          label={t('amount.unit')}
          options={units.map((value) => ({ value, name: t(UNIT_NAMES[value]) }))}
          chosen={unitInUse(entry.text, entry.unit)}
          onPick={(unit) => onChange({ text: withoutUnit(entry.text), unit })}
          testID="unit"
        />
        {children}
      </View>
      {error && (
        <AppText testID={`${testID}-error`} kind="note" color="error">
          {error}
        </AppText>
      )}
    </View>
  )
}
