import { useRef, type ReactNode } from 'react'
import { type View } from 'react-native'
import { useWords } from '@/lib/i18n/words'
import type { Opener } from '@/lib/input/usePicker'
import AppText from '../AppText'
import Icon from '../Icon'
import Touchable from '../Touchable'
import Field from './Field'

interface Props {
  label: string
  value: string
  fullRow?: boolean
  onOpen: (opener: Opener) => void
  testID: string
}

export default function SelectField({ label, value, fullRow, onOpen, testID }: Props): ReactNode {
  const { t } = useWords()
  const field = useRef<View>(null)
  return (
    <Field label={label} fullRow={fullRow}>
      <Touchable
        ref={field}
        aria-label={t('field.spoken', { label, value })}
        onPress={() => onOpen(field)}
        testID={testID}
        className="min-h-[46px] flex-row items-center justify-between gap-1 rounded-field border border-border bg-field pl-3 pr-2"
      >
        <AppText kind="value" className="shrink">
          {value}
        </AppText>
        <Icon name="down" color="secondary" />
      </Touchable>
    </Field>
  )
}
