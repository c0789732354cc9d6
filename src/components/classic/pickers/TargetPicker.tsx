import type { ReactNode } from 'react'
import { LEVEL_RULES } from '@/engine'
import { sideBySide } from '@/lib/i18n/phrases'
import { useWords } from '@/lib/i18n/words'
import { TOPIC_NAMES } from '@/lib/topics/names'
import { changeClassic } from '@/stores/classicStore'
import Sheet from '../../ui/sheet/Sheet'
import { useSlide } from '../../ui/sheet/useSlide'
import type { PickerProps } from './props'
import TargetOptions from './TargetOptions'

/** Not a Select, so that a keystroke redraws the rows and not the sheet around them. */
export default function TargetPicker({ config, onClose }: PickerProps): ReactNode {
  const { t } = useWords()
  const slide = useSlide(onClose)
  const { level } = config
  const subtitle = sideBySide([TOPIC_NAMES[level], LEVEL_RULES[level].raidz && t('target.zfsKey')])

  return (
    <Sheet title={t('target.title')} subtitle={subtitle} slide={slide}>
      <TargetOptions config={config} onPick={(setup) => slide.leave(() => changeClassic(setup))} />
    </Sheet>
  )
}
