import { useRef, type ReactNode } from 'react'
import { Platform, View, type ViewProps } from 'react-native'
import type { Range } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import type { Opener } from '@/lib/input/usePicker'
import AppText from '../AppText'
import Icon from '../Icon'
import Spoken from '../Spoken'
import Touchable from '../Touchable'
import Field, { type FieldProps } from './Field'
import StepButton from './StepButton'

const IS_WEB = Platform.OS === 'web'
const VALUE_BOX = 'min-w-touch grow flex-row items-center gap-0.5 justify-center'
const CHEVRON = <Icon name="down" color="secondary" size={16} />

interface Props extends FieldProps {
  value: number
  range: Range
  onStep: (by: 1 | -1) => void
  onOpen?: (opener: Opener) => void
  /** False when the next step down asks a question, which a held button must not repeat. */
  repeatsDown?: boolean
  testID: string
}

export default function Stepper(props: Props): ReactNode {
  const { label, share, value, range, onStep, onOpen, repeatsDown = true, testID } = props
  const { t } = useWords()
  const opener = useRef<View>(null)
  const [atMin, atMax] = [value <= range.min, value >= range.max]

  const increase = t('action.increase', { name: label })
  const decrease = t('action.decrease', { name: label })
  const open = (): void => onOpen?.(opener)

  // Screen readers on a phone adjust the whole control; a browser's slider cannot hold buttons.
  const wholeControl: ViewProps = IS_WEB
    ? { role: 'group' }
    : {
        accessibilityRole: 'adjustable',
        accessibilityValue: { text: String(value) },
        accessibilityActions: [
          { name: 'increment', label: increase },
          { name: 'decrement', label: decrease },
          // A double tap is this action to TalkBack, and onAccessibilityTap to VoiceOver.
          ...(onOpen && Platform.OS === 'android' ? [{ name: 'activate' }] : []),
        ],
        onAccessibilityTap: open,
        onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
          if (actionName === 'activate') open()
          if (actionName === 'increment' && !atMax) onStep(1)
          if (actionName === 'decrement' && !atMin) onStep(-1)
        },
      }
  const valueText = <AppText kind="value">{value}</AppText>

  return (
    <Field label={label} share={share}>
      <Spoken
        ref={IS_WEB ? undefined : opener}
        aria-label={label}
        {...wholeControl}
        className="flex-row rounded-field border border-border bg-field"
      >
        <StepButton
          icon="minus"
          label={decrease}
          disabled={atMin}
          repeats={repeatsDown}
          onStep={() => onStep(-1)}
          testID={`${testID}-down`}
        />
        {onOpen ? (
          <Touchable
            ref={IS_WEB ? opener : undefined}
            aria-label={t('field.spoken', { label, value })}
            onPress={open}
            testID={testID}
            className={`${VALUE_BOX} border-x border-border`}
          >
            {valueText}
            {CHEVRON}
          </Touchable>
        ) : (
          <View testID={testID} className={VALUE_BOX}>
            {valueText}
          </View>
        )}
        <StepButton
          icon="plus"
          label={increase}
          disabled={atMax}
          repeats
          onStep={() => onStep(1)}
          testID={`${testID}-up`}
        />
      </Spoken>
    </Field>
  )
}
