import type { ReactNode } from 'react'
import { REBUILD_MB_PER_SECOND, rebuildOf, speedOf } from '@/engine'
import type { ClassicConfig, Geometry } from '@/engine'
import { withUnit } from '@/lib/i18n/numbers'
import { useWords } from '@/lib/i18n/words'
import RatingsCard from '../result/RatingsCard'
import AppText from '../ui/AppText'
import SpeedRow from './SpeedRow'

interface Props {
  config: ClassicConfig
  geometry: Geometry
}

export default function SpeedCard({ config, geometry }: Props): ReactNode {
  const { t, tb, times, duration } = useWords()
  const { reads, writes, streaming } = speedOf(config.level, geometry)
  const rebuild = rebuildOf(config, geometry)
  const assumed = withUnit(String(REBUILD_MB_PER_SECOND), t('unit.mbPerSecond'))

  return (
    <RatingsCard
      level={config.level}
      underSpeed={
        <>
          <SpeedRow label={t('speed.reads')} figure={times(reads)} testID="classic-reads" />
          <SpeedRow label={t('speed.writes')} figure={times(writes)} testID="classic-writes" />
          <SpeedRow
            label={t('speed.streaming')}
            figure={times(streaming)}
            testID="classic-streaming"
          />
        </>
      }
      underAvailability={
        rebuild ? (
          <>
            <SpeedRow
              label={t('speed.rebuildTakes')}
              figure={duration(rebuild.seconds)}
              testID="classic-rebuild"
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
      note={rebuild ? t('speed.theoryWithRebuild', { speed: assumed }) : t('speed.theory')}
    />
  )
}
