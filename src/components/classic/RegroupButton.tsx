import type { ReactNode } from 'react'
import { calculateClassic, type ClassicConfig } from '@/engine'
import { splitName } from '@/lib/i18n/phrases'
import { useWords } from '@/lib/i18n/words'
import { changeClassic } from '@/stores/classicStore'
import Button from '../ui/Button'

interface Props {
  setup: ClassicConfig
}

export default function RegroupButton({ setup }: Props): ReactNode {
  const { t, tb } = useWords()
  const usable = tb(calculateClassic(setup).usableTB)
  return (
    <Button
      label={t('wideRaidz.regroup', { split: splitName(setup), usable })}
      onPress={() => changeClassic(setup)}
      testID="classic-regroup"
    />
  )
}
