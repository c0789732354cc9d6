import type { ReactNode } from 'react'
import type { ViewStyle } from 'react-native'
import { choiceState } from '@/lib/a11y/states'
import { NO_FIGURE } from '@/lib/i18n/words'
import { usePalette } from '@/lib/theme/usePalette'
import AppText from '../AppText'
import Touchable from '../Touchable'
import type { OptionProps } from './option'

interface Props extends OptionProps {
  cell: ViewStyle
}

export default function OptionChip(props: Props): ReactNode {
  const { name, figure, spoken, chosen, cell, onPress, onLayout, testID } = props
  const { accent, border, card, field } = usePalette()
  const color = chosen ? 'on-accent' : figure === null ? 'muted' : undefined
  const backgroundColor = chosen ? accent : figure === null ? card : field
  return (
    <Touchable
      {...choiceState(chosen)}
      aria-label={spoken}
      onPress={onPress}
      onLayout={onLayout}
      testID={testID}
      style={{ ...cell, backgroundColor, borderColor: chosen ? accent : border }}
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
