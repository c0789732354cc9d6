import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { hasGroups, keepsOtherDrives, LEVEL_RULES } from '@/engine'
import { calculatedClassic } from '@/stores/classicStore'
import ResultCard from '../result/ResultCard'
import WideRaidzNotice from '../result/WideRaidzNotice'
import Stowable from '../ui/Stowable'
import ArrayCards from './ArrayCards'
import ClassicErrorNotice from './ClassicErrorNotice'
import RebuildNotice from './RebuildNotice'
import RegroupButton from './RegroupButton'

export default function ClassicResults(): ReactNode {
  const { config, result } = useStore(calculatedClassic)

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
        <ArrayCards />
      </Stowable>
      {result.warnings.map((warning) =>
        warning.code === 'WIDE_RAIDZ' ? (
          <WideRaidzNotice key="width" width={warning.width}>
            {warning.fixAction && <RegroupButton setup={warning.fixAction} />}
          </WideRaidzNotice>
        ) : (
          <RebuildNotice
            key="rebuild"
            risk={warning}
            groupCount={hasGroups(config.level) ? config.groupCount : 1}
          />
        ),
      )}
    </>
  )
}
