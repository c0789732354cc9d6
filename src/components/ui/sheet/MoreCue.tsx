import type { ReactNode } from 'react'
import { View } from 'react-native'
import Icon from '../Icon'
import Touchable from '../Touchable'

// Beyond the list's edge, so that a tap just after the cue has gone picks no row.
const SIDES = { above: '-top-[19px]', below: '-bottom-[19px]' }

interface Props {
  side: keyof typeof SIDES
  onPress: () => void
}

/** Shows that a list goes on, and scrolls it. A screen reader has its own way to scroll. */
export default function MoreCue({ side, onPress }: Props): ReactNode {
  return (
    <Touchable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      repeatable
      onPress={onPress}
      testID={`more-${side}`}
      className={`absolute size-touch items-center justify-center self-center ${SIDES[side]}`}
    >
      <View className="rounded-full bg-accent px-2.5">
        <Icon name={side === 'above' ? 'up' : 'down'} color="on-accent" size={18} />
      </View>
    </Touchable>
  )
}
