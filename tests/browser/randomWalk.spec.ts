import { expect, test } from './support/app'

const LEGS = 40
const ACTIONS_A_LEG = 50

/** Runs before the app: seeded chance, and storage that fails when `faults` says so. */
function installFaults() {
  let state = 2654435761 * (1 + Number(sessionStorage.leg ?? 0))
  window.chance = () => (state = ((state % 2147483647) * 48271) % 2147483647) / 2147483647
  window.confirm = () => window.chance() < 0.5
  window.faults = { getItem: Number(sessionStorage.readFaults ?? 0), setItem: 0.3, removeItem: 0.3 }
  for (const method of Object.keys(window.faults)) {
    const real = Storage.prototype[method]
    Storage.prototype[method] = function (...args) {
      if (window.chance() < window.faults[method]) throw new Error('Storage failed')
      return real.apply(this, args)
    }
  }
}

/** Runs in the page: presses controls at random, a kind at a time so that 30 bays weigh as one. */
async function walk(actions) {
  const TYPED = [
    '7,68',
    '0.1',
    '100',
    '.333 tb',
    '600',
    '960 GB',
    '8.909 TiB',
    '1,200',
    '',
    'abc',
    '-1',
  ]
  const pick = (items) => items[Math.floor(window.chance() * items.length)]
  const kindOf = (control) => control.dataset.testid.replace(/-(\d.*|[A-Z].*)$/, '')
  const used = []

  for (let action = 0; action < actions; action++) {
    const root = document.querySelector('[aria-modal]') ?? document
    const controls = [
      ...root.querySelectorAll('button:enabled, input, [role=radio], [role=switch], [role=tab]'),
    ].filter((control) => control.checkVisibility())
    const kind = pick([...new Set(controls.map(kindOf))])
    const control = pick(controls.filter((each) => kindOf(each) === kind))

    if (control.tagName === 'INPUT') {
      control.select()
      document.execCommand('insertText', false, pick(TYPED))
    } else control.click()
    used.push(kind)
    await new Promise((resolve) => setTimeout(resolve))

    const broken = document.body.textContent.match(
      /.{0,30}(NaN|undefined|null\b|Infinity|∞|{{|<b>).{0,30}/,
    )
    if (broken) throw new Error(`After ${control.dataset.testid}: ${broken[0]}`)
  }
  return used
}

test('2,000 random actions, with failing storage and relaunches', async ({ app, page }) => {
  const shownText = () => app.byId('pane-first').filter({ visible: true }).innerText()
  const activeTab = () => page.getByRole('tab', { selected: true }).getAttribute('data-testid')
  const readTabs = async () => {
    const texts = []
    for (const tab of ['tab-nas', 'tab-classic', 'tab-learn']) {
      await app.tap(tab)
      // What is never stored is put away first.
      for (const testID of ['array-reset', 'nas-undo'])
        if (await app.byId(testID).isVisible()) await app.tap(testID)
      if (
        (await page
          .getByTestId(/^odds-\d/)
          .filter({ visible: true })
          .count()) > 3
      )
        await app.tap('odds-more')
      texts.push(await shownText())
    }
    return texts
  }
  const relaunch = async (leg, readFaults) => {
    await page.evaluate((next) => Object.assign(sessionStorage, next), { leg, readFaults })
    await page.reload()
    await app.byId('tab-classic').waitFor()
  }

  await page.addInitScript(installFaults)
  await app.open()
  const used = new Set()

  for (let leg = 1; leg <= LEGS; leg++) {
    for (const kind of await page.evaluate(walk, ACTIONS_A_LEG)) used.add(kind)

    // Of every four legs, one ends in a launch whose reads fail, and the next just ends.
    if (leg % 4 < 2) {
      await relaunch(leg, leg % 4 === 0 ? 0.5 : 0)
      continue
    }

    await page.evaluate(() => Object.assign(window.faults, { setItem: 0, removeItem: 0 }))
    for (const way of ['sheet-close', 'back'])
      if (await app.byId(way).isVisible()) await app.tap(way)
    const before = await readTabs()
    const lastTab = leg % 2 ? 'tab-nas' : 'tab-classic'
    await app.tap(lastTab)
    await relaunch(leg, 0)
    expect(await activeTab()).toBe(lastTab)
    expect(await readTabs()).toEqual(before)
    await app.tap(lastTab)
  }

  const features = [
    'classic-fix',
    'drive',
    'custom-size',
    'classic-spares',
    'sizes-server',
    'unit',
    'target-amount',
    'target',
    'nas-bays',
    'fill-all',
    'nas-undo',
    'bay',
    'nas-upgrade',
    'nas-revert',
    'compare',
    'learn',
  ]
  expect([...used]).toEqual(expect.arrayContaining(features))
})
