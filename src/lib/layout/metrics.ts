export const TWO_PANE_WIDTH = 700

/** React Native cannot see a hinge, so every wide window keeps this much clear at its centre. */
export const GUTTER = 48

export const SIDE_MARGIN = 16

/** A card's padding and border, on one side. */
export const CARD_INSET = 15
