import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { Difference } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import FigureRow from '../result/FigureRow'
import Badge from '../ui/Badge'

interface Props {
  difference: Difference
}

export default function BaselineChange({ difference }: Props): ReactNode {
  const { t, signed, signedTB } = useWords()
  const { usableTB, realTB, unusedTB, failures } = difference

  return (
    <FigureRow label={t('baseline.change')}>
      <View className="max-w-full flex-row flex-wrap items-start gap-1">
        <Badge
          text={t('baseline.usable', { change: signedTB(usableTB) })}
          tone={realTB === usableTB ? toneOf(usableTB) : 'neutral'}
          testID="nas-change"
        />
        {realTB !== usableTB && (
          <Badge text={t('realLimit.figure', { size: signedTB(realTB) })} tone="caution" />
        )}
        {unusedTB !== 0 && (
          <Badge text={t('baseline.unused', { change: signedTB(unusedTB) })} tone="neutral" />
        )}
        {failures !== 0 && (
          <Badge
            text={t('baseline.failures', { change: signed(failures), count: Math.abs(failures) })}
            tone={toneOf(failures)}
          />
        )}
      </View>
    </FigureRow>
  )
}

function toneOf(gain: number): 'good' | 'bad' | 'neutral' {
  return gain > 0 ? 'good' : gain < 0 ? 'bad' : 'neutral'
}
