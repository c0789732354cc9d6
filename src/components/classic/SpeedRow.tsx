import { memo, type ReactNode } from 'react'
import Figure from '../result/Figure'
import FigureRow from '../result/FigureRow'

interface Props {
  label: string
  figure: string
  testID: string
}

function SpeedRow({ label, figure, testID }: Props): ReactNode {
  return (
    <FigureRow label={label} small>
      <Figure kind="strong" testID={testID}>
        {figure}
      </Figure>
    </FigureRow>
  )
}

export default memo(SpeedRow)
