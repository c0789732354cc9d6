import { classicReason, resultSummary } from '@/lib/i18n/phrases'
import { useWords } from '@/lib/i18n/words'
import { useAnnouncement } from '@/lib/useAnnouncement'
import { selectClassicResult, useClassicStore } from '@/stores/classicStore'
import { useFailureReport } from './useFailureReport'

export default function ClassicAnnouncer(): null {
  const words = useWords()
  const config = useClassicStore()
  const result = useClassicStore(selectClassicResult)
  const report = useFailureReport()

  const setup = result.error
    ? classicReason(words, config, result.error)
    : resultSummary(words, result)
  useAnnouncement(report ? `${report.status}\n${report.outlook}` : setup)
  return null
}
