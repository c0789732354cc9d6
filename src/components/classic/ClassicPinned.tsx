import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { classicSetup } from '@/stores/classicStore'
import PinnedResult from '../result/PinnedResult'

export default function ClassicPinned(): ReactNode {
  const { result } = useStore(classicSetup)
  return <PinnedResult result={result} />
}
