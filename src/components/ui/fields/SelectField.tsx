import { useRef, type ReactNode } from 'react'
import { useWindowDimensions, type View } from 'react-native'
import { useWords } from '@/lib/i18n/words'
import type { OpenPicker } from '@/lib/input/usePicker'
import { ROOMY_WIDTH } from '@/lib/layout/metrics'
import AppText from '../AppText'
import Icon, { type IconName } from '../Icon'
import Touchable from '../Touchable'
import Field, { type FieldProps } from './Field'

interface Props<Picker> extends FieldProps {
  value: string
  icon?: IconName
  /** For a quarter of a row on the smallest phones. */
  narrow?: boolean
  picker: Picker
  onOpen: OpenPicker<Picker>
  testID: string
}

export default function SelectField<Picker>(props: Props<Picker>): ReactNode {
  const { label, share, value, icon, narrow, picker, onOpen, testID } = props
  const { t } = useWords()
  const { width } = useWindowDimensions()
  const field = useRef<View>(null)
  return (
    <Field label={label} share={share}>
      <Touchable
        ref={field}
        aria-label={t('field.spoken', { label, value })}
        onPress={() => onOpen(picker, field)}
        testID={testID}
        className={`min-h-[46px] flex-row items-center rounded-field border border-border bg-field ${narrow ? 'pl-1 roomy:pl-2.5 roomy:pr-1.5' : 'gap-2 pl-3 pr-2'}`}
      >
        {icon && <Icon name={icon} color="accent" />}
        <AppText kind={narrow && width < ROOMY_WIDTH ? 'strong' : 'value'} className="shrink grow">
          {value}
        </AppText>
        <Icon name="down" color="secondary" size={narrow ? 15 : 20} />
      </Touchable>
    </Field>
  )
}
