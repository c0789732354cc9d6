import type { ReactNode } from 'react'
import { View } from 'react-native'
import AppText from '@/components/ui/AppText'
import Icon, { type IconName } from '@/components/ui/Icon'
import Touchable from '@/components/ui/Touchable'
import { TAB_ROLE } from '@/lib/a11y/states'
import { useWords } from '@/lib/i18n/words'
import { LARGEST_BAR_SCALE } from '@/lib/layout/metrics'
import type { Tab } from '@/lib/layout/routes'

const ICONS: Record<Tab, IconName> = { classic: 'array', nas: 'enclosure', learn: 'book' }

interface Props {
  tab: Tab
  active: boolean
  onPick: (tab: Tab) => void
}

export default function TabButton({ tab, active, onPick }: Props): ReactNode {
  const { t } = useWords()
  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={active}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={t(`tab.${tab}`)}
      onPress={() => onPick(tab)}
      testID={`tab-${tab}`}
      className="min-w-[28%] shrink items-center gap-0.5 pb-1.5 pt-1"
    >
      <View
        className={`h-[3px] w-[18px] rounded-full ${active ? 'bg-accent' : 'bg-transparent'}`}
      />
      <Icon name={ICONS[tab]} color={active ? 'accent' : 'muted'} size={26} />
      <AppText
        kind="caption"
        maxFontSizeMultiplier={LARGEST_BAR_SCALE}
        color={active ? 'accent' : 'muted'}
        align="center"
      >
        {t(`tab.${tab}`)}
      </AppText>
    </Touchable>
  )
}
