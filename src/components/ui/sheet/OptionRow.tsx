import type { ReactNode } from 'react'
import { View } from 'react-native'
import { NO_FIGURE } from '@/lib/i18n/words'
import AppText from '../AppText'
import Icon from '../Icon'
import Touchable from '../Touchable'

interface Props {
  name: string
  detail?: string
  /** Null marks an option that has no figure because it cannot run; `detail` says why. */
  figure?: string | null
  chosen: boolean
  /** A card of its own, where the usual row is one line of a list. */
  framed?: boolean
  onPress: () => void
  testID: string
}

export default function OptionRow(props: Props): ReactNode {
  const { name, detail, figure, chosen, framed, onPress, testID } = props
  const strong = chosen ? 'text-accent' : figure === null ? 'text-muted' : ''
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      testID={testID}
      className={`min-h-[46px] flex-row flex-wrap content-center items-center justify-end gap-x-2 border-border ${framed ? 'grow rounded-card border bg-card px-3.5 py-2.5' : 'border-t py-1'}`}
    >
      <View className="min-w-[55%] flex-1">
        <AppText kind="value" className={strong}>
          {name}
        </AppText>
        {detail && <AppText kind="caption">{detail}</AppText>}
      </View>
      {chosen && <Icon name="tick" color="accent" />}
      {figure !== undefined && (
        <AppText aria-hidden={figure === null} kind="value" className={`${strong} max-w-full`}>
          {figure ?? NO_FIGURE}
        </AppText>
      )}
    </Touchable>
  )
}
