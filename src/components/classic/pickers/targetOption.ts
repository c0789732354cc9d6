import {
  calculateClassic,
  hasGroups,
  nearestValid,
  shownSpace,
  sparesOf,
  toGB,
  type ClassicConfig,
  type Target,
} from '@/engine'
import { cautionNames, sideBySide } from '@/lib/i18n/phrases'
import type { Words } from '@/lib/i18n/words'
import type { Option } from '../../ui/sheet/option'

/** Its figure is in the target's unit, with the other unit under it. */
export function targetOption(
  words: Words,
  setup: ClassicConfig,
  unit: Target['unit'],
): Option<ClassicConfig> {
  const { t, tb, tib, driveSize } = words
  const { level, driveCount, driveSizeTB, groupCount } = setup
  const { geometry } = nearestValid(setup)
  const result = calculateClassic(setup)
  const inTB = tb(shownSpace(level, geometry, toGB(driveSizeTB), 'TB'))
  const inTiB = tib(shownSpace(level, geometry, toGB(driveSizeTB), 'TiB'))
  const spares = sparesOf(setup)
  const array = `${driveCount} × ${driveSize(driveSizeTB)}`
  const facts = [
    spares > 0 && t('target.inAll', { count: driveCount + spares }),
    hasGroups(level) && t('target.split', { count: groupCount, width: geometry.width }),
    t('target.raw', { size: tb(result.rawTB) }),
  ]

  return {
    value: setup,
    name: spares > 0 ? t('target.withSpares', { array, count: spares }) : array,
    detail: sideBySide(facts),
    caution: cautionNames(words, result),
    figure: unit === 'TiB' ? inTiB : inTB,
    note: unit === 'TiB' ? inTB : inTiB,
    testID: `target-${driveCount}x${driveSizeTB}`,
  }
}
