import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { useWords } from '@/lib/i18n/words'
import { calculatedClassic } from '@/stores/classicStore'
import { toggleFold, useFoldsStore } from '@/stores/foldsStore'
import Card from '../ui/Card'
import FoldRow from '../ui/FoldRow'
import Stowable from '../ui/Stowable'
import WorkingLines from './WorkingLines'

interface Props {
  folds?: boolean
}

export default function WorkingCard({ folds }: Props): ReactNode {
  const { t } = useWords()
  const valid = useStore(calculatedClassic, ({ result }) => result.valid)
  const open = useFoldsStore(({ working }) => working || !folds)
  const title = t('working.title')

  return (
    <Stowable stowed={!valid} keepsRoom={!folds}>
      <Card title={folds ? undefined : title} testID="working">
        {folds && (
          <FoldRow
            label={title}
            open={open}
            onPress={() => toggleFold('working')}
            testID="working-more"
            className="-mt-3"
          />
        )}
        {open && <WorkingLines />}
      </Card>
    </Stowable>
  )
}
