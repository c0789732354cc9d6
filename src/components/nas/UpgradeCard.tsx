import type { ReactNode } from 'react'
import { findBiggestUpgrade, realUpgradeOf } from '@/engine'
import { realLimitNote } from '@/lib/i18n/phrases'
import { useWords } from '@/lib/i18n/words'
import { GROWTH_RULES } from '@/lib/topics/infoSheets'
import { setBaySize, useNasStore } from '@/stores/nasStore'
import AppText from '../ui/AppText'
import Button from '../ui/Button'
import Card from '../ui/Card'
import Emphasis from '../ui/Emphasis'

export default function UpgradeCard(): ReactNode {
  const words = useWords()
  const { t, tb, driveSize } = words
  const config = useNasStore()
  const upgrade = findBiggestUpgrade(config)
  if (!upgrade) return null

  const { bayIndex, newSizeTB, gainTB } = upgrade
  const oldSizeTB = config.bays[bayIndex].sizeTB
  const purchase = { number: bayIndex + 1, size: driveSize(newSizeTB), gain: tb(gainTB) }
  const text =
    oldSizeTB === null
      ? t('upgrade.add', purchase)
      : t('upgrade.replace', { ...purchase, oldSize: driveSize(oldSizeTB) })
  const real = realUpgradeOf(config, upgrade)
  const growth = GROWTH_RULES[config.system]

  return (
    <Card title={t('upgrade.title')} testID="upgrade">
      <AppText kind="body">
        <Emphasis text={text} />
      </AppText>
      {real && (
        <AppText testID="upgrade-limit" kind="strong" className="text-caution">
          {`${t('upgrade.realGain', { gain: tb(real.gainTB) })} ${realLimitNote(words, real.limit)}`}
        </AppText>
      )}
      {growth && (
        <AppText testID="upgrade-growth" kind="caption">
          {t(`method.${growth}`)}
        </AppText>
      )}
      <Button
        label={t('upgrade.apply')}
        onPress={() => setBaySize(bayIndex, newSizeTB)}
        testID="nas-upgrade"
      />
    </Card>
  )
}
