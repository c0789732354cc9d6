import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { keepsOtherDrives, LEVEL_RULES } from '@/engine'
import { classicSetup } from '@/stores/classicStore'
import RatingsCard from '../result/RatingsCard'
import ResultCard from '../result/ResultCard'
import WideRaidzNotice from '../result/WideRaidzNotice'
import ClassicErrorNotice from './ClassicErrorNotice'
import DriveStrip from './strip/DriveStrip'
import RebuildNotice from './RebuildNotice'

export default function ClassicResults(): ReactNode {
  const { config, result, geometry } = useStore(classicSetup)

  return (
    <>
      <ResultCard
        result={result}
        tab="classic"
        raidz={LEVEL_RULES[config.level].raidz}
        keepsOtherDrives={keepsOtherDrives(config, 1)}
      />
      {result.error && <ClassicErrorNotice config={config} error={result.error} />}
      {geometry && (
        <>
          <DriveStrip config={config} geometry={geometry} segments={result.segments} />
          <RatingsCard level={config.level} />
        </>
      )}
      {result.warnings.map((warning) =>
        warning.code === 'REBUILD_RISK' ? (
          <RebuildNotice key={warning.code} risk={warning} groupCount={geometry?.groups ?? 1} />
        ) : (
          <WideRaidzNotice key={warning.code} width={warning.width} />
        ),
      )}
    </>
  )
}
