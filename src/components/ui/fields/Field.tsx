import type { ReactNode } from 'react'
import { View } from 'react-native'
import AppText from '../AppText'

export interface FieldProps {
  label: string
  /** The least share of a FieldGrid's row, in percent. Large text takes more. */
  share?: number
}

interface Props extends FieldProps {
  children: ReactNode
}

/** The control speaks the label. */
export default function Field({ label, share = 50, children }: Props): ReactNode {
  return (
    <View className="max-w-full grow gap-1 px-1 pb-1.5" style={{ minWidth: `${share}%` }}>
      <AppText aria-hidden kind="caption">
        {label}
      </AppText>
      {children}
    </View>
  )
}
