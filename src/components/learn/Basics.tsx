import type { ReactNode } from 'react'
import { useWords } from '@/lib/i18n/words'
import AppText from '../ui/AppText'
import Card from '../ui/Card'
import Emphasis from '../ui/Emphasis'

const POINTS = ['backup', 'stripe', 'mirror', 'parity', 'rebuild', 'spare', 'tib'] as const

export default function Basics(): ReactNode {
  const { t } = useWords()
  return (
    <Card title={t('basics.title')} testID="basics">
      {POINTS.map((point) => (
        <AppText key={point} kind="note">
          <Emphasis kind="strong" text={t(`basics.${point}`)} />
        </AppText>
      ))}
    </Card>
  )
}
