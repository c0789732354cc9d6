import type { ReactNode } from 'react'
import { rebuildOf, speedOf } from '@/engine'
import type { Geometry, Level } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import RatingsCard from '../result/RatingsCard'
import AppText from '../ui/AppText'
import SpeedRow from './SpeedRow'

interface Props extends Geometry {
  level: Level
  driveSizeTB: number
}

export default function SpeedCard({ level, driveSizeTB, ...geometry }: Props): ReactNode {
  const { t, tb, times, duration } = useWords()
  const { reads, writes, sequential } = speedOf(level, geometry)
  const rebuild = rebuildOf({ level, driveSizeTB }, geometry)

  return (
    <RatingsCard
      level={level}
      underSpeed={
        <>
          <SpeedRow label={t('speed.reads')} figure={times(reads)} testID="classic-reads" />
          <SpeedRow label={t('speed.writes')} figure={times(writes)} testID="classic-writes" />
          <SpeedRow
            label={t('speed.sequential')}
            figure={times(sequential)}
            testID="classic-streaming"
          />
        </>
      }
      underAvailability={
        rebuild ? (
          <>
            <SpeedRow
              label={t('speed.rebuildIdle')}
              figure={duration(rebuild.idleSeconds)}
              testID="classic-rebuild"
            />
            <SpeedRow
              label={t('speed.rebuildBusy')}
              figure={duration(rebuild.busySeconds)}
              testID="classic-rebuild-busy"
            />
            <SpeedRow
              label={t('speed.rebuildReads')}
              figure={tb(rebuild.readTB)}
              testID="classic-rebuild-reads"
            />
          </>
        ) : (
          <AppText kind="caption">{t('speed.noRebuild')}</AppText>
        )
      }
      note={rebuild ? t('speed.theoryWithRebuild') : t('speed.theory')}
    />
  )
}
