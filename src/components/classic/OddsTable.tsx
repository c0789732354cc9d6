import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/shallow'
import { survivalOdds } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { classicSetup } from '@/stores/classicStore'
import AppText from '../ui/AppText'
import OddsRow from './OddsRow'

const MOST_IN_ONE_COLUMN = 3

export default function OddsTable(): ReactNode {
  const { t } = useWords()
  const geometry = useStore(
    classicSetup,
    useShallow((setup) => setup.geometry),
  )
  const odds = geometry ? survivalOdds(geometry) : []

  return (
    <View testID="odds" className="gap-1.5 border-t border-border pt-2">
      <AppText kind="caption">{t('strip.odds')}</AppText>
      <View className="-mx-2 flex-row flex-wrap items-start gap-y-2">
        {odds.map(({ failures, survived, combinations }, row) => (
          <OddsRow
            key={row}
            failures={failures}
            share={survived / combinations}
            half={odds.length > MOST_IN_ONE_COLUMN}
          />
        ))}
      </View>
    </View>
  )
}
