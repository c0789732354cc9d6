import type { Announcement } from '@/lib/a11y/useAnnouncement'
import { nasReason, resultSummary } from '@/lib/i18n/phrases'
import { nasSetup } from '@/stores/nasStore'

export const NAS_ANNOUNCEMENT: Announcement = {
  after: [nasSetup],
  say(words) {
    const { config, result } = nasSetup.getState()
    return result.error ? nasReason(words, config, result.error) : resultSummary(words, result)
  },
}
