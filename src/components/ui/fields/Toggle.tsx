import type { ReactNode } from 'react'
import { View } from 'react-native'
import AppText from '../AppText'
import Touchable from '../Touchable'

interface Props {
  label: string
  on: boolean
  onChange: (on: boolean) => void
  testID: string
}

/** A switch whose label takes the tap too, so that the two are one target and one spoken item. */
export default function Toggle({ label, on, onChange, testID }: Props): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      testID={testID}
      className="min-h-[46px] max-w-full flex-row items-center gap-1.5 pl-1"
    >
      <View
        className={`w-10 rounded-full p-[3px] ${on ? 'items-end bg-accent' : 'items-start bg-muted'}`}
      >
        <View className="size-[18px] rounded-full bg-page" />
      </View>
      <AppText kind="caption" color="ink" shrinks>
        {label}
      </AppText>
    </Touchable>
  )
}
