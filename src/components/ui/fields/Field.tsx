import type { ReactNode } from 'react'
import { View } from 'react-native'
import AppText from '../AppText'

const FIELD = {
  maxWidth: '100%',
  flexGrow: 1,
  gap: 4,
  paddingHorizontal: 4,
  paddingBottom: 6,
} as const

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
    <View cssInterop={false} style={{ ...FIELD, minWidth: `${share}%` }}>
      <AppText aria-hidden kind="caption">
        {label}
      </AppText>
      {children}
    </View>
  )
}
