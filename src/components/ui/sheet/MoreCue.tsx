import type { ReactNode } from 'react'
import { View } from 'react-native'
import Icon from '../Icon'

const SIDES = { above: '-top-2 rotate-180', below: '-bottom-2' }

interface Props {
  side: keyof typeof SIDES
}

/** Shows that a list goes on, since it may happen to end between two rows. */
export default function MoreCue({ side }: Props): ReactNode {
  return (
    <View
      testID={`more-${side}`}
      className={`pointer-events-none absolute self-center rounded-full bg-accent px-2.5 ${SIDES[side]}`}
    >
      <Icon name="down" color="on-accent" size={18} />
    </View>
  )
}
