import type { ReactNode } from 'react'
import { View } from 'react-native'
import { compareSystems } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { usePanes } from '@/lib/layout/usePanes'
import { changeNas, useNasStore } from '@/stores/nasStore'
import AppText from '../ui/AppText'
import ComparisonRow from './ComparisonRow'

interface Props {
  onPicked: () => void
}

export default function ComparisonList({ onPicked }: Props): ReactNode {
  const { t } = useWords()
  const { twoPanes, first, second } = usePanes()
  const config = useNasStore()

  return (
    <View testID="comparison" className="flex-row flex-wrap gap-y-2">
      <View className="w-full pb-1 wide:mr-[50%] wide:w-1/2" style={first}>
        <AppText kind="note">{t('compare.hint')}</AppText>
      </View>
      {compareSystems(config).map(({ system, result }, rank) => (
        <View
          key={system}
          className="w-full wide:w-1/2"
          style={twoPanes && rank % 2 === 1 ? second : first}
        >
          <ComparisonRow
            config={{ ...config, system }}
            result={result}
            chosen={system === config.system}
            onPress={() => {
              changeNas({ system })
              onPicked()
            }}
          />
        </View>
      ))}
    </View>
  )
}
