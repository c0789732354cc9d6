import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'
import ComparisonList from '@/components/nas/ComparisonList'
import BackTitle from '@/components/ui/panes/BackTitle'
import Pane from '@/components/ui/panes/Pane'
import Screen from '@/components/ui/panes/Screen'
import { useWords } from '@/lib/i18n/words'
import type { StackRoutes } from '@/lib/layout/routes'

type Props = NativeStackScreenProps<StackRoutes, 'compare'>

export default function CompareScreen({ navigation }: Props): ReactNode {
  const { t } = useWords()
  const goBack = (): void => navigation.popTo('tabs')
  return (
    <Screen>
      <Pane side="both" header={<BackTitle title={t('compare.title')} onBack={goBack} />}>
        <ComparisonList onPicked={goBack} />
      </Pane>
    </Screen>
  )
}
