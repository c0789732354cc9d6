import type { ReactNode } from 'react'
import { Text } from 'react-native'
import { calculateClassic, type RebuildRiskWarning } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { TOPIC_NAMES } from '@/lib/names'
import { changeClassic } from '@/stores/classicStore'
import Button from '../Button'
import Notice from '../Notice'

interface Props {
  warning: RebuildRiskWarning
}

export default function RebuildNotice({ warning }: Props): ReactNode {
  const { t, tb } = useWords()
  const { readTB, saferLevel, saferDriveCount, fixAction } = warning
  const level = TOPIC_NAMES[saferLevel]

  return (
    <Notice
      tone="caution"
      title={t('rebuild.title')}
      body={t('rebuild.reads', { size: tb(readTB) })}
      testID="rebuild-risk"
    >
      {fixAction ? (
        <Button
          label={t('rebuild.switch', { level, usable: tb(calculateClassic(fixAction).usableTB) })}
          onPress={() => changeClassic(fixAction)}
          testID="classic-safer"
        />
      ) : (
        <Text className="type-strong">{t('rebuild.needs', { level, count: saferDriveCount })}</Text>
      )}
    </Notice>
  )
}
