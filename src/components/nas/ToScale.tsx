import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { largestDriveTB } from '@/stores/nasStore'

interface Props {
  sizeTB: number
  children: ReactNode
}

/** As wide as its drive beside the largest. A new largest drive redraws this view alone. */
export default function ToScale({ sizeTB, children }: Props): ReactNode {
  const share = sizeTB / useStore(largestDriveTB)
  return (
    <View className="flex-row" style={{ width: `${share * 100}%` }}>
      {children}
    </View>
  )
}
