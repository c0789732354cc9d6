import type { ReactNode } from 'react'
import { View } from 'react-native'
import AppText from '../AppText'

interface Props {
  label: string
  fullRow?: boolean
  children: ReactNode
}

/** Half a row of a FieldGrid, or more when large text needs it. The control speaks the label. */
export default function Field({ label, fullRow, children }: Props): ReactNode {
  return (
    <View className={`max-w-full grow gap-1 px-1 pb-1.5 ${fullRow ? 'min-w-full' : 'min-w-[50%]'}`}>
      <AppText aria-hidden kind="caption">
        {label}
      </AppText>
      {children}
    </View>
  )
}
