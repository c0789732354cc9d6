import type { Announcement } from '@/lib/a11y/useAnnouncement'
import { nasCautions, nasReason, resultSummary, sideBySide } from '@/lib/i18n/phrases'
import { calculatedNas } from '@/stores/nasStore'

export const NAS_ANNOUNCEMENT: Announcement = {
  after: [calculatedNas],
  say(words) {
    const { config, result } = calculatedNas.getState()
    return result.error
      ? nasReason(words, config, result.error)
      : sideBySide([resultSummary(words, result), nasCautions(words, config, result)])
  },
}
