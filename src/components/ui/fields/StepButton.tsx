import { useEffect, useEffectEvent, useState, type ReactNode } from 'react'
import Icon from '../Icon'
import Touchable from '../Touchable'

const HOLD_MS = 350
const REPEAT_MS = 110

interface Props {
  icon: 'plus' | 'minus'
  label: string
  disabled: boolean
  repeats: boolean
  onStep: () => void
  testID: string
}

export default function StepButton(props: Props): ReactNode {
  const { icon, label, disabled, repeats, onStep, testID } = props
  const [held, setHeld] = useState(false)
  // A button that is disabled in mid-press may never hear of its release.
  if (held && (disabled || !repeats)) setHeld(false)

  const stepAgain = useEffectEvent(onStep)
  useEffect(() => {
    if (!held) return
    const timer = setInterval(() => stepAgain(), REPEAT_MS)
    return () => clearInterval(timer)
  }, [held])

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      repeatable={repeats}
      onPress={onStep}
      delayLongPress={HOLD_MS}
      onLongPress={() => {
        onStep()
        setHeld(true)
      }}
      onPressOut={() => setHeld(false)}
      testID={testID}
      className={`min-h-touch w-touch items-center justify-center ${disabled ? 'opacity-30' : ''}`}
    >
      <Icon name={icon} color={disabled ? 'muted' : 'accent'} />
    </Touchable>
  )
}
