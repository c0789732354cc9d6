import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { LEVEL_RULES } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { classicSetup } from '@/stores/classicStore'
import AppText from '../ui/AppText'
import Card from '../ui/Card'
import RaidzWorking from './RaidzWorking'
import WorkingLine from './WorkingLine'

export default function WorkingCard(): ReactNode {
  const { t, tb, tib } = useWords()
  const { config, result, working } = useStore(classicSetup)
  const { redundancy, tolerance, raidz } = LEVEL_RULES[config.level]
  if (!result.valid) return null

  return (
    <Card title={t('working.title')} testID="working">
      <WorkingLine
        label={t('result.raw')}
        how={`${config.driveCount} × ${tb(config.driveSizeTB)}`}
        figure={tb(result.rawTB)}
      />
      {tolerance !== 0 && (
        <WorkingLine
          label={t(`working.${redundancy}`)}
          how={`${working.redundantDrives} × ${tb(config.driveSizeTB)}`}
          figure={`−${tb(working.redundantTB)}`}
        />
      )}
      <WorkingLine
        label={t('result.usable')}
        how={`${working.dataDrives} × ${tb(config.driveSizeTB)}`}
        figure={tb(result.usableTB)}
      />
      <WorkingLine
        label={t('working.tib')}
        how={`${tb(result.usableTB)} × 10¹² ÷ 2⁴⁰`}
        figure={tib(result.reportedTiB)}
      />
      <RaidzWorking result={result} working={working} />
      <AppText kind="caption" className="border-t border-border pt-2">
        {t(raidz ? 'working.otherOverhead' : 'working.overhead')}
      </AppText>
    </Card>
  )
}
