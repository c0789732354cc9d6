import type { ReactNode } from 'react'
import { LEVEL_RULES } from '@/engine'
import { selectClassicResult, useClassicStore } from '@/stores/classicStore'
import RatingsCard from '../figures/RatingsCard'
import ResultCard from '../figures/ResultCard'
import WideRaidzNotice from '../WideRaidzNotice'
import ClassicErrorNotice from './ClassicErrorNotice'
import DriveStrip from './DriveStrip'
import RebuildNotice from './RebuildNotice'

export default function ClassicResults(): ReactNode {
  const config = useClassicStore()
  const result = useClassicStore(selectClassicResult)
  const { level } = config

  return (
    <>
      <ResultCard result={result} topic={level} raidz={LEVEL_RULES[level].raidz} tab="classic" />
      {result.error && <ClassicErrorNotice config={config} error={result.error} />}
      <DriveStrip config={config} segments={result.segments} />
      {result.valid && <RatingsCard level={level} />}
      {result.warnings.map((warning) =>
        warning.code === 'REBUILD_RISK' ? (
          <RebuildNotice key={warning.code} warning={warning} />
        ) : (
          <WideRaidzNotice key={warning.code} width={warning.width} />
        ),
      )}
    </>
  )
}
