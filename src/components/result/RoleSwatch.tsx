import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { Role } from '@/engine'
import { usePalette } from '@/lib/theme/usePalette'
import AppText from '../ui/AppText'
import RoleFill, { roleFrame } from './RoleFill'

interface Props {
  role: Role
  name: string
}

export default function RoleSwatch({ role, name }: Props): ReactNode {
  const palette = usePalette()
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View className="h-3 w-5 overflow-hidden rounded-sm border" style={roleFrame(palette, role)}>
        <RoleFill role={role} />
      </View>
      <AppText kind="caption" shrinks>
        {name}
      </AppText>
    </View>
  )
}
