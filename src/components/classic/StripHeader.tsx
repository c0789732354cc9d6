import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { useWords } from '@/lib/i18n/words'
import { failureOutcome, restoreAllDrives } from '@/stores/failedDrivesStore'
import AppText from '../ui/AppText'
import Touchable from '../ui/Touchable'
import ArrayStatus from './ArrayStatus'

/** As tall with a status as without, so that the drives stay under the thumb. */
export default function StripHeader(): ReactNode {
  const { t } = useWords()
  const testing = useStore(failureOutcome, (outcome) => outcome !== null)

  return (
    <View className="-mb-2 -mt-2.5 flex-row flex-wrap items-center gap-x-2">
      <AppText role="heading" kind="section">
        {t('strip.title')}
      </AppText>
      {/* Two views: a phone breaks the inner row by percentages of the outer one. */}
      <View className="min-w-[60%] flex-1">
        <View className="min-h-touch flex-row flex-wrap content-center items-center justify-end gap-x-2">
          {testing ? (
            <>
              <View className="min-w-[55%] flex-1 items-end">
                <ArrayStatus />
              </View>
              <Touchable
                onPress={restoreAllDrives}
                testID="array-reset"
                className="min-h-touch min-w-touch max-w-full items-end justify-center"
              >
                <AppText kind="strong" className="text-accent">
                  {t('strip.reset')}
                </AppText>
              </Touchable>
            </>
          ) : (
            <AppText testID="array-status" kind="caption" className="max-w-full text-right">
              {t('strip.hint')}
            </AppText>
          )}
        </View>
      </View>
    </View>
  )
}
