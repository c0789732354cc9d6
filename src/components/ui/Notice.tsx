import { use, useRef, type ReactNode } from 'react'
import { View } from 'react-native'
import AppText from './AppText'
import Card from './Card'
import Icon from './Icon'
import { PaneScrollContext } from './panes/paneScroll'
import Spoken from './Spoken'

interface Props {
  tone: 'caution' | 'error'
  title: string
  body: string
  /** The name by which its pane can scroll to it. */
  landmark?: string
  testID: string
  children?: ReactNode
}

export default function Notice({
  tone,
  title,
  body,
  landmark,
  testID,
  children,
}: Props): ReactNode {
  const pane = use(PaneScrollContext)
  const text = useRef<View>(null)
  return (
    <Card
      ref={landmark ? (card) => pane?.mark(landmark, { card, text: text.current }) : undefined}
      tone={tone}
      testID={testID}
    >
      <Spoken ref={text} tabIndex={-1} className="gap-0.5 web:outline-none">
        <View className="flex-row items-center gap-1.5">
          {tone === 'caution' && <Icon name="warning" color="caution" size={18} />}
          <AppText role="heading" kind="value" color={tone} shrinks>
            {title}
          </AppText>
        </View>
        <AppText kind="note">{body}</AppText>
      </Spoken>
      {children}
    </Card>
  )
}
