import type { ReactNode } from 'react'
import { useWords } from '@/lib/i18n/words'
import Card from '../ui/Card'
import Emphasis from '../ui/Emphasis'

const POINTS = ['backup', 'stripe', 'mirror', 'parity', 'rebuild', 'spare', 'tib'] as const

export default function Basics(): ReactNode {
  const { t } = useWords()
  return (
    <Card title={t('basics.title')} testID="basics">
      {POINTS.map((point) => (
        <Emphasis key={point} kind="note" strongKind="strong" text={t(`basics.${point}`)} />
      ))}
    </Card>
  )
}
