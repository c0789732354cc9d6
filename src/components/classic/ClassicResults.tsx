import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { keepsOtherDrives, LEVEL_RULES } from '@/engine'
import { calculatedClassic } from '@/stores/classicStore'
import ResultCard from '../result/ResultCard'
import WideRaidzNotice from '../result/WideRaidzNotice'
import Stowable from '../ui/Stowable'
import ClassicErrorNotice from './ClassicErrorNotice'
import RebuildNotice from './RebuildNotice'
import RegroupButton from './RegroupButton'
import SpeedCard from './SpeedCard'
import DriveStrip from './strip/DriveStrip'

export default function ClassicResults(): ReactNode {
  const { config, result, drawn } = useStore(calculatedClassic)
  const { groups, width, tolerance } = drawn.geometry

  return (
    <>
      <ResultCard
        result={result}
        tab="classic"
        raidz={LEVEL_RULES[config.level].raidz}
        keepsOtherDrives={keepsOtherDrives(config, 1)}
      />
      {result.error && <ClassicErrorNotice config={config} error={result.error} />}
      <Stowable stowed={!result.valid}>
        <DriveStrip
          config={drawn.config}
          geometry={drawn.geometry}
          segments={drawn.result.segments}
        />
        <SpeedCard
          level={config.level}
          driveSizeTB={config.driveSizeTB}
          groups={groups}
          width={width}
          tolerance={tolerance}
        />
      </Stowable>
      {result.warnings.map((warning) =>
        warning.code === 'WIDE_RAIDZ' ? (
          <WideRaidzNotice key="width" width={warning.width}>
            {warning.fixAction && <RegroupButton setup={warning.fixAction} />}
          </WideRaidzNotice>
        ) : (
          <RebuildNotice key="rebuild" risk={warning} groupCount={groups} />
        ),
      )}
    </>
  )
}
