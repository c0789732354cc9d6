import type { ReactNode } from 'react'
import type { SizeList } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import Segmented from '../../ui/fields/Segmented'

const LISTS: SizeList[] = ['common', 'server']

interface Props {
  chosen: SizeList
  onPick: (list: SizeList) => void
}

export default function SizeListSwitch({ chosen, onPick }: Props): ReactNode {
  const { t } = useWords()
  return (
    <Segmented
      label={t('size.lists')}
      options={LISTS.map((value) => ({ value, name: t(`size.${value}`) }))}
      chosen={chosen}
      fills
      onPick={onPick}
      testID="sizes"
    />
  )
}
