import { classic, nas } from './configs'

const MIXED_SIZES = [30, 1, 8, null, 4, 18, 7.68]

export const TOUR_RECORDS = {
  classic: classic('RAID5', 4),
  nas: nas(
    'SNAPRAID',
    Array.from({ length: 30 }, (_, bay) => MIXED_SIZES[bay % 7]),
  ),
}

/** Every screen, sheet and kind of card, each reached by its taps from the one before. */
const STOPS = [
  ['Classic with a caution', ''],
  ['the level picker', 'classic-level'],
  ['an invalid setup', 'option-RAID60'],
  ['a groups picker with no split', 'classic-groups'],
  ['the drive picker', 'sheet-close classic-drives'],
  ['the groups picker', 'option-24 classic-groups'],
  ['server sizes', 'option-3 classic-size sizes-server'],
  ['a suggested size', 'custom-size=278.8GB'],
  ['a refused size', 'custom-size=960 custom-size-apply custom-size'],
  ['the spares picker', 'custom-size=15.36 custom-size-apply classic-spares'],
  ['spares and lost groups', 'option-2 drive-1 drive-2 drive-3 drive-9 drive-10 drive-11'],
  ['RAID 10 on 24 drives', 'classic-level option-RAID10 drive-1 odds-more'],
  ['a wide RAID-Z', 'classic-level option-Z1 classic-groups option-1 working-more?'],
  ['a large rebuild', 'classic-size option-7.68'],
  ['the target', 'classic-target target-headroom'],
  ['a typed target', 'target-amount=100'],
  ['a refused target', 'target-amount=0'],
  ['a target out of reach', 'target-amount=2400'],
  ["a level's info", 'target-amount=100 target-4x61.44 classic-info'],
  ['NAS with advice', 'back tab-nas'],
  ["a bay's picker", 'nas-save bay-0'],
  ['the bay count picker', 'option-empty nas-bays'],
  ['the system picker', 'sheet-close nas-system'],
  ['a change from the baseline', 'option-RAIDZ3'],
  ['Compare', 'nas-compare'],
  ['an invalid NAS', 'compare-SHR'],
  [
    "a real product's limit, and Undo",
    'nas-system option-UNRAID bay-0 fill-empty option-8 nas-save',
  ],
  ['an upgrade that was tried', 'nas-upgrade'],
  ["a system's info", 'nas-info'],
  ['Learn', 'back tab-learn'],
  ['the language picker', 'learn-language'],
]

/** `id=text` types, and `id?` taps a control that not every layout has. */
export async function tour(user, atEachStop) {
  for (const [name, steps] of STOPS) {
    for (const step of steps.split(' ')) {
      const [testID, text] = step.split(/[=?]/)
      if (text) await user.type(testID, text)
      else if (step === testID || (await user.sees(testID))) await user.tap(testID)
    }
    await atEachStop(name)
  }
}
