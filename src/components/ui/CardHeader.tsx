import type { ReactNode } from 'react'
import { View } from 'react-native'
import AppText from './AppText'

interface Props {
  title: string
  /** A text button. The header is as tall without it. */
  children: ReactNode
}

export default function CardHeader({ title, children }: Props): ReactNode {
  return (
    <View className="-my-3 flex-row flex-wrap items-center justify-between gap-x-3">
      <AppText role="heading" kind="section" className="my-[12.5px]">
        {title}
      </AppText>
      {children}
    </View>
  )
}
