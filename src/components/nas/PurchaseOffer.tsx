import type { ReactNode } from 'react'
import type { NasConfig, Purchase } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { GROWTH_RULES } from '@/lib/topics/infoSheets'
import { tryUpgrade } from '@/stores/nasStore'
import AppText from '../ui/AppText'
import Button from '../ui/Button'
import Emphasis from '../ui/Emphasis'

interface Props {
  config: NasConfig
  purchase: Purchase
}

export default function PurchaseOffer({ config, purchase }: Props): ReactNode {
  const { t, tb, driveSize } = useWords()
  const { bayIndex, newSizeTB, gainTB, real, enoughTB } = purchase
  const oldSizeTB = config.bays[bayIndex].sizeTB
  const facts = { number: bayIndex + 1, size: driveSize(newSizeTB), gain: tb(gainTB) }
  const offer =
    oldSizeTB === null
      ? t('upgrade.add', facts)
      : t('upgrade.replace', { ...facts, oldSize: driveSize(oldSizeTB) })
  const growth = GROWTH_RULES[config.system]

  return (
    <>
      <Emphasis kind="body" text={offer} />
      {enoughTB !== undefined && (
        <AppText kind="value">{t('upgrade.smaller', { size: driveSize(enoughTB) })}</AppText>
      )}
      {real && (
        <AppText testID="upgrade-limit" kind="note">
          {t('upgrade.real', { before: tb(real.beforeTB), after: tb(real.afterTB) })}
        </AppText>
      )}
      {growth && (
        <AppText testID="upgrade-growth" kind="caption">
          {t(`method.${growth}`)}
        </AppText>
      )}
      <Button
        label={t('upgrade.apply')}
        onPress={() => tryUpgrade(purchase)}
        testID="nas-upgrade"
      />
    </>
  )
}
