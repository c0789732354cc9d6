import type { ReactNode } from 'react'
import { Text } from 'react-native'
import { useWords } from '@/lib/i18n/words'
import { selectClassicResult, useClassicStore } from '@/stores/classicStore'
import { useFailureReport } from './useFailureReport'

export default function ArrayOutlook(): ReactNode {
  const { t } = useWords()
  const report = useFailureReport()
  const hasParity = useClassicStore((config) =>
    selectClassicResult(config).segments.some(([{ role }]) => role === 'parity'),
  )
  if (!report && !hasParity) return null

  return (
    <Text testID="array-outlook" className="type-caption">
      {report ? report.outlook : t('strip.spreadParity')}
    </Text>
  )
}
