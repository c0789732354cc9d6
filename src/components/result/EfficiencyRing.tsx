import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import { useWords } from '@/lib/i18n/words'
import { usePalette } from '@/lib/theme/usePalette'
import Live from '../Live'
import AppText from '../ui/AppText'
import Spoken from '../ui/Spoken'
import Figure, { type ResultSource } from './Figure'

const DIAMETER = 76
const STROKE = 7
const CENTRE = DIAMETER / 2
const CIRCLE = { cx: CENTRE, cy: CENTRE, r: CENTRE - STROKE / 2, strokeWidth: STROKE, fill: 'none' }
const LENGTH = 2 * Math.PI * CIRCLE.r
const ARC_FROM_THE_TOP = { transform: [{ rotate: '-90deg' }] }

interface Props {
  from: ResultSource
  testID: string
}

export default function EfficiencyRing({ from, testID }: Props): ReactNode {
  const { t, percent } = useWords()
  const palette = usePalette()
  const size = DIAMETER * Math.max(useWindowDimensions().fontScale, 1)

  return (
    <Spoken className="items-center gap-0.5">
      <AppText kind="caption">{t('result.efficiency')}</AppText>
      <View
        className="items-center justify-center px-2.5 web:aspect-square"
        style={{ minWidth: size, minHeight: size }}
      >
        <View aria-hidden style={[StyleSheet.absoluteFill, ARC_FROM_THE_TOP]}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${DIAMETER} ${DIAMETER}`}>
            <Circle {...CIRCLE} stroke={palette.border} />
            <Live from={from}>
              {({ result }) =>
                result.valid && (
                  <Circle
                    {...CIRCLE}
                    stroke={palette.data}
                    strokeLinecap="round"
                    strokeDasharray={[result.efficiency * LENGTH, LENGTH]}
                  />
                )
              }
            </Live>
          </Svg>
        </View>
        <Figure from={from} testID={testID}>
          {({ efficiency }) => percent(efficiency)}
        </Figure>
      </View>
    </Spoken>
  )
}
