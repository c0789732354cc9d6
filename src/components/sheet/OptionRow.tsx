import type { ReactNode } from 'react'
import { Pressable, Text, View } from 'react-native'
import Icon from '../Icon'

interface Props {
  name: string
  detail?: string
  figure?: string
  chosen: boolean
  onPress: () => void
  testID: string
}

export default function OptionRow(props: Props): ReactNode {
  const { name, detail, figure, chosen, onPress, testID } = props
  const strong = chosen ? 'type-value text-accent' : 'type-value'
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      testID={testID}
      className="min-h-[46px] flex-row items-center gap-2 border-t border-border py-1 active:opacity-60"
    >
      <View className="flex-1">
        <Text className={strong}>{name}</Text>
        {detail && <Text className="type-caption">{detail}</Text>}
      </View>
      {chosen && <Icon name="tick" color="accent" />}
      {figure && <Text className={`${strong} max-w-[50%] text-right`}>{figure}</Text>}
    </Pressable>
  )
}
