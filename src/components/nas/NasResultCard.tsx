import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { differenceFrom, drivesIn, realLimitOf, SYSTEM_RULES } from '@/engine'
import { realLimitNote } from '@/lib/i18n/phrases'
import { useWords } from '@/lib/i18n/words'
import { useBaselineStore } from '@/stores/baselineStore'
import { calculatedNas } from '@/stores/nasStore'
import Figure from '../result/Figure'
import FigureRow from '../result/FigureRow'
import ResultCard from '../result/ResultCard'
import AppText from '../ui/AppText'
import NeverShorter from '../ui/NeverShorter'
import BaselineChange from './BaselineChange'

export default function NasResultCard(): ReactNode {
  const words = useWords()
  const { t, tb } = words
  const { config, result } = useStore(calculatedNas)
  const baseline = useBaselineStore()
  const limit = realLimitOf(config)
  const difference = baseline && differenceFrom(baseline.config, config)

  return (
    <NeverShorter until={JSON.stringify([config.system, drivesIn(config.bays), baseline?.savedAt])}>
      <ResultCard result={result} tab="nas" raidz={SYSTEM_RULES[config.system].raidz}>
        <FigureRow label={t('result.unused')}>
          <Figure kind="value" testID="nas-unused">
            {result.valid && tb(result.unusedTB)}
          </Figure>
        </FigureRow>
        {difference && <BaselineChange difference={difference} />}
        {limit && (
          <AppText testID="nas-limit" kind="strong" color="caution" className="pt-1">
            {realLimitNote(words, limit)}
          </AppText>
        )}
      </ResultCard>
    </NeverShorter>
  )
}
