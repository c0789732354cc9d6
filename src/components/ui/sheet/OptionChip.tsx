import type { ReactNode } from 'react'
import { choiceState } from '@/lib/a11y/states'
import { NO_FIGURE } from '@/lib/i18n/words'
import AppText from '../AppText'
import Touchable from '../Touchable'
import type { OptionProps } from './option'

/** Least widths, so that large text takes fewer columns. */
const WIDTHS = { 4: 'min-w-[23.7%]', 5: 'min-w-[18.7%]', 6: 'min-w-[15.4%]' }

export type Columns = keyof typeof WIDTHS

interface Props extends OptionProps {
  columns: Columns
}

export default function OptionChip(props: Props): ReactNode {
  const { name, figure, spoken, chosen, columns, onPress, onLayout, testID } = props
  const box = chosen
    ? 'border-accent bg-accent'
    : `border-border ${figure === null ? 'bg-card' : 'bg-field'}`
  const color = chosen ? 'on-accent' : figure === null ? 'muted' : undefined
  return (
    <Touchable
      {...choiceState(chosen)}
      aria-label={spoken}
      onPress={onPress}
      onLayout={onLayout}
      testID={testID}
      className={`m-[0.6%] min-h-[46px] items-center justify-center rounded-field border ${WIDTHS[columns]} ${box}`}
    >
      <AppText kind="button" color={color}>
        {name}
      </AppText>
      {figure !== undefined && (
        <AppText kind="tiny" color={color}>
          {figure ?? NO_FIGURE}
        </AppText>
      )}
    </Touchable>
  )
}
