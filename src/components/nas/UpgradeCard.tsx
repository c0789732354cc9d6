import type { ReactNode } from 'react'
import { adviseOnUpgrade } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { useNasStore } from '@/stores/nasStore'
import AppText from '../ui/AppText'
import Card from '../ui/Card'
import PurchaseOffer from './PurchaseOffer'

export default function UpgradeCard(): ReactNode {
  const { t } = useWords()
  const config = useNasStore()
  const advice = adviseOnUpgrade(config)
  if (!advice) return null

  return (
    <Card title={t('upgrade.title')} testID="upgrade">
      {advice &&
        ('drivesToReplace' in advice ? (
          <AppText kind="body">
            {t('upgrade.takesSeveral', { count: advice.drivesToReplace })}
          </AppText>
        ) : (
          <PurchaseOffer config={config} purchase={advice} />
        ))}
    </Card>
  )
}
