import type { ReactNode } from 'react'
import { choiceState } from '@/lib/a11y/states'
import AppText from '../AppText'
import Touchable from '../Touchable'
import type { OptionProps } from './option'

/** Least widths, so that large text takes fewer columns. */
const WIDTHS = { 4: 'min-w-[23.7%]', 6: 'min-w-[15.4%]' }

export type Columns = keyof typeof WIDTHS

interface Props extends OptionProps {
  columns: Columns
}

export default function OptionChip(props: Props): ReactNode {
  const { name, chosen, columns, onPress, onLayout, testID } = props
  return (
    <Touchable
      {...choiceState(chosen)}
      onPress={onPress}
      onLayout={onLayout}
      testID={testID}
      className={`m-[0.6%] min-h-[46px] items-center justify-center rounded-field border ${WIDTHS[columns]} ${chosen ? 'border-accent bg-accent' : 'border-border bg-field'}`}
    >
      <AppText kind="value" className={chosen ? 'text-on-accent' : ''}>
        {name}
      </AppText>
    </Touchable>
  )
}
