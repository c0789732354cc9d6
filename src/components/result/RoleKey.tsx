import type { ReactNode } from 'react'
import { View } from 'react-native'
import { ROLES, type Role, type Segment } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import RoleSwatch from './RoleSwatch'

interface Props {
  segments: Segment[][]
  /** In place of a role's usual name. */
  names?: Partial<Record<Role, string>>
}

/** Names the roles that are drawn. */
export default function RoleKey({ segments, names }: Props): ReactNode {
  const { t } = useWords()
  const drawn = ROLES.filter((role) =>
    segments.some((drive) => drive.some((part) => part.role === role)),
  )
  return (
    <View testID="role-key" className="max-w-full flex-row flex-wrap items-start gap-x-3 gap-y-1">
      {drawn.map((role) => (
        <RoleSwatch key={role} role={role} name={names?.[role] ?? t(`role.${role}`)} />
      ))}
    </View>
  )
}
