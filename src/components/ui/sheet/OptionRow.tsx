import type { ReactNode } from 'react'
import type { ViewStyle } from 'react-native'
import { choiceState } from '@/lib/a11y/states'
import { NO_FIGURE } from '@/lib/i18n/words'
import { useLargeText } from '@/lib/layout/textRoom'
import { usePalette } from '@/lib/theme/usePalette'
import AppText from '../AppText'
import Icon from '../Icon'
import Touchable from '../Touchable'
import type { OptionProps } from './option'

const ROW: ViewStyle = {
  minHeight: 46,
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignContent: 'center',
  alignItems: 'center',
  justifyContent: 'flex-end',
  columnGap: 8,
}
const LINE: ViewStyle = { borderTopWidth: 1, paddingVertical: 6 }
const CARD: ViewStyle = {
  flexGrow: 1,
  borderRadius: 12,
  borderWidth: 1,
  paddingHorizontal: 14,
  paddingVertical: 10,
}

interface Props extends OptionProps {
  /** A card of its own, where the usual row is one line of a list. */
  framed?: boolean
}

export default function OptionRow(props: Props): ReactNode {
  const { name, lead, detail, caution, figure, note, chosen, framed, onPress, onLayout, testID } =
    props
  const nameStyle = { flexGrow: 1, flexBasis: useLargeText() ? '100%' : '45%' } as const
  const { border, card } = usePalette()
  const color = chosen ? 'accent' : figure === null ? 'muted' : undefined
  return (
    <Touchable
      {...choiceState(chosen)}
      onPress={onPress}
      onLayout={onLayout}
      testID={testID}
      style={{
        ...ROW,
        borderColor: border,
        ...(framed ? { ...CARD, backgroundColor: card } : LINE),
      }}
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
