// Draws the app's icons into assets/: three drives, the last of them parity.
import { chromium } from '@playwright/test'
import { PALETTES } from '../src/lib/theme/palette'
import { LAUNCH_OPTIONS } from './browser'

const { accent, parity, page: white } = PALETTES.light

function drives(dataColor: string, parityColor: string, scale: number): string {
  const drive = (x: number, color: string, holes: string): string =>
    `<path fill="${color}" fill-rule="evenodd" d="M${x} -22a5 5 0 0 1 5-5h7a5 5 0 0 1 5 5v44a5 5 0 0 1-5 5h-7a5 5 0 0 1-5-5z${holes}"/>`
  const hole = (x: number, y: number): string =>
    `M${x + 5.7} ${y}a2.8 2.8 0 1 0 5.6 0a2.8 2.8 0 1 0-5.6 0z`
  return `<g transform="scale(${scale})">
    ${drive(-30, dataColor, hole(-30, 18))}${drive(-8.5, dataColor, hole(-8.5, 18))}
    ${drive(13, parityColor, [-18, -6, 6, 18].map((y) => hole(13, y)).join(''))}</g>`
}

const plate = (radius: number): string =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${accent}"/>`

// Android masks an adaptive icon down to its middle 61%.
const ADAPTIVE_SCALE = 0.72

const IMAGES = [
  { name: 'icon', size: 1024, drawing: plate(0) + drives(white, parity, 1) },
  { name: 'icon-foreground', size: 1024, drawing: drives(white, parity, ADAPTIVE_SCALE) },
  { name: 'icon-monochrome', size: 1024, drawing: drives(white, white, ADAPTIVE_SCALE) },
  { name: 'splash', size: 512, drawing: plate(22) + drives(white, parity, 1) },
  { name: 'favicon', size: 48, drawing: plate(22) + drives(white, parity, 1.2) },
]

async function main(): Promise<void> {
  const browser = await chromium.launch(LAUNCH_OPTIONS)
  for (const { name, size, drawing } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } })
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="-50 -50 100 100">${drawing}</svg>`,
    )
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true })
  }
  await browser.close()
}

void main()
