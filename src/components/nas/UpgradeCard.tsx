import type { ReactNode } from 'react'
import { adviseOnUpgrade } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { useNasStore } from '@/stores/nasStore'
import { useUndoStore } from '@/stores/undoStore'
import AppText from '../ui/AppText'
import Card from '../ui/Card'
import CardHeader from '../ui/CardHeader'
import TextButton from '../ui/TextButton'
import PurchaseOffer from './PurchaseOffer'

export default function UpgradeCard(): ReactNode {
  const { t } = useWords()
  const config = useNasStore()
  const advice = adviseOnUpgrade(config)
  const undo = useUndoStore((last) => last?.action === 'upgrade' && last.restore)
  if (!advice && !undo) return null

  return (
    <Card testID="upgrade">
      <CardHeader title={t('upgrade.title')}>
        {undo && <TextButton label={t('upgrade.undo')} onPress={undo} testID="nas-undo" />}
      </CardHeader>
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
