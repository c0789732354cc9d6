import { use, useEffect, type ReactNode } from 'react'
import { hasGroups, type ClassicConfig, type ClassicError } from '@/engine'
import { classicReason, splitName } from '@/lib/i18n/phrases'
import { useWords, type Words } from '@/lib/i18n/words'
import { changeClassic } from '@/stores/classicStore'
import Button from '../ui/Button'
import Notice from '../ui/Notice'
import { PaneScrollContext } from '../ui/panes/paneScroll'

interface Props {
  config: ClassicConfig
  error: ClassicError
}

export default function ClassicErrorNotice({ config, error }: Props): ReactNode {
  const words = useWords()
  const pane = use(PaneScrollContext)
  // In a short window the fix would lie behind the dock.
  useEffect(() => pane?.reveal('error', { animated: false }), [pane, error])

  const { driveCount, groupCount } = config
  const body =
    hasGroups(config.level) && groupCount > 1
      ? words.t('have.drivesAndGroups', { drives: driveCount, groups: groupCount })
      : words.t('have.drives', { count: driveCount })

  return (
    <Notice
      tone="error"
      title={classicReason(words, config, error)}
      body={body}
      landmark="error"
      testID="classic-error"
    >
      <Button
        label={describeFix(words, config, error.fix)}
        onPress={() => changeClassic(error.fix)}
        testID="classic-fix"
      />
    </Notice>
  )
}

function describeFix({ t }: Words, config: ClassicConfig, fix: ClassicConfig): string {
  const { driveCount: count, groupCount: groups } = fix
  if (count === config.driveCount) return t('fix.groups', { count: groups })
  if (groups === config.groupCount) return t('fix.drives', { count })
  return t('fix.both', { count, split: splitName(fix) })
}
