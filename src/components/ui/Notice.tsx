import type { ReactNode } from 'react'
import { View } from 'react-native'
import AppText from './AppText'
import Card from './Card'
import Icon from './Icon'

const TITLE_COLORS = { caution: 'text-caution', error: 'text-error' }

interface Props {
  tone: keyof typeof TITLE_COLORS
  title: string
  body: string
  testID: string
  children?: ReactNode
}

export default function Notice({ tone, title, body, testID, children }: Props): ReactNode {
  return (
    <Card tone={tone} testID={testID}>
      <View className="gap-0.5">
        <View className="flex-row items-center gap-1.5">
          {tone === 'caution' && <Icon name="warning" color="caution" size={18} />}
          <AppText role="heading" kind="value" className={`shrink ${TITLE_COLORS[tone]}`}>
            {title}
          </AppText>
        </View>
        <AppText kind="note">{body}</AppText>
      </View>
      {children}
    </Card>
  )
}
