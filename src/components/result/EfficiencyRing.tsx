import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import { clamp } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { usePalette } from '@/lib/theme/usePalette'
import AppText from '../ui/AppText'
import Spoken from '../ui/Spoken'
import Figure from './Figure'

const DIAMETER = 76
const STROKE = 7
const CENTRE = DIAMETER / 2
const CIRCLE = { cx: CENTRE, cy: CENTRE, r: CENTRE - STROKE / 2, strokeWidth: STROKE, fill: 'none' }
const LENGTH = 2 * Math.PI * CIRCLE.r
const RING = { position: 'absolute', top: 0, left: 0 } as const
const FROM_THE_TOP = `rotate(-90 ${CENTRE} ${CENTRE})`

/** It grows with the text, until it would be wider than a card on a small phone. */
const SCALES = { min: 1, max: 3.2 }

interface Props {
  /** 0 while the setup is invalid. */
  efficiency: number
  testID: string
}

export default function EfficiencyRing({ efficiency, testID }: Props): ReactNode {
  const { t, percent } = useWords()
  const palette = usePalette()
  const size = DIAMETER * clamp(useWindowDimensions().fontScale, SCALES)

  return (
    <Spoken className="max-w-full items-center gap-0.5">
      <AppText kind="caption">{t('result.efficiency')}</AppText>
      <View
        className="items-center justify-center web:aspect-square"
        style={{ minWidth: size, minHeight: size }}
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
        <Figure className="px-2.5" testID={testID}>
          {efficiency > 0 && percent(efficiency)}
        </Figure>
      </View>
    </Spoken>
  )
}
