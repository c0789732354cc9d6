import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { useWords } from '@/lib/i18n/words'
import { usePanes } from '@/lib/layout/usePanes'
import AppText from '../ui/AppText'
import Spoken from '../ui/Spoken'
import EfficiencyRing from './EfficiencyRing'
import Figure, { type ResultSource } from './Figure'

const ROOMY_WIDTH = 340

interface Props {
  from: ResultSource
  tab: 'classic' | 'nas'
}

export default function Headline({ from, tab }: Props): ReactNode {
  const { t, number, tb, tib } = useWords()
  // A long figure steps down a size, so that all three stay on one line.
  const mostDigits = usePanes().resultsWidth >= ROOMY_WIDTH ? 3 : 2
  const long = useStore(from, ({ result }) => String(result.usableTB).length > mostDigits)
  const unit = <AppText kind="figure">{` ${t('unit.tb')}`}</AppText>

  return (
    <View className="flex-row flex-wrap justify-between gap-2">
      <View className="max-w-full grow justify-between">
        <View className="flex-row flex-wrap items-start gap-x-3">
          <Spoken className="max-w-full grow">
            <AppText kind="caption">{t('result.usable')}</AppText>
            <Figure
              from={from}
              className={long ? 'type-hero py-[7px] text-[28px]' : 'type-hero'}
              testID={`${tab}-usable`}
            >
              {({ usableTB }) => (
                <>
                  {number(usableTB)}
                  {unit}
                </>
              )}
            </Figure>
          </Spoken>
          <Spoken className="max-w-full grow">
            <AppText kind="caption">{t('result.raw')}</AppText>
            <Figure
              from={from}
              className={long ? 'type-section pt-[18px]' : 'type-figure pt-[19px]'}
              testID={`${tab}-raw`}
            >
              {({ rawTB }) => tb(rawTB)}
            </Figure>
          </Spoken>
        </View>
        <Figure from={from} className="type-note" testID={`${tab}-tib`}>
          {({ reportedTiB }) => t('result.reported', { size: tib(reportedTiB) })}
        </Figure>
      </View>
      <EfficiencyRing from={from} testID={`${tab}-efficiency`} />
    </View>
  )
}
