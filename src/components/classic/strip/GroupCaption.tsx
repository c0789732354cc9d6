import { memo, type ReactNode } from 'react'
import { useWords } from '@/lib/i18n/words'
import AppText from '../../ui/AppText'
import { spanStyle, type Span } from './stripLayout'

interface Props extends Span {
  /** Counted from 0. */
  group: number | 'spares'
  lost: boolean
}

/** Silent, since each drive speaks its group. */
function GroupCaption({ group, lost, ...span }: Props): ReactNode {
  const { t } = useWords()
  return (
    <AppText
      aria-hidden
      kind="caption"
      color={lost ? 'error' : undefined}
      style={{
        ...spanStyle(span),
        marginBottom: -2,
        textDecorationLine: lost ? 'line-through' : 'none',
      }}
    >
      {group === 'spares' ? t('working.spares') : t('strip.group', { number: group + 1 })}
    </AppText>
  )
}

export default memo(GroupCaption)
