import type { ReactNode } from 'react'
import { View } from 'react-native'
import AppText from '../ui/AppText'
import Card from '../ui/Card'
import Icon from '../ui/Icon'

interface Props {
  title: string
  points: string[]
  icon: 'plus' | 'minus'
  color: 'good' | 'error'
}

export default function PointList({ title, points, icon, color }: Props): ReactNode {
  return (
    <Card title={title}>
      {points.map((point) => (
        <View key={point} className="flex-row gap-1.5">
          <Icon name={icon} color={color} size={22} />
          <AppText kind="body" className="flex-1">
            {point}
          </AppText>
        </View>
      ))}
    </Card>
  )
}
