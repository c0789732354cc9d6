import type { ReactNode } from 'react'
import { findBiggestUpgrade } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { setBaySize, useNasStore } from '@/stores/nasStore'
import AppText from '../ui/AppText'
import Button from '../ui/Button'
import Card from '../ui/Card'
import Emphasis from '../ui/Emphasis'

export default function UpgradeCard(): ReactNode {
  const { t, tb, driveSize } = useWords()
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

  return (
    <Card title={t('upgrade.title')} testID="upgrade">
      <AppText kind="body">
        <Emphasis text={text} />
      </AppText>
      <Button
        label={t('upgrade.apply')}
        onPress={() => setBaySize(bayIndex, newSizeTB)}
        testID="nas-upgrade"
      />
    </Card>
  )
}
