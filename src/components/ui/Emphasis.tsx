import type { ReactNode } from 'react'
import type { TextKind } from '@/lib/theme/typeScale'
import AppText from './AppText'

interface Props {
  /** A whole translated sentence, with <b></b> around the one part that stands out. */
  text: string
  kind?: TextKind
}

export default function Emphasis({ text, kind = 'value' }: Props): ReactNode {
  const [before, strong, after] = text.split(/<\/?b>/)
  return (
    <>
      {before}
      <AppText kind={kind}>{strong}</AppText>
      {after}
    </>
  )
}
