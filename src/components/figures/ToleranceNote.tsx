import type { ReactNode } from 'react'
import { useWords } from '@/lib/i18n/words'
import type { Topic } from '@/lib/names'
import Emphasis from '../Emphasis'

interface Props {
  topic: Topic
  min: number
  max: number
}

export default function ToleranceNote({ topic, min, max }: Props): ReactNode {
  const { t } = useWords()
  if (topic === 'RAID0' || topic === 'JBOD') return <Emphasis text={t(`tolerance.${topic}`)} />
  if (min === max) return <Emphasis text={t('tolerance.any', { count: min })} />
  return <Emphasis text={t('tolerance.depends', { min, max })} />
}
