export interface Window {
  width: number
  height: number
  insets: { top: number; right: number; bottom: number; left: number }
  /** The height of the number pad. */
  keyboard: number
}

export interface Device {
  platform: 'ios' | 'android'
  window: Window
  fontScale: number
  locale: string
  scheme: 'light' | 'dark'
}

function window(
  width: number,
  height: number,
  [top, side, bottom]: number[],
  keyboard: number,
): Window {
  return { width, height, insets: { top, right: side, bottom, left: side }, keyboard }
}

export const WINDOWS = {
  tiny: window(320, 568, [20, 0, 0], 216),
  narrow: window(360, 780, [24, 0, 24], 280),
  small: window(375, 667, [20, 0, 0], 216),
  smallOnItsSide: window(667, 375, [0, 0, 0], 162),
  phone: window(390, 844, [47, 0, 34], 291),
  phoneOnItsSide: window(844, 390, [0, 47, 21], 209),
  tablet: window(768, 1024, [24, 0, 20], 320),
  tabletOnItsSide: window(1024, 768, [24, 0, 20], 408),
  folded: window(540, 720, [24, 0, 24], 300),
  unfolded: window(1114, 720, [24, 0, 24], 300),
}
