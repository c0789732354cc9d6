import type { ReactNode } from 'react'
import { Text, View } from 'react-native'
import Card from './Card'
import Icon from './Icon'

const TITLE_COLORS = { caution: 'text-caution', error: 'text-error' }

interface Props {
  tone: keyof typeof TITLE_COLORS
  title: string
  body: ReactNode
  testID: string
  children?: ReactNode
}

export default function Notice({ tone, title, body, testID, children }: Props): ReactNode {
  return (
    <Card tone={tone} testID={testID}>
      <View className="gap-0.5">
        <View className="flex-row items-center gap-1.5">
          {tone === 'caution' && <Icon name="warning" color="caution" size={18} />}
          <Text role="heading" className={`type-value shrink ${TITLE_COLORS[tone]}`}>
            {title}
          </Text>
        </View>
        <Text className="type-note">{body}</Text>
      </View>
      {children}
    </Card>
  )
}
