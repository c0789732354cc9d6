import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { SYSTEM_RULES } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { nasSetup } from '@/stores/nasStore'
import Figure from '../result/Figure'
import FigureRow from '../result/FigureRow'
import ResultCard from '../result/ResultCard'
import BaselineChange from './BaselineChange'

export default function NasResultCard(): ReactNode {
  const { t, tb } = useWords()
  const system = useStore(nasSetup, ({ config }) => config.system)

  return (
    <ResultCard from={nasSetup} topic={system} raidz={SYSTEM_RULES[system].raidz} tab="nas">
      <FigureRow label={t('result.unused')}>
        <Figure from={nasSetup} testID="nas-unused">
          {({ unusedTB }) => tb(unusedTB)}
        </Figure>
      </FigureRow>
      <BaselineChange />
    </ResultCard>
  )
}
