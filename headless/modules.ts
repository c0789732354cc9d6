import { FRAME_MS } from './clock'
import { nativeDom } from './fabric'
import { PIXELS_PER_POINT } from './layout'
import type { Phone } from './phone'

type Done = (...results: unknown[]) => void

const nothing = (): void => {}
const no = (done: Done): void => done(false)

/** A module whose other methods do nothing. */
function lenient(given: object = {}): object {
  return new Proxy(given, {
    get: (_, name) => (name in given || name === 'then' ? Reflect.get(given, name) : nothing),
  })
}

const constants = (values: object): object => ({ getConstants: () => values })

export function metricsOf({ device: { window, fontScale } }: Phone): {
  dimensions: object
  safeArea: object
} {
  const { width, height, insets } = window
  const size = { width, height, fontScale, scale: PIXELS_PER_POINT }
  return {
    dimensions: { window: size, screen: size },
    safeArea: { insets, frame: { x: 0, y: 0, width, height } },
  }
}

export function nativeModules(phone: Phone, global: Record<string, unknown>): object {
  const { clock, device, stored } = phone
  const announce = (text: string): number => phone.announced.push(text)
  const animated = {
    queueAndExecuteBatchedOperations: undefined,
    startAnimatingNode: (
      _id: number,
      _node: number,
      { frames, toValue }: { frames: number[]; toValue: number },
      done: Done,
    ) => clock.after(() => done({ finished: true, value: toValue }), frames.length * FRAME_MS),
  }

  const modules: Record<string, object | null> = {
    EXDevLauncher: null,
    NativePerformanceCxx: null,
    PlatformLocalStorage: null,
    RNC_AsyncSQLiteDBStorage: null,
    NativeDOMCxx: nativeDom(phone),
    NativeMicrotasksCxx: { queueMicrotask: (task: Done) => phone.resolved().then(task) },
    NativeAnimatedModule: animated,
    NativeAnimatedTurboModule: animated,
    PlatformConstants: constants({
      osVersion: '26.0',
      Version: 36,
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    }),
    SourceCode: constants({ scriptURL: 'file:///main.jsbundle' }),
    AppState: constants({ initialAppState: 'active' }),
    DeviceInfo: constants({ Dimensions: metricsOf(phone).dimensions }),
    RNCSafeAreaContext: constants({ initialWindowMetrics: metricsOf(phone).safeArea }),
    Appearance: { getColorScheme: () => device.scheme },
    StatusBarManager: { setStyle: (style: string) => (phone.statusBar = style) },
    ExceptionsManager: { reportException: ({ message }: Error) => phone.problems.push(message) },
    AccessibilityManager: {
      getCurrentReduceMotionState: no,
      announceForAccessibilityWithOptions: announce,
    },
    AccessibilityInfo: { isReduceMotionEnabled: no, announceForAccessibility: announce },
    AlertManager: {
      alertWithArgs: (_alert: object, done: Done) => (phone.question = (yes) => done(Number(yes))),
    },
    DialogManagerAndroid: {
      ...constants({ buttonClicked: 'clicked', buttonPositive: true, buttonNegative: false }),
      showAlert: (_alert: object, _failed: Done, done: Done) =>
        (phone.question = (yes) => done('clicked', yes)),
    },
    RNCAsyncStorage: {
      multiGet: ([key]: string[], done: Done) => done(null, [[key, stored.get(key) ?? null]]),
      multiSet: ([[key, value]]: string[][], done: Done) => done(void stored.set(key, value)),
      multiRemove: ([key]: string[], done: Done) => done(void stored.delete(key)),
    },
    WorkletsModule: {
      installTurboModule: () =>
        (global.__workletsModuleProxy = new Proxy({}, { get: () => () => ({}) })),
    },
    ReanimatedModule: { installTurboModule: () => (global.__reanimatedModuleProxy = lenient()) },
  }
  return new Proxy(modules, {
    get: (_, name: string) =>
      modules[name] === null ? null : lenient({ ...constants({}), ...modules[name] }),
  })
}

export function expoGlobal(phone: Phone): object {
  class Emitter {
    addListener = (): object => ({ remove: nothing })
  }
  const emitting = (given: object): object => lenient({ ...new Emitter(), ...given })
  const fonts: string[] = []
  return {
    EventEmitter: Emitter,
    NativeModule: Emitter,
    SharedObject: Emitter,
    SharedRef: Emitter,
    modules: {
      ExpoFontLoader: emitting({
        getLoadedFonts: () => fonts,
        loadAsync: (name: string) => phone.resolved(fonts.push(name)),
      }),
      ExpoAsset: emitting({ downloadAsync: (url: string) => phone.resolved(url) }),
      ExpoLocalization: emitting({ getLocales: () => [{ languageTag: phone.device.locale }] }),
      ExpoSplashScreen: emitting({ preventAutoHideAsync: () => phone.resolved(true) }),
      ExponentConstants: { manifest: {} },
      ExpoFetchModule: { NativeRequest: class {}, NativeResponse: class {} },
    },
  }
}
