import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { FailureOutcome } from '@/engine'
import { arrayStatus } from '@/lib/i18n/phrases'
import { useWords } from '@/lib/i18n/words'
import { useLargeText } from '@/lib/layout/textRoom'
import { restoreAllDrives } from '@/stores/failedDrivesStore'
import AppText from '../../ui/AppText'
import Badge from '../../ui/Badge'
import TextButton from '../../ui/TextButton'

interface Props {
  /** Spares included. */
  drives: number
  outcome: FailureOutcome | null
}

/**
 * As tall with a status as without, so that the drives stay under the thumb. In a narrow card the
 * title gives way.
 */
export default function StripHeader({ drives, outcome }: Props): ReactNode {
  const words = useWords()
  const { t } = words
  const largeText = useLargeText()
  const statusWidth = largeText ? 'min-w-full' : 'min-w-[45%] web:min-w-min'

  return (
    <View className="-mb-2 -mt-2.5 flex-row flex-wrap items-center gap-x-2">
      <AppText role="heading" kind="section" className={outcome ? 'hidden roomy:flex' : ''}>
        {t('strip.title', { count: drives })}
      </AppText>
      {/* Two views: a phone breaks the inner row by percentages of the outer one. */}
      <View className={`flex-1 ${largeText ? 'min-w-full' : 'min-w-[60%] web:min-w-min'}`}>
        <View className="min-h-touch flex-row flex-wrap content-center items-center justify-end gap-x-2">
          {outcome ? (
            <>
              <View className={`flex-1 items-end ${statusWidth}`}>
                <Badge
                  text={arrayStatus(words, outcome)}
                  tone={outcome.lostGroups.length > 0 ? 'bad' : 'caution'}
                  testID="array-status"
                />
              </View>
              <TextButton
                label={t('strip.reset')}
                onPress={restoreAllDrives}
                testID="array-reset"
              />
            </>
          ) : (
            <AppText testID="array-status" kind="caption" align="right">
              {t('strip.hint')}
            </AppText>
          )}
        </View>
      </View>
    </View>
  )
}
