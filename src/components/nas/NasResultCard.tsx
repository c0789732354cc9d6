import type { ReactNode } from 'react'
import { SYSTEM_RULES } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { selectNasResult, useNasStore } from '@/stores/nasStore'
import FigureRow from '../figures/FigureRow'
import FigureText from '../figures/FigureText'
import ResultCard from '../figures/ResultCard'
import BaselineChange from './BaselineChange'

export default function NasResultCard(): ReactNode {
  const { t, tb } = useWords()
  const system = useNasStore((config) => config.system)
  const result = useNasStore(selectNasResult)

  return (
    <ResultCard result={result} topic={system} raidz={SYSTEM_RULES[system].raidz} tab="nas">
      <FigureRow label={t('result.unused')}>
        <FigureText className="type-value" testID="nas-unused">
          {result.valid && tb(result.unusedTB)}
        </FigureText>
      </FigureRow>
      <BaselineChange result={result} />
    </ResultCard>
  )
}
