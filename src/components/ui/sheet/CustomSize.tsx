import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { announce } from '@/lib/a11y/screenReader'
import { withUnit } from '@/lib/i18n/numbers'
import { amountProblem } from '@/lib/i18n/phrases'
import { useWords } from '@/lib/i18n/words'
import { driveMeant, readSize, sizeRangeIn, unitInUse, type Entry } from '@/lib/input/readAmount'
import { useSheetRoom } from '@/lib/layout/useSheetRoom'
import Button from '../Button'
import AmountField, { UNIT_NAMES } from '../fields/AmountField'
import SizeSuggestion from './SizeSuggestion'

interface Props {
  entry: Entry
  onChange: (entry: Entry) => void
  onPick: (sizeTB: number) => void
}

export default function CustomSize({ entry, onChange, onPick }: Props): ReactNode {
  const words = useWords()
  const { t, number, driveSize, decimalMark } = words
  const { fieldScrolls } = useSheetRoom()
  const [error, setError] = useState<string>()
  const reading = readSize(entry.text, entry.unit, decimalMark)
  const unit = unitInUse(entry.text, entry.unit)
  const meantTB = 'value' in reading && driveMeant(reading.value, unit)

  const submit = (): void => {
    if ('value' in reading) return onPick(reading.value)

    const named = unit === 'GiB' ? 'TiB' : unit
    const inUnit = (size: number): string => withUnit(number(size), t(UNIT_NAMES[named]))
    const reasons = [amountProblem(words, reading.problem, sizeRangeIn(named), inUnit)]
    // Only a bare whole number may have been meant as GB: 960, but not 122.88.
    const asGB = readSize(entry.text, 'GB', decimalMark)
    if ('value' in asGB && /^\s*\d+\s*$/.test(entry.text))
      reasons.push(t('size.tryGB', { size: driveSize(asGB.value) }))
    setError(reasons.join(' '))
    announce(reasons.join(' '))
  }

  return (
    // The suggestion comes on the side where it does not move the field.
    <View className={fieldScrolls ? '' : 'flex-col-reverse'}>
      <AmountField
        label={t('size.custom')}
        entry={entry}
        units={['TB', 'GB', 'TiB']}
        error={error}
        onChange={(typed) => {
          onChange(typed)
          setError(undefined)
        }}
        onSubmit={submit}
        testID="custom-size"
      >
        <Button label={t('size.apply')} onPress={submit} testID="custom-size-apply" />
      </AmountField>
      {meantTB && <SizeSuggestion sizeTB={meantTB} onPick={onPick} />}
    </View>
  )
}
