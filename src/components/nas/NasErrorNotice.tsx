import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { drivesIn, mostCommonSize, type NasConfig, type NasError } from '@/engine'
import { nasReason } from '@/lib/i18n/phrases'
import { useWords, type Words } from '@/lib/i18n/words'
import { changeBays, calculatedNas } from '@/stores/nasStore'
import Button from '../ui/Button'
import Notice from '../ui/Notice'
import { confirmRemoval } from './confirmRemoval'

export default function NasErrorNotice(): ReactNode {
  const words = useWords()
  const { config, result } = useStore(calculatedNas)
  const { error } = result
  if (!error) return null

  const body =
    error.code === 'TOO_MANY_BAYS'
      ? words.t('have.bays', { count: config.bays.length })
      : words.t('have.drives', { count: drivesIn(config.bays).length })

  return (
    <Notice tone="error" title={nasReason(words, config, error)} body={body} testID="nas-error">
      <Button
        label={describeFix(words, config, error)}
        onPress={() => changeBays(error.fix.bays, confirmRemoval(words))}
        testID="nas-fix"
      />
    </Notice>
  )
}

function describeFix({ t, driveSize }: Words, config: NasConfig, { code, fix }: NasError): string {
  const drives = drivesIn(config.bays)
  const count = drivesIn(fix.bays).length - drives.length
  if (count <= 0) return t('fix.bays', { count: fix.bays.length })

  const size = driveSize(mostCommonSize(drives))
  return code === 'TOO_MANY_BAYS'
    ? t('fix.baysAndFill', { bays: fix.bays.length, count, size })
    : t('fix.fill', { count, size })
}
