import type { ReactNode } from 'react'
import type { Topic } from '@/lib/names'
import { useClassicStore } from '@/stores/classicStore'
import TabTitle from '../layout/TabTitle'

interface Props {
  onInfo: (topic: Topic) => void
}

export default function ClassicTitle({ onInfo }: Props): ReactNode {
  const level = useClassicStore((config) => config.level)
  return <TabTitle tab="classic" topic={level} onInfo={onInfo} />
}
