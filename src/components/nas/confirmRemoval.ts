import type { Words } from '@/lib/i18n/words'
import { askToConfirm } from '@/lib/input/confirm'
import type { ConfirmRemoval } from '@/stores/nasStore'

/** The question that names each drive that would go. */
export function confirmRemoval(
  { t, driveSize }: Words,
  wording: 'removal' | 'replacement' = 'removal',
): ConfirmRemoval {
  return (drives, onAccept) =>
    askToConfirm({
      title: t(`${wording}.title`, { count: drives.length }),
      message: drives
        .map(({ index, sizeTB }) =>
          t('bay.holding', { number: index + 1, size: driveSize(sizeTB) }),
        )
        .join('\n'),
      acceptLabel: t(`${wording}.accept`),
      cancelLabel: t('action.cancel'),
      onAccept,
    })
}
