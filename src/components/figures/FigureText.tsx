import type { ReactNode } from 'react'
import { Text } from 'react-native'
import { NO_FIGURE, useWords } from '@/lib/i18n/words'

interface Props {
  /** False while the setup is invalid. */
  children: ReactNode
  className: string
  testID: string
}

export default function FigureText({ children, className, testID }: Props): ReactNode {
  const { t } = useWords()
  const spoken = children ? undefined : ({ role: 'img', 'aria-label': t('result.none') } as const)
  return (
    <Text className={className} testID={testID} {...spoken}>
      {children || NO_FIGURE}
    </Text>
  )
}
