import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { LEVEL_RULES } from '@/engine'
import { arrayOutlook } from '@/lib/i18n/phrases'
import { useWords } from '@/lib/i18n/words'
import { useClassicStore } from '@/stores/classicStore'
import { failureOutcome } from '@/stores/failedDrivesStore'
import AppText from '../ui/AppText'

/** What another failure would do or, until a drive has failed, how to read the parity drives. */
export default function ArrayOutlook(): ReactNode {
  const words = useWords()
  const outcome = useStore(failureOutcome)
  const config = useClassicStore()
  const { redundancy, tolerance } = LEVEL_RULES[config.level]
  if (!outcome && (redundancy === 'mirror' || tolerance === 0)) return null

  return (
    <AppText testID="array-outlook" kind="caption">
      {outcome ? arrayOutlook(words, config, outcome) : words.t('strip.spreadParity')}
    </AppText>
  )
}
