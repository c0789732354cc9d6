import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { Result } from '@/engine'
import { toleranceNote } from '@/lib/i18n/phrases'
import { useWords } from '@/lib/i18n/words'
import Card from '../ui/Card'
import Emphasis from '../ui/Emphasis'
import CautionBadge from './CautionBadge'
import Figure from './Figure'
import FigureRow from './FigureRow'
import Headline from './Headline'

interface Props {
  result: Result
  tab: 'classic' | 'nas'
  /** The ZFS rows stay while the setup is invalid, so that the card keeps its height. */
  raidz: boolean
  keepsOtherDrives?: boolean
  children?: ReactNode
}

export default function ResultCard({
  result,
  tab,
  raidz,
  keepsOtherDrives = false,
  children,
}: Props): ReactNode {
  const words = useWords()
  const { t, tib } = words
  const { valid, zfsEstimateTiB, openZfsTiB } = result
  const tolerance = valid && toleranceNote(words, result, keepsOtherDrives)

  return (
    <Card>
      <Headline result={result} tab={tab} raidz={raidz} />
      <View className="gap-0.5 border-t border-border pt-2">
        {raidz && (
          <>
            <FigureRow label={t('result.openZfs')}>
              <Figure kind="value" testID={`${tab}-openzfs`}>
                {openZfsTiB !== null && tib(openZfsTiB)}
              </Figure>
            </FigureRow>
            <FigureRow label={t('result.zfsEstimate')}>
              <Figure kind="note" testID={`${tab}-zfs`}>
                {zfsEstimateTiB !== null && tib(zfsEstimateTiB)}
              </Figure>
            </FigureRow>
          </>
        )}
        <FigureRow label={t('result.failures')}>
          {tolerance ? (
            <Emphasis kind="caption" text={tolerance} testID={`${tab}-failures`} />
          ) : (
            <Figure kind="value" testID={`${tab}-failures`} />
          )}
        </FigureRow>
        {children}
        {result.warnings.length > 0 && (
          <View className="-mb-3 -mt-1.5 flex-row flex-wrap items-start gap-x-2">
            {result.warnings.map(({ code }) => (
              <CautionBadge key={code} code={code} testID={`${tab}-caution`} />
            ))}
          </View>
        )}
      </View>
    </Card>
  )
}
