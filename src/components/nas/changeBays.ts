import { BAY_RANGE, drivesBeyond, SYSTEM_RULES, withBayCount, type Bay } from '@/engine'
import type { Words } from '@/lib/i18n/words'
import { askToConfirm } from '@/lib/input/confirm'
import { changeNas, useNasStore } from '@/stores/nasStore'

/** Sets the bays, after a confirmation that names any drives that no longer fit. */
export function changeBays({ t, tb }: Words, bays: Bay[]): void {
  const dropped = drivesBeyond(useNasStore.getState().bays, bays.length)
  const apply = (): void => changeNas({ bays })
  if (dropped.length === 0) return apply()

  askToConfirm({
    title: t('removal.title', { count: dropped.length }),
    message: dropped
      .map(({ index, sizeTB }) => t('bay.holding', { number: index + 1, size: tb(sizeTB) }))
      .join('\n'),
    acceptLabel: t('removal.accept'),
    cancelLabel: t('action.cancel'),
    onAccept: apply,
  })
}

/** A count above the system's limit, such as 20 bays on a Synology, comes down a step at a time. */
export function stepBays(words: Words, by: number): void {
  const { system, bays } = useNasStore.getState()
  const count = bays.length + by
  const allowed = by > 0 ? count <= SYSTEM_RULES[system].maxBays : count >= BAY_RANGE.min
  if (allowed) changeBays(words, withBayCount(bays, count))
}
