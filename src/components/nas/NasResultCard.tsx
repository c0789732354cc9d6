import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { calculateNas, differenceFrom, drivesIn, SYSTEM_RULES } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { useBaselineStore } from '@/stores/baselineStore'
import { nasSetup } from '@/stores/nasStore'
import Figure from '../result/Figure'
import FigureRow from '../result/FigureRow'
import ResultCard from '../result/ResultCard'
import NeverShorter from '../ui/NeverShorter'
import BaselineChange from './BaselineChange'

export default function NasResultCard(): ReactNode {
  const { t, tb } = useWords()
  const { config, result } = useStore(nasSetup)
  const baseline = useBaselineStore()
  const difference = baseline && differenceFrom(calculateNas(baseline.config), result)

  return (
    <NeverShorter until={JSON.stringify([config.system, drivesIn(config.bays), baseline?.savedAt])}>
      <ResultCard result={result} tab="nas" raidz={SYSTEM_RULES[config.system].raidz}>
        <FigureRow label={t('result.unused')}>
          <Figure testID="nas-unused">{result.valid && tb(result.unusedTB)}</Figure>
        </FigureRow>
        {difference && <BaselineChange difference={difference} />}
      </ResultCard>
    </NeverShorter>
  )
}
