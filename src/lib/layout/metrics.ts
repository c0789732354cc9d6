export const TWO_PANE_WIDTH = 700

/** Below this, a phone's narrowest fields take smaller text. */
export const ROOMY_WIDTH = 380

/** React Native cannot see a hinge, so every wide window keeps this much clear at its centre. */
export const GUTTER = 48

export const SIDE_MARGIN = 16
export const TOUCH_SIZE = 44

/** Text that cannot scroll away, such as a tab's, stops growing here, as the system's does. */
export const LARGEST_BAR_SCALE = 1.5

/** A card's padding and border, on one side. */
export const CARD_INSET = 15

/** As a scroll's throttle, in ms. With a longer one, Android drops the last event of a fling. */
export const EVERY_FRAME = 16

/** Time enough for a phone to put a commit on the screen. */
export const MOUNT_MS = 50
