import type { ReactNode } from 'react'
import { useClassicStore } from '@/stores/classicStore'
import InfoPane from '../learn/InfoPane'

interface Props {
  onBack: () => void
}

/** Follows the level, which a button among the results can change while this is open. */
export default function ClassicInfoPane({ onBack }: Props): ReactNode {
  const level = useClassicStore((config) => config.level)
  return <InfoPane topic={level} onBack={onBack} />
}
