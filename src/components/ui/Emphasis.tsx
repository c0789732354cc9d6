import type { ReactNode } from 'react'
import AppText from './AppText'

interface Props {
  /** A whole translated sentence, with <b></b> around the one part that stands out. */
  text: string
}

export default function Emphasis({ text }: Props): ReactNode {
  const [before, strong, after] = text.split(/<\/?b>/)
  return (
    <>
      {before}
      <AppText kind="value">{strong}</AppText>
      {after}
    </>
  )
}
