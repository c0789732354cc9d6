import { memo, type ReactNode } from 'react'
import FigureRow from '../result/FigureRow'
import AppText from '../ui/AppText'

interface Props {
  label: string
  figure: string
  testID: string
}

function SpeedRow({ label, figure, testID }: Props): ReactNode {
  return (
    <FigureRow label={label} small>
      <AppText kind="strong" style={{ marginLeft: 'auto' }} testID={testID}>
        {figure}
      </AppText>
    </FigureRow>
  )
}

export default memo(SpeedRow)
