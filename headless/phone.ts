import { readdirSync, readFileSync } from 'node:fs'
import { constants, createContext, Script } from 'node:vm'
import { loadYoga, type Yoga } from 'yoga-layout/load'
import { Clock } from './clock'
import { WINDOWS, type Device } from './devices'
import { hostGlobals } from './globals'
import { layoutEngine } from './layout'
import { metricsOf } from './modules'
import { Surface } from './surface'
import type { ShadowNode, View } from './views'

/** Outlasts a double tap, a sheet's slide and the spoken result. */
const REST_MS = 500
const RUN_TASK = new Script('task()')
const AS_ON_HERMES = new Script(
  'delete Intl.PluralRules; delete Intl.ListFormat; delete Array.prototype.toSorted',
)
const USUAL_DEVICE: Device = {
  platform: 'ios',
  window: WINDOWS.phone,
  fontScale: 1,
  locale: 'en-US',
  scheme: 'light',
}

export interface Launch extends Partial<Device> {
  /** By their names, without the format's prefix. */
  records?: Record<string, unknown>
  /** The folder that holds each platform's export. */
  dist?: string
  /** Ends a task that hangs. The watch costs time, so the benchmark does without. */
  timeoutMs?: number
}

const bundles = new Map<string, Script>()

/** Boots a production bundle, in a realm of its own. */
export async function launch({
  records = {},
  dist = 'dist',
  timeoutMs,
  ...given
}: Launch): Promise<Phone> {
  const phone = new Phone(await loadYoga(), { ...USUAL_DEVICE, ...given }, timeoutMs)
  for (const [name, record] of Object.entries(records))
    phone.stored.set(`v1/${name}`, JSON.stringify(record))

  const folder = `${dist}/${phone.device.platform}/_expo/static/js/${phone.device.platform}`
  const filename = `${folder}/${readdirSync(folder)[0]}`
  if (!bundles.has(filename))
    bundles.set(filename, new Script(readFileSync(filename, 'utf8'), { filename }))
  phone.boot(bundles.get(filename)!)
  return phone
}

/** The native side of a running app. */
export class Phone {
  readonly clock = new Clock()
  readonly surface: Surface
  readonly stored = new Map<string, string>()
  /** Errors and warnings. */
  readonly problems: string[] = []
  readonly announced: string[] = []
  /** Set on views without a render, by tag, until React sets another. */
  readonly opacities = new Map<number, unknown>()
  readerFocus?: View
  statusBar?: string
  /** The field that has the keyboard. */
  editing?: ShadowNode
  /** Answers the system's alert, while one is up. */
  question?: (yes: boolean) => void
  nodesCreated = 0
  cpuMs = 0
  // With a microtask queue of its own, the realm has finished all its work when a task returns.
  private readonly realm = createContext(constants.DONT_CONTEXTIFY, {
    microtaskMode: 'afterEvaluate',
  })

  constructor(
    yoga: Yoga,
    readonly device: Device,
    private readonly timeout?: number,
  ) {
    this.surface = new Surface(this.clock, layoutEngine(yoga, device))
  }

  boot(bundle: Script): void {
    Object.assign(this.realm, hostGlobals(this, this.realm))
    this.realm.Date.now = (): number => this.clock.now
    this.run(AS_ON_HERMES)
    this.run(bundle)
    this.clock.after(() =>
      this.realm.RN$AppRegistry.runApplication('main', {
        rootTag: 1,
        initialProps: {},
        fabric: true,
      }),
    )
    this.wait()
  }

  wait(ms = REST_MS): void {
    this.clock.advance(ms, (task) => {
      this.realm.task = task
      this.run(RUN_TASK)
      this.surface.mount()
      if (this.editing && !this.surface.mounted.has(this.editing.tag)) this.edit(undefined)
    })
  }

  /** Rotates or unfolds the phone, or changes its colour scheme. */
  change(changes: Partial<Pick<Device, 'window' | 'scheme'>>): void {
    const field = this.editing
    this.edit(undefined)
    Object.assign(this.device, changes)
    const { dimensions, safeArea } = metricsOf(this)
    this.surface.commit()
    if (changes.scheme) this.tell('appearanceChanged', { colorScheme: changes.scheme })
    if (changes.window) this.tell('didUpdateDimensions', dimensions)
    for (const view of this.surface.mounted.values())
      if (view.name === 'RNCSafeAreaProvider') this.surface.emit(view, 'topInsetsChange', safeArea)
    this.edit(field)
    this.wait()
  }

  /** Raises the keyboard for a field, or puts it away. */
  edit(field: ShadowNode | undefined): void {
    if (field?.tag === this.editing?.tag) return
    this.surface.emit((field ?? this.editing)!, field ? 'topFocus' : 'topBlur')
    this.editing = field
    const { width, height, keyboard, insets } = this.device.window
    const ios = this.device.platform === 'ios'
    // Android leaves its navigation bar out of the height, and gives no notice beforehand.
    const endCoordinates = field
      ? {
          screenX: 0,
          screenY: height - keyboard,
          width,
          height: keyboard - (ios ? 0 : insets.bottom),
        }
      : { screenX: 0, screenY: height, width, height: 0 }
    for (const tense of ios ? ['Will', 'Did'] : ['Did'])
      this.tell(`keyboard${tense}${field ? 'Show' : 'Hide'}`, { endCoordinates, duration: 0 })
  }

  tell(event: string, details: object = {}): void {
    this.clock.after(() => this.realm.__rctDeviceEventEmitter.emit(event, details))
  }

  /** A promise of the app's own realm, which settles within its task. */
  resolved(value?: unknown): Promise<unknown> {
    return this.realm.Promise.resolve(value)
  }

  /** For work that a phone does in native code. */
  untimed<T>(work: () => T): T {
    return this.timed(work, -1)
  }

  private run(script: Script): void {
    this.timed(() => script.runInContext(this.realm, { timeout: this.timeout }), 1)
  }

  private timed<T>(work: () => T, sign: 1 | -1): T {
    const start = process.cpuUsage()
    const result = work()
    const { user, system } = process.cpuUsage(start)
    this.cpuMs += (sign * (user + system)) / 1000
    return result
  }
}
