import { useState, type ComponentType, type ReactNode } from 'react'
import { useClassicStore } from '@/stores/classicStore'
import DriveSizePicker from './pickers/DriveSizePicker'
import DrivesPicker from './pickers/DrivesPicker'
import GroupsPicker from './pickers/GroupsPicker'
import LevelPicker from './pickers/LevelPicker'
import type { PickerProps } from './pickers/props'
import SparesPicker from './pickers/SparesPicker'
import TargetPicker from './pickers/TargetPicker'

const PICKERS = {
  level: LevelPicker,
  size: DriveSizePicker,
  drives: DrivesPicker,
  groups: GroupsPicker,
  spares: SparesPicker,
  target: TargetPicker,
} satisfies Record<string, ComponentType<PickerProps>>

export type ClassicPickerName = keyof typeof PICKERS

interface Props {
  name: ClassicPickerName
  onClose: () => void
}

export default function ClassicPicker({ name, onClose }: Props): ReactNode {
  // As it was on opening, so that the options do not change while the sheet slides out.
  const [config] = useState(useClassicStore.getState)
  const Picker = PICKERS[name]
  return <Picker config={config} onClose={onClose} />
}
