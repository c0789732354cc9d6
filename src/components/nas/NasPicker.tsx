import { useState, type ReactNode } from 'react'
import { useNasStore } from '@/stores/nasStore'
import BayCountPicker from './pickers/BayCountPicker'
import BayPicker from './pickers/BayPicker'
import SystemPicker from './pickers/SystemPicker'

const PICKERS = { system: SystemPicker, bays: BayCountPicker }

/** A number is the index of a bay. */
export type NasPickerName = keyof typeof PICKERS | number

interface Props {
  name: NasPickerName
  onClose: () => void
}

export default function NasPicker({ name, onClose }: Props): ReactNode {
  const [config] = useState(useNasStore.getState)
  if (typeof name === 'number')
    return <BayPicker bays={config.bays} index={name} onClose={onClose} />
  const Picker = PICKERS[name]
  return <Picker config={config} onClose={onClose} />
}
