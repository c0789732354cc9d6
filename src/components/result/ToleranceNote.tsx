import type { ReactNode } from 'react'
import { useWords } from '@/lib/i18n/words'
import Emphasis from '../ui/Emphasis'

interface Props {
  /** Whether some drives outlive the loss of the array, as in a JBOD of two or more. */
  partlySurvives: boolean
  min: number
  max: number
}

export default function ToleranceNote({ partlySurvives, min, max }: Props): ReactNode {
  const { t } = useWords()
  if (max === 0) return <Emphasis text={t(partlySurvives ? 'tolerance.JBOD' : 'tolerance.RAID0')} />
  if (min === max) return <Emphasis text={t('tolerance.any', { count: min })} />
  return <Emphasis text={t('tolerance.depends', { min, max })} />
}
