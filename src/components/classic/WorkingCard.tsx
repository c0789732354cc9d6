import type { ReactNode } from 'react'
import { Text } from 'react-native'
import { geometryOf, LEVEL_RULES, workingOf, ZFS_RESERVE_DIVISOR } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { selectClassicResult, useClassicStore } from '@/stores/classicStore'
import Card from '../Card'
import WorkingLine from './WorkingLine'

export default function WorkingCard(): ReactNode {
  const { t, tb, tib, number, percent } = useWords()
  const config = useClassicStore()
  const result = useClassicStore(selectClassicResult)
  const geometry = geometryOf(config)
  if (!geometry) return null

  const { rawTB, usableTB, reportedTiB, zfsEstimateTiB, openZfsTiB } = result
  const { redundantDrives, redundantTB, raidz } = workingOf(config, geometry, result)
  const size = tb(config.driveSizeTB)

  return (
    <Card title={t('working.title')} testID="working">
      <WorkingLine
        label={t('result.raw')}
        how={`${config.driveCount} × ${size}`}
        figure={tb(rawTB)}
      />
      {redundantDrives > 0 && (
        <WorkingLine
          label={t(`working.${LEVEL_RULES[config.level].redundancy}`)}
          how={`${redundantDrives} × ${size}`}
          figure={`−${tb(redundantTB)}`}
        />
      )}
      <WorkingLine
        label={t('result.usable')}
        how={`${config.driveCount - redundantDrives} × ${size}`}
        figure={tb(usableTB)}
      />
      <WorkingLine
        label={t('working.tib')}
        how={`${tb(usableTB)} × 10¹² ÷ 2⁴⁰`}
        figure={tib(reportedTiB)}
      />
      {raidz && zfsEstimateTiB !== null && openZfsTiB !== null && (
        <>
          <WorkingLine
            label={t('result.zfsEstimate')}
            how={t('working.estimate', { size: tib(reportedTiB), divisor: ZFS_RESERVE_DIVISOR })}
            figure={tib(zfsEstimateTiB)}
          />
          <WorkingLine
            label={t('working.padded')}
            how={t('working.dataShare', { share: percent(raidz.dataShare) })}
            figure={tib(raidz.paddedTiB)}
          />
          <WorkingLine
            label={t('result.openZfs')}
            how={t('working.reserve', { reserve: `${number(raidz.reserveGiB)} ${t('unit.gib')}` })}
            figure={tib(openZfsTiB)}
          />
        </>
      )}
      <Text className="type-caption border-t border-border pt-2">
        {t(raidz ? 'working.otherOverhead' : 'working.overhead')}
      </Text>
    </Card>
  )
}
