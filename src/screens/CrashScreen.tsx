import type { ReactNode } from 'react'
import type { FallbackProps } from 'react-error-boundary'
import { View } from 'react-native'
import { confirmRemoval } from '@/components/nas/confirmRemoval'
import Button from '@/components/ui/Button'
import Notice from '@/components/ui/Notice'
import Pane from '@/components/ui/panes/Pane'
import Screen from '@/components/ui/panes/Screen'
import { useWords } from '@/lib/i18n/words'
import { resetInputs } from '@/stores/records'

export default function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const words = useWords()
  const { t } = words
  // The way out when the inputs themselves are what cannot be drawn.
  const startAfresh = (): void => resetInputs(confirmRemoval(words), resetErrorBoundary)

  return (
    <Screen>
      <Pane>
        <View className="pt-4">
          <Notice tone="error" title={t('crash.title')} body={t('crash.body')} testID="crash">
            <Button
              label={t('crash.retry')}
              onPress={() => resetErrorBoundary()}
              testID="crash-retry"
            />
            <Button
              kind="outlined"
              label={t('crash.reset')}
              onPress={startAfresh}
              testID="crash-reset"
            />
          </Notice>
        </View>
      </Pane>
      <View className="wide:flex-1" />
    </Screen>
  )
}
