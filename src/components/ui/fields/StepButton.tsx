import { useEffect, useEffectEvent, useState, type ReactNode } from 'react'
import { AppState } from 'react-native'
import { pressCount } from '@/lib/input/presses'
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

/** Held, it repeats until it is released, another control is pressed or the app is left. */
export default function StepButton(props: Props): ReactNode {
  const { icon, label, disabled, repeats, onStep, testID } = props
  const [held, setHeld] = useState(false)
  // A button that is disabled in mid-press may never hear of its release.
  if (held && (disabled || !repeats)) setHeld(false)

  const stepAgain = useEffectEvent(onStep)
  useEffect(() => {
    if (!held) return
    const stop = (): void => setHeld(false)
    const presses = pressCount()
    const timer = setInterval(() => (pressCount() === presses ? stepAgain() : stop()), REPEAT_MS)
    const leaving = AppState.addEventListener('change', stop)
    return () => {
      clearInterval(timer)
      leaving.remove()
    }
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
      className="min-h-touch w-touch items-center justify-center"
    >
      <Icon name={icon} color="accent" />
    </Touchable>
  )
}
