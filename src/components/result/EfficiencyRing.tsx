import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import { useWords } from '@/lib/i18n/words'
import { usePalette } from '@/lib/theme/usePalette'
import AppText from '../ui/AppText'
import Spoken from '../ui/Spoken'
import Figure from './Figure'
import { RING_DIAMETER as DIAMETER } from './headlineLayout'

const STROKE = 7
const CENTRE = DIAMETER / 2
const CIRCLE = { cx: CENTRE, cy: CENTRE, r: CENTRE - STROKE / 2, strokeWidth: STROKE, fill: 'none' }
const LENGTH = 2 * Math.PI * CIRCLE.r
const RING = { position: 'absolute', top: 0, left: 0 } as const
const FROM_THE_TOP = `rotate(-90 ${CENTRE} ${CENTRE})`

interface Props {
  /** 0 while the setup is invalid. */
  efficiency: number
  size: number
  testID: string
}

export default function EfficiencyRing({ efficiency, size, testID }: Props): ReactNode {
  const { t, percent } = useWords()
  const palette = usePalette()

  return (
    <Spoken style={{ maxWidth: '100%', alignItems: 'center', gap: 2 }}>
      <AppText kind="caption">{t('result.efficiency')}</AppText>
      <View
        className="items-center justify-center web:aspect-square web:min-w-min"
        style={{ width: size, minHeight: size }}
      >
        <Svg
          aria-hidden
          style={RING}
          width="100%"
          height="100%"
          viewBox={`0 0 ${DIAMETER} ${DIAMETER}`}
        >
          <Circle {...CIRCLE} stroke={palette.border} />
          <Circle
            {...CIRCLE}
            stroke={efficiency > 0 ? palette.data : 'none'}
            strokeLinecap="round"
            transform={FROM_THE_TOP}
            strokeDasharray={[efficiency * LENGTH, LENGTH]}
          />
        </Svg>
        <Figure kind="value" style={{ paddingHorizontal: 10 }} testID={testID}>
          {efficiency > 0 && percent(efficiency)}
        </Figure>
      </View>
    </Spoken>
  )
}
