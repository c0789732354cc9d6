import type { ReactNode } from 'react'
import { Platform, View } from 'react-native'
import type { FailureOutcome } from '@/engine'
import { arrayStatus } from '@/lib/i18n/phrases'
import { useWords } from '@/lib/i18n/words'
import { useTextRoom } from '@/lib/layout/textRoom'
import { restoreAllDrives } from '@/stores/failedDrivesStore'
import AppText from '../../ui/AppText'
import Badge from '../../ui/Badge'
import TextButton from '../../ui/TextButton'

/** At ordinary text size, the room for a title, a status and Reset, and for two of them. */
const ROOM_FOR_THREE = 318
const ROOM_FOR_TWO = 235
/** A browser reports no text scale, so there the row wraps once a word no longer fits. */
const WRAPS_LAST = Platform.select({ web: 'min-w-min !max-w-fit flex-1' })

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
  const { room, fontScale } = useTextRoom()
  const abreast = room / fontScale >= ROOM_FOR_TWO
  const titled = !outcome || !abreast || room / fontScale >= ROOM_FOR_THREE

  return (
    <View
      className={
        abreast
          ? '-mb-2 -mt-2.5 min-h-touch flex-row items-center justify-end gap-x-2 web:flex-wrap web:content-center'
          : 'items-start'
      }
    >
      {titled && (
        <AppText role="heading" kind="section" style={{ marginRight: 'auto' }}>
          {t('strip.title', { count: drives })}
        </AppText>
      )}
      {outcome ? (
        <>
          <Badge
            text={arrayStatus(words, outcome)}
            tone={outcome.lostGroups.length > 0 ? 'bad' : 'caution'}
            className={WRAPS_LAST}
            testID="array-status"
          />
          <TextButton label={t('strip.reset')} onPress={restoreAllDrives} testID="array-reset" />
        </>
      ) : (
        <AppText
          testID="array-status"
          kind="caption"
          align={abreast ? 'right' : undefined}
          shrinks
          className={WRAPS_LAST}
        >
          {t('strip.hint')}
        </AppText>
      )}
    </View>
  )
}
