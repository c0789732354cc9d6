import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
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
const ARC_FROM_THE_TOP = { transform: [{ rotate: '-90deg' }] }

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
        className="items-center justify-center px-2.5 web:aspect-square"
        style={{ minWidth: size, minHeight: size }}
      >
        <View aria-hidden style={[StyleSheet.absoluteFill, ARC_FROM_THE_TOP]}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${DIAMETER} ${DIAMETER}`}>
            <Circle {...CIRCLE} stroke={palette.border} />
            <Circle
              {...CIRCLE}
              stroke={efficiency > 0 ? palette.data : 'none'}
              strokeLinecap="round"
              strokeDasharray={[efficiency * LENGTH, LENGTH]}
            />
          </Svg>
        </View>
        <Figure testID={testID}>{efficiency > 0 && percent(efficiency)}</Figure>
      </View>
    </Spoken>
  )
}
