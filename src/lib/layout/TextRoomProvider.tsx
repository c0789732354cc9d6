import type { ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import { CARD_INSET } from './metrics'
import { TextRoomContext } from './textRoom'
import { usePanes } from './usePanes'

interface Props {
  children: ReactNode
}

/** One listener to the window, for all the text in it. */
export default function TextRoomProvider({ children }: Props): ReactNode {
  const { fontScale } = useWindowDimensions()
  const room = usePanes().resultsWidth - 2 * CARD_INSET
  return <TextRoomContext value={{ fontScale, room }}>{children}</TextRoomContext>
}
