import type { ClassicConfig } from '@/engine'

export interface PickerProps {
  config: ClassicConfig
  onClose: () => void
}
