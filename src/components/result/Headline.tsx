import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { Result } from '@/engine'
import { withUnit } from '@/lib/i18n/numbers'
import { useWords } from '@/lib/i18n/words'
import { useTextRoom } from '@/lib/layout/textRoom'
import AppText from '../ui/AppText'
import Spoken from '../ui/Spoken'
import EfficiencyRing from './EfficiencyRing'
import Figure from './Figure'
import { layOutHeadline } from './headlineLayout'

const BESIDE = { flexGrow: 1, maxWidth: '100%' } as const
const BELOW = { width: '100%' } as const
/** Puts Raw on Usable's baseline, and keeps the card as tall at either size. */
const BASELINES = {
  hero: {},
  longHero: { marginVertical: 7 },
  raw: { paddingTop: 19 },
}

interface Props {
  result: Result
  tab: 'classic' | 'nas'
  raidz: boolean
}

export default function Headline({ result, tab, raidz }: Props): ReactNode {
  const { t, number, tb, tib } = useWords()
  const { room, fontScale } = useTextRoom()
  const { valid, usableTB, rawTB, reportedTiB, efficiency } = result
  const [usable, unit, raw] = [number(usableTB), withUnit('', t('unit.tb')), tb(rawTB)]
  const labels = {
    usable: t('result.usable'),
    raw: t('result.raw'),
    efficiency: t('result.efficiency'),
  }
  const { kinds, ringSize, ringBeside, rawBeside } = layOutHeadline(
    { usable, unit, raw, labels },
    room,
    fontScale,
  )

  const rawFigure = (
    <Spoken style={rawBeside ? BESIDE : { ...BELOW, paddingTop: 6 }}>
      <AppText kind="caption">{labels.raw}</AppText>
      <Figure kind={kinds.raw} style={rawBeside && BASELINES.raw} testID={`${tab}-raw`}>
        {valid && raw}
      </Figure>
    </Spoken>
  )

  return (
    <View className={`items-start gap-2 ${ringBeside ? 'flex-row web:flex-wrap' : ''}`}>
      <View
        className={`flex-row flex-wrap content-between items-start gap-x-2 self-stretch ${ringBeside ? 'flex-1 web:min-w-min' : ''}`}
      >
        <Spoken style={BESIDE}>
          <AppText kind="caption">{labels.usable}</AppText>
          <Figure kind={kinds.usable} style={BASELINES[kinds.usable]} testID={`${tab}-usable`}>
            {valid && (
              <>
                {usable}
                <AppText kind={kinds.raw}>{unit}</AppText>
              </>
            )}
          </Figure>
        </Spoken>
        {rawBeside && rawFigure}
        <Figure kind="note" style={BELOW} testID={`${tab}-tib`}>
          {valid && t(raidz ? 'result.beforeZfs' : 'result.reported', { size: tib(reportedTiB) })}
        </Figure>
        {!rawBeside && rawFigure}
      </View>
      <EfficiencyRing efficiency={efficiency} size={ringSize} testID={`${tab}-efficiency`} />
    </View>
  )
}
