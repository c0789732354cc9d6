import type { ReactNode } from 'react'
import AppText from './AppText'
import Touchable from './Touchable'

const KINDS = {
  filled: { box: 'border-accent bg-accent', color: 'on-accent' },
  outlined: { box: 'border-border bg-field', color: 'accent' },
} as const

interface Props {
  label: string
  onPress: () => void
  kind?: keyof typeof KINDS
  disabled?: boolean
  testID: string
}

export default function Button({ label, kind = 'filled', ...pressable }: Props): ReactNode {
  const { box, color } = KINDS[kind]
  return (
    <Touchable
      {...pressable}
      className={`min-h-[46px] max-w-full justify-center rounded-field border px-3 py-1.5 ${box}`}
    >
      <AppText kind="button" color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  )
}
