import type { Announcement } from '@/lib/a11y/useAnnouncement'
import { nasReason, resultSummary } from '@/lib/i18n/phrases'
import { calculatedNas } from '@/stores/nasStore'

export const NAS_ANNOUNCEMENT: Announcement = {
  after: [calculatedNas],
  say(words) {
    const { config, result } = calculatedNas.getState()
    return result.error ? nasReason(words, config, result.error) : resultSummary(words, result)
  },
}
