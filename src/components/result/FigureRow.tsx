import type { ReactNode } from 'react'
import type { ViewStyle } from 'react-native'
import AppText from '../ui/AppText'
import Spoken from '../ui/Spoken'

const ROW: ViewStyle = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  justifyContent: 'space-between',
  columnGap: 6,
}

interface Props {
  label: string
  small?: boolean
  children: ReactNode
}

export default function FigureRow({ label, small, children }: Props): ReactNode {
  return (
    <Spoken style={ROW}>
      <AppText kind={small ? 'caption' : 'note'}>{label}</AppText>
      {children}
    </Spoken>
  )
}
