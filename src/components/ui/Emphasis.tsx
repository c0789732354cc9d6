import type { ReactNode } from 'react'
import { Text } from 'react-native'

interface Props {
  /** A whole translated sentence, with <b></b> around the one part that stands out. */
  text: string
}

export default function Emphasis({ text }: Props): ReactNode {
  const [before, strong, after] = text.split(/<\/?b>/)
  return (
    <>
      {before}
      <Text className="type-value">{strong}</Text>
      {after}
    </>
  )
}
