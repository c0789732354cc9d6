import { use, type ReactNode } from 'react'
import { View } from 'react-native'
import type { Warning } from '@/engine'
import { useMotion } from '@/lib/a11y/useMotion'
import { useWords } from '@/lib/i18n/words'
import AppText from '../ui/AppText'
import Icon from '../ui/Icon'
import { PaneScrollContext } from '../ui/panes/paneScroll'
import Touchable from '../ui/Touchable'

interface Props {
  code: Warning['code']
  testID: string
}

/** A tap goes to the caution's own card. */
export default function CautionBadge({ code, testID }: Props): ReactNode {
  const { t } = useWords()
  const pane = use(PaneScrollContext)
  const animated = useMotion()
  return (
    <Touchable
      onPress={() => pane?.reveal(code, { animated, focus: true })}
      testID={testID}
      className="min-h-touch max-w-full justify-center"
    >
      <View className="flex-row items-center gap-1 rounded-md border border-parity bg-caution-tint px-2 py-[3px]">
        <Icon name="warning" color="caution" size={15} />
        <AppText kind="strong" color="caution" shrinks>
          {t(`caution.${code}`)}
        </AppText>
      </View>
    </Touchable>
  )
}
