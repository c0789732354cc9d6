import type { ReactNode } from 'react'
import { Text, View } from 'react-native'
import type { Result } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { usePanes } from '@/lib/usePanes'
import EfficiencyRing from './EfficiencyRing'
import FigureText from './FigureText'

const ROOMY_WIDTH = 340

interface Props {
  result: Result
  tab: 'classic' | 'nas'
}

export default function Headline({ result, tab }: Props): ReactNode {
  const { t, number, tb, tib } = useWords()
  const { valid, usableTB, rawTB, efficiency, reportedTiB } = result
  const usable = number(usableTB)
  // A long figure steps down a size, so that all three stay on one line.
  const long = usable.length > (usePanes().resultsWidth >= ROOMY_WIDTH ? 4 : 2)

  return (
    <View className="flex-row flex-wrap justify-between gap-2">
      <View className="max-w-full grow justify-between">
        <View className="flex-row flex-wrap gap-x-4">
          <View accessible className="max-w-full grow">
            <Text className="type-caption">{t('result.usable')}</Text>
            <View className="min-h-[50px] justify-center">
              <FigureText
                className={long ? 'type-hero text-[28px]' : 'type-hero'}
                testID={`${tab}-usable`}
              >
                {valid && (
                  <>
                    {usable}
                    <Text className="type-figure"> {t('unit.tb')}</Text>
                  </>
                )}
              </FigureText>
            </View>
          </View>
          <View accessible className="max-w-full grow">
            <Text className="type-caption">{t('result.raw')}</Text>
            <View className="min-h-[50px] justify-center">
              <FigureText className={long ? 'type-section' : 'type-figure'} testID={`${tab}-raw`}>
                {valid && tb(rawTB)}
              </FigureText>
            </View>
          </View>
        </View>
        <FigureText className="type-note" testID={`${tab}-tib`}>
          {valid && t('result.reported', { size: tib(reportedTiB) })}
        </FigureText>
      </View>
      <EfficiencyRing share={valid ? efficiency : null} testID={`${tab}-efficiency`} />
    </View>
  )
}
