import { FRAME_MS } from './clock'
import { uiManager } from './fabric'
import { expoGlobal, nativeModules } from './modules'
import type { Phone } from './phone'

const WARNING_LEVEL = 2

type Work = ((late: boolean) => Work) | void

/** What React Native's host puts in place before it runs a bundle. */
export function hostGlobals(phone: Phone, global: Record<string, unknown>): object {
  const { clock } = phone
  return {
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker() {} },
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: uiManager(phone),
    nativeModuleProxy: nativeModules(phone, global),
    expo: expoGlobal(phone),
    console: undefined,
    TextEncoder,
    nativeLoggingHook: (text: string, level: number) =>
      level >= WARNING_LEVEL && phone.problems.push(text),
    nativePerformanceNow: () => clock.now,
    nativeRuntimeScheduler: {
      unstable_ImmediatePriority: 1,
      unstable_UserBlockingPriority: 2,
      unstable_NormalPriority: 3,
      unstable_LowPriority: 4,
      unstable_IdlePriority: 5,
      unstable_scheduleCallback: (_priority: number, work: Work) =>
        clock.after(() => {
          while (work) work = work(false)
        }),
      unstable_cancelCallback: clock.cancel,
      unstable_shouldYield: () => false,
      unstable_requestPaint() {},
      unstable_now: () => clock.now,
      unstable_getCurrentPriorityLevel: () => 3,
    },
    setTimeout: (task: () => void, ms?: number) => clock.after(task, ms),
    setInterval: (task: () => void, ms: number) => clock.after(task, ms, ms),
    requestAnimationFrame: (task: (now: number) => void) =>
      clock.after(() => task(clock.now), FRAME_MS),
    clearTimeout: clock.cancel,
    clearInterval: clock.cancel,
    cancelAnimationFrame: clock.cancel,
  }
}
