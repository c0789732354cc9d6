import type { ReactNode } from 'react'
import { View } from 'react-native'
import { survivalOdds, type Geometry } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import AppText from '../../ui/AppText'
import OddsRow from './OddsRow'

const IN_A_ROW = 3

export default function OddsTable({ groups, width, tolerance }: Geometry): ReactNode {
  const { t } = useWords()
  const odds = survivalOdds({ groups, width, tolerance })

  return (
    <View testID="odds" className="-mx-1.5 flex-row flex-wrap items-end gap-y-2">
      {odds.map(({ failures, survived, combinations }, place) => (
        <OddsRow
          key={place}
          failures={failures}
          share={survived / combinations}
          half={odds.length < IN_A_ROW}
        />
      ))}
      <AppText kind="caption" className="w-full px-1.5">
        {t('strip.oddsNote')}
      </AppText>
    </View>
  )
}
