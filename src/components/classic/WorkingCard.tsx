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
  const valid = useStore(classicSetup, ({ result }) => result.valid)
  const { redundancy, tolerance, raidz } = useStore(
    classicSetup,
    ({ config }) => LEVEL_RULES[config.level],
  )
  if (!valid) return null

  return (
    <Card title={t('working.title')} testID="working">
      <WorkingLine
        label={t('result.raw')}
        how={({ config }) => `${config.driveCount} × ${tb(config.driveSizeTB)}`}
        figure={({ result }) => tb(result.rawTB)}
      />
      {tolerance !== 0 && (
        <WorkingLine
          label={t(`working.${redundancy}`)}
          how={({ config, working }) => `${working.redundantDrives} × ${tb(config.driveSizeTB)}`}
          figure={({ working }) => `−${tb(working.redundantTB)}`}
        />
      )}
      <WorkingLine
        label={t('result.usable')}
        how={({ config, working }) => `${working.dataDrives} × ${tb(config.driveSizeTB)}`}
        figure={({ result }) => tb(result.usableTB)}
      />
      <WorkingLine
        label={t('working.tib')}
        how={({ result }) => `${tb(result.usableTB)} × 10¹² ÷ 2⁴⁰`}
        figure={({ result }) => tib(result.reportedTiB)}
      />
      {raidz && <RaidzWorking />}
      <AppText kind="caption" className="border-t border-border pt-2">
        {t(raidz ? 'working.otherOverhead' : 'working.overhead')}
      </AppText>
    </Card>
  )
}
