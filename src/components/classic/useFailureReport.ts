import { assessFailures, geometryOf } from '@/engine'
import { arrayOutlook, arrayStatus } from '@/lib/i18n/phrases'
import { useWords } from '@/lib/i18n/words'
import { useClassicStore } from '@/stores/classicStore'
import { useFailedDrivesStore } from '@/stores/failedDrivesStore'

interface FailureReport {
  lost: boolean
  status: string
  outlook: string
}

/** What the failed drives have done to the array, or null while none has failed. */
export function useFailureReport(): FailureReport | null {
  const words = useWords()
  const failed = useFailedDrivesStore()
  const config = useClassicStore((state) => (failed.length > 0 ? state : null))
  const geometry = config && geometryOf(config)
  if (!config || !geometry) return null

  const outcome = assessFailures(geometry, failed)
  return {
    lost: outcome.lostGroups.length > 0,
    status: arrayStatus(words, geometry, outcome),
    outlook: arrayOutlook(words, config, outcome),
  }
}
