import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { classicSetup } from '@/stores/classicStore'
import WideRaidzNotice from '../WideRaidzNotice'
import RebuildNotice from './RebuildNotice'

export default function ClassicCautions(): ReactNode {
  const warnings = useStore(classicSetup, ({ result }) => result.warnings)
  return warnings.map((warning) =>
    warning.code === 'REBUILD_RISK' ? (
      <RebuildNotice key={warning.code} warning={warning} />
    ) : (
      <WideRaidzNotice key={warning.code} width={warning.width} />
    ),
  )
}
