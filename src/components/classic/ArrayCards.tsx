import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { drawnArray } from '@/stores/classicStore'
import SpeedCard from './SpeedCard'
import DriveStrip from './strip/DriveStrip'

export default function ArrayCards(): ReactNode {
  const { config, geometry, result } = useStore(drawnArray)
  const { groups, width, tolerance } = geometry
  return (
    <>
      <DriveStrip config={config} geometry={geometry} segments={result.segments} />
      <SpeedCard
        level={config.level}
        driveSizeTB={config.driveSizeTB}
        groups={groups}
        width={width}
        tolerance={tolerance}
      />
    </>
  )
}
