import type { ReactNode } from 'react'
import { View } from 'react-native'
import { survivalOdds, type Geometry } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import AppText from '../../ui/AppText'
import OddsRow from './OddsRow'

const MOST_IN_ONE_COLUMN = 3

interface Props {
  geometry: Geometry
}

export default function OddsTable({ geometry }: Props): ReactNode {
  const { t } = useWords()
  const odds = survivalOdds(geometry)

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
