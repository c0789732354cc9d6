import type { ReactNode } from 'react'
import AppText from '../ui/AppText'
import Spoken from '../ui/Spoken'

interface Props {
  label: string
  small?: boolean
  children: ReactNode
}

export default function FigureRow({ label, small, children }: Props): ReactNode {
  return (
    <Spoken
      className={`flex-row flex-wrap items-center justify-between ${small ? 'gap-x-1.5' : 'gap-x-3'}`}
    >
      <AppText kind={small ? 'caption' : 'note'}>{label}</AppText>
      {children}
    </Spoken>
  )
}
