import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { LEVEL_RULES } from '@/engine'
import { classicSetup } from '@/stores/classicStore'
import RatingsCard from '../result/RatingsCard'
import ResultCard from '../result/ResultCard'
import WideRaidzNotice from '../result/WideRaidzNotice'
import ClassicErrorNotice from './ClassicErrorNotice'
import DriveStrip from './DriveStrip'
import RebuildNotice from './RebuildNotice'

export default function ClassicResults(): ReactNode {
  const level = useStore(classicSetup, ({ config }) => config.level)
  const valid = useStore(classicSetup, ({ result }) => result.valid)

  return (
    <>
      <ResultCard
        from={classicSetup}
        topic={level}
        raidz={LEVEL_RULES[level].raidz}
        tab="classic"
      />
      {valid ? (
        <>
          <DriveStrip />
          <RatingsCard level={level} />
          <RebuildNotice />
          <WideRaidzNotice from={classicSetup} />
        </>
      ) : (
        <ClassicErrorNotice />
      )}
    </>
  )
}
