import type { Announcement } from '@/lib/a11y/useAnnouncement'
import { arrayOutlook, arrayStatus, classicReason, resultSummary } from '@/lib/i18n/phrases'
import { calculatedClassic } from '@/stores/classicStore'
import { failureOutcome } from '@/stores/failedDrivesStore'

export const CLASSIC_ANNOUNCEMENT: Announcement = {
  after: [calculatedClassic, failureOutcome],
  say(words) {
    const { config, result } = calculatedClassic.getState()
    const test = failureOutcome.getState()
    if (test) return `${arrayStatus(words, test)}\n${arrayOutlook(words, config, test)}`
    return result.error ? classicReason(words, config, result.error) : resultSummary(words, result)
  },
}
