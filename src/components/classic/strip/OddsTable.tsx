import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { survivalOdds, type Geometry } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import AppText from '../../ui/AppText'
import TextButton from '../../ui/TextButton'
import OddsRow from './OddsRow'

const IN_A_ROW = 3

export default function OddsTable({ groups, width, tolerance }: Geometry): ReactNode {
  const { t } = useWords()
  const [showsAll, setShowsAll] = useState(false)
  const odds = survivalOdds({ groups, width, tolerance })
  const long = odds.length > IN_A_ROW
  // The first is always 100%, so a row that must choose starts after it.
  const shown = long && !showsAll ? odds.slice(1, IN_A_ROW + 1) : odds

  return (
    <View testID="odds" className="border-t border-border">
      <View className="-mb-2 -mt-1 min-h-touch flex-row flex-wrap content-center items-center justify-between gap-x-3">
        <AppText kind="caption" className="max-w-full">
          {t('strip.odds')}
        </AppText>
        {long && (
          <TextButton
            label={t(showsAll ? 'strip.showFewer' : 'strip.showAll')}
            onPress={() => setShowsAll(!showsAll)}
            testID="odds-more"
          />
        )}
      </View>
      <View className="-mx-1.5 flex-row flex-wrap items-end gap-y-2">
        {shown.map(({ failures, survived, combinations }, place) => (
          <OddsRow
            key={place}
            failures={failures}
            share={survived / combinations}
            half={odds.length < IN_A_ROW}
          />
        ))}
      </View>
    </View>
  )
}
