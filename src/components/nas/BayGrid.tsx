import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useWords } from '@/lib/i18n/words'
import type { OpenPicker } from '@/lib/input/usePicker'
import { usePanes } from '@/lib/layout/usePanes'
import { useNasStore } from '@/stores/nasStore'
import Card from '../ui/Card'
import BayField from './BayField'
import type { NasPickerName } from './NasPicker'

const MOST_IN_FOUR_COLUMNS = 12
const FIVE_COLUMN_WIDTH = 340

interface Props {
  onOpen: OpenPicker<NasPickerName>
}

export default function BayGrid({ onOpen }: Props): ReactNode {
  const { t } = useWords()
  const bays = useNasStore((config) => config.bays)
  const roomy = usePanes().resultsWidth >= FIVE_COLUMN_WIDTH
  const narrow = roomy && bays.length > MOST_IN_FOUR_COLUMNS

  return (
    <Card title={t('field.drives')}>
      <View className="-mx-0.5 flex-row flex-wrap">
        {bays.map(({ index, sizeTB }) => (
          <BayField key={index} index={index} sizeTB={sizeTB} narrow={narrow} onOpen={onOpen} />
        ))}
      </View>
    </Card>
  )
}
