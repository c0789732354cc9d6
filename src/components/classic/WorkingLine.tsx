import { memo, type ReactNode } from 'react'
import AppText from '../ui/AppText'
import Spoken from '../ui/Spoken'

export const IN_TIB = '× 10¹² ÷ 2⁴⁰'

interface Props {
  label: string
  how?: string
  figure: string
}

function WorkingLine({ label, how, figure }: Props): ReactNode {
  return (
    <Spoken className="flex-row flex-wrap items-center justify-between gap-x-3">
      <AppText kind="note" color="ink">
        {label}
      </AppText>
      <AppText kind="value" className="ml-auto">
        {figure}
      </AppText>
      {how && (
        <AppText kind="caption" className="w-full">
          {how}
        </AppText>
      )}
    </Spoken>
  )
}

export default memo(WorkingLine)
