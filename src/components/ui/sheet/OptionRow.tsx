import type { ReactNode } from 'react'
import { View } from 'react-native'
import { choiceState } from '@/lib/a11y/states'
import { NO_FIGURE } from '@/lib/i18n/words'
import AppText from '../AppText'
import Icon from '../Icon'
import Touchable from '../Touchable'
import type { OptionProps } from './option'

interface Props extends OptionProps {
  /** A card of its own, where the usual row is one line of a list. */
  framed?: boolean
}

export default function OptionRow(props: Props): ReactNode {
  const { name, detail, figure, chosen, framed, onPress, onLayout, testID } = props
  const color = chosen ? 'text-accent' : figure === null ? 'text-muted' : ''
  return (
    <Touchable
      {...choiceState(chosen)}
      onPress={onPress}
      onLayout={onLayout}
      testID={testID}
      className={`min-h-[46px] flex-row flex-wrap content-center items-center justify-end gap-x-2 border-border ${framed ? 'grow rounded-card border bg-card px-3.5 py-2.5' : 'border-t py-1'}`}
    >
      <View className="min-w-[55%] flex-1">
        <AppText kind="value" className={color}>
          {name}
        </AppText>
        {detail && <AppText kind="caption">{detail}</AppText>}
      </View>
      {chosen && <Icon name="tick" color="accent" />}
      {figure !== undefined && (
        <AppText aria-hidden={figure === null} kind="value" className={`max-w-full ${color}`}>
          {figure ?? NO_FIGURE}
        </AppText>
      )}
    </Touchable>
  )
}
