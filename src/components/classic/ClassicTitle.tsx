import type { ReactNode } from 'react'
import type { Topic } from '@/lib/topics/names'
import { useClassicStore } from '@/stores/classicStore'
import TabTitle from '../ui/panes/TabTitle'

interface Props {
  onInfo: (topic: Topic) => void
}

export default function ClassicTitle({ onInfo }: Props): ReactNode {
  const level = useClassicStore((config) => config.level)
  return <TabTitle tab="classic" topic={level} onInfo={onInfo} />
}
