import { nasReason, resultSummary } from '@/lib/i18n/phrases'
import { useWords } from '@/lib/i18n/words'
import { useAnnouncement } from '@/lib/useAnnouncement'
import { selectNasResult, useNasStore } from '@/stores/nasStore'

export default function NasAnnouncer(): null {
  const words = useWords()
  const config = useNasStore()
  const result = useNasStore(selectNasResult)

  useAnnouncement(
    result.error ? nasReason(words, config, result.error) : resultSummary(words, result),
  )
  return null
}
