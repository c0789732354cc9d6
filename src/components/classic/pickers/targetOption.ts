import {
  calculateClassic,
  hasGroups,
  LEVEL_RULES,
  sparesOf,
  type ClassicConfig,
  type Target,
} from '@/engine'
import type { Words } from '@/lib/i18n/words'
import { TOPIC_NAMES } from '@/lib/topics/names'
import type { Option } from '../../ui/sheet/option'

/** Its figure is in the target's unit, with the other unit under it. */
export function targetOption(
  words: Words,
  setup: ClassicConfig,
  unit?: Target['unit'],
): Option<ClassicConfig> {
  const { t, tb, tib, driveSize } = words
  const { level, driveCount, driveSizeTB, groupCount } = setup
  const { usableTB, rawTB, reportedTiB, openZfsTiB, warnings } = calculateClassic(setup)
  const [inTB, inTiB] = [tb(usableTB), tib(openZfsTiB ?? reportedTiB)]
  const raw = t('target.raw', { size: tb(rawTB) })
  const split =
    hasGroups(level) && t('target.split', { count: groupCount, width: driveCount / groupCount })

  return {
    value: setup,
    name: `${driveCount} × ${driveSize(driveSizeTB)}`,
    detail: split ? `${split} · ${raw}` : raw,
    caution: warnings.map(({ code }) => t(`caution.${code}`)).join(' · ') || undefined,
    figure: unit === 'TiB' ? inTiB : inTB,
    note: unit === 'TiB' ? inTB : inTiB,
    testID: `target-${driveCount}x${driveSizeTB}`,
  }
}

/** What all the rows have in common. */
export function targetKey({ t }: Words, config: ClassicConfig): string {
  const count = sparesOf(config)
  const notes = [
    count > 0 && t('target.spares', { count }),
    LEVEL_RULES[config.level].raidz && t('target.zfsKey'),
  ]
  return [TOPIC_NAMES[config.level], ...notes.filter(Boolean)].join(' · ')
}
