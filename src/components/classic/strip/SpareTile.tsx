import { memo, type ReactNode } from 'react'
import { useWords } from '@/lib/i18n/words'
import { usePalette } from '@/lib/theme/usePalette'
import RoleFill, { roleFrame } from '../../result/RoleFill'
import AppText from '../../ui/AppText'
import Spoken from '../../ui/Spoken'
import { TILE } from './DriveTile'
import { spanStyle, type Span } from './stripLayout'

interface Props extends Span {
  number: number
  sizeTB: number
}

function SpareTile({ number, sizeTB, ...span }: Props): ReactNode {
  const { t, driveSize } = useWords()
  const palette = usePalette()
  return (
    <Spoken
      role="img"
      aria-label={t('drive.spokenSpare', { number, size: driveSize(sizeTB) })}
      testID={`spare-${number}`}
      style={{ ...TILE, ...roleFrame(palette, 'unused'), ...spanStyle(span) }}
    >
      <AppText kind="strong">{number}</AppText>
      <RoleFill role="unused" />
    </Spoken>
  )
}

export default memo(SpareTile)
