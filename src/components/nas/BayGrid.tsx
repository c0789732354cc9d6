import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useWords } from '@/lib/i18n/words'
import type { OpenPicker } from '@/lib/input/usePicker'
import { useTextRoom } from '@/lib/layout/textRoom'
import { longestOf } from '@/lib/layout/textWidth'
import { usePanes } from '@/lib/layout/usePanes'
import { useNasStore } from '@/stores/nasStore'
import Card from '../ui/Card'
import { useCellStyle } from '../ui/useCellStyle'
import BayField from './BayField'
import type { NasPickerName } from './NasPicker'

const MOST_IN_FOUR_COLUMNS = 12
const FIVE_COLUMN_WIDTH = 340

interface Props {
  onOpen: OpenPicker<NasPickerName>
}

export default function BayGrid({ onOpen }: Props): ReactNode {
  const { t, driveSize } = useWords()
  const bays = useNasStore((config) => config.bays)
  const { resultsWidth } = usePanes()
  const narrow = resultsWidth >= FIVE_COLUMN_WIDTH && bays.length > MOST_IN_FOUR_COLUMNS
  const longest = longestOf(
    bays.map(({ sizeTB }) => (sizeTB === null ? t('bay.empty') : driveSize(sizeTB))),
  )
  const cell = useCellStyle(longest, narrow ? 5 : 4, useTextRoom().room)

  return (
    <Card title={t('field.drives')}>
      <View className="-mx-0.5 flex-row flex-wrap">
        {bays.map(({ index, sizeTB }) => (
          <BayField
            key={index}
            index={index}
            sizeTB={sizeTB}
            narrow={narrow}
            cell={cell}
            onOpen={onOpen}
          />
        ))}
      </View>
    </Card>
  )
}
