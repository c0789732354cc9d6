import { memo, type ReactNode } from 'react'
import { View } from 'react-native'
import { shallow } from 'zustand/shallow'
import { ROLES, type Role, type Segment } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import RoleSwatch from './RoleSwatch'

interface Props {
  segments: Segment[][]
  /** In place of a role's usual name. */
  names?: Partial<Record<Role, string>>
}

function rolesIn(segments: Segment[][]): Role[] {
  return ROLES.filter((role) => segments.some((drive) => drive.some((part) => part.role === role)))
}

/** Names the roles that are drawn. */
function RoleKey({ segments, names }: Props): ReactNode {
  const { t } = useWords()
  return (
    <View testID="role-key" className="max-w-full flex-row flex-wrap items-start gap-x-3 gap-y-1">
      {rolesIn(segments).map((role) => (
        <RoleSwatch key={role} role={role} name={names?.[role] ?? t(`role.${role}`)} />
      ))}
    </View>
  )
}

export default memo(
  RoleKey,
  (a, b) => shallow(a.names, b.names) && shallow(rolesIn(a.segments), rolesIn(b.segments)),
)
