import type { ReactNode } from 'react'
import { LEVEL_RULES, validGroupCounts } from '@/engine'
import { splitName } from '@/lib/i18n/phrases'
import { useWords } from '@/lib/i18n/words'
import { TOPIC_NAMES } from '@/lib/topics/names'
import { changeClassic } from '@/stores/classicStore'
import AppText from '../../ui/AppText'
import Select from '../../ui/sheet/Select'
import { describeSetup } from './describeSetup'
import type { PickerProps } from './props'

export default function GroupsPicker({ config, onClose }: PickerProps): ReactNode {
  const words = useWords()
  const { t } = words
  const { level, driveCount } = config
  const options = validGroupCounts(level, driveCount).map((groupCount) => {
    const setup = { ...config, groupCount }
    return { value: groupCount, name: splitName(setup), ...describeSetup(words, setup) }
  })

  return (
    <Select
      title={t(LEVEL_RULES[level].raidz ? 'picker.vdevs' : 'picker.spans')}
      subtitle={t('picker.splitKey')}
      header={
        options.length === 0 && (
          <AppText testID="no-split" kind="body" className="mb-4">
            {t('picker.noSplit', { level: TOPIC_NAMES[level], count: driveCount })}
          </AppText>
        )
      }
      options={options}
      chosen={config.groupCount}
      onPick={(groupCount) => changeClassic({ groupCount })}
      onClose={onClose}
    />
  )
}
