import { calculateClassic, hasGroups, sparesOf, type ClassicConfig, type Target } from '@/engine'
import type { Words } from '@/lib/i18n/words'
import type { Option } from '../../ui/sheet/option'

/** Its figure is in the target's unit, and the other unit is among the details. */
export function targetOption(
  { t, tb, tib, driveSize }: Words,
  setup: ClassicConfig,
  unit?: Target['unit'],
): Option<ClassicConfig> {
  const { level, driveCount, driveSizeTB, groupCount } = setup
  const { usableTB, rawTB, reportedTiB, openZfsTiB, warnings } = calculateClassic(setup)
  const shown = tib(openZfsTiB ?? reportedTiB)
  const spares = sparesOf(setup)

  const facts = [
    hasGroups(level) && t('target.split', { count: groupCount, width: driveCount / groupCount }),
    spares > 0 && t('target.spares', { count: spares }),
    t('target.raw', { size: tb(rawTB) }),
    unit === 'TiB'
      ? tb(usableTB)
      : openZfsTiB === null
        ? shown
        : t('picker.inZfsList', { size: shown }),
  ]
  return {
    value: setup,
    name: `${driveCount} × ${driveSize(driveSizeTB)}`,
    detail: facts.filter(Boolean).join(' · '),
    caution: warnings.map(({ code }) => t(`caution.${code}`)).join(' · ') || undefined,
    figure: unit === 'TiB' ? shown : tb(usableTB),
    note: unit === 'TiB' && openZfsTiB !== null ? 'zfs list' : undefined,
    testID: `target-${driveCount}x${driveSizeTB}`,
  }
}
