import type { ReactNode } from 'react'
import { choiceState } from '@/lib/a11y/states'
import { NO_FIGURE } from '@/lib/i18n/words'
import { useLargeText } from '@/lib/layout/useLargeText'
import AppText from '../AppText'
import Icon from '../Icon'
import Touchable from '../Touchable'
import type { OptionProps } from './option'

interface Props extends OptionProps {
  /** A card of its own, where the usual row is one line of a list. */
  framed?: boolean
}

export default function OptionRow(props: Props): ReactNode {
  const { name, lead, detail, caution, figure, note, chosen, framed, onPress, onLayout, testID } =
    props
  const nameStyle = { flexGrow: 1, flexBasis: useLargeText() ? '100%' : '45%' } as const
  const color = chosen ? 'accent' : figure === null ? 'muted' : undefined
  return (
    <Touchable
      {...choiceState(chosen)}
      onPress={onPress}
      onLayout={onLayout}
      testID={testID}
      className={`min-h-[46px] flex-row flex-wrap content-center items-center justify-end gap-x-2 border-border ${framed ? 'grow rounded-card border bg-card px-3.5 py-2.5' : 'border-t py-1.5'}`}
    >
      <AppText kind="value" color={color} style={nameStyle}>
        {name}
        {lead && <AppText kind="strong">{`\n${lead}`}</AppText>}
        {detail && <AppText kind="caption">{`\n${detail}`}</AppText>}
        {!!caution && <AppText kind="caption" color="caution">{`\n${caution}`}</AppText>}
      </AppText>
      {chosen && <Icon name="tick" color="accent" />}
      {figure !== undefined && (
        <AppText aria-hidden={figure === null} kind="value" color={color} align="right">
          {figure ?? NO_FIGURE}
          {note && <AppText kind="caption">{`\n${note}`}</AppText>}
        </AppText>
      )}
    </Touchable>
  )
}
