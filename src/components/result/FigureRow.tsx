import type { ReactNode } from 'react'
import AppText from '../ui/AppText'
import Spoken from '../ui/Spoken'

interface Props {
  label: string
  children: ReactNode
}

export default function FigureRow({ label, children }: Props): ReactNode {
  return (
    <Spoken className="flex-row flex-wrap items-center justify-between gap-x-3">
      <AppText kind="note" className="max-w-full">
        {label}
      </AppText>
      {children}
    </Spoken>
  )
}
