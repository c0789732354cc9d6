import { createStore, type StoreApi } from 'zustand'

type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>

/** A store that follows another, calculated once for each change however many parts read it. */
export function derive<Source, Derived>(
  source: ReadonlyStore<Source>,
  calculate: (state: Source) => Derived,
): ReadonlyStore<Derived> {
  const derived = createStore(() => calculate(source.getState()))
  source.subscribe((state) => derived.setState(calculate(state), true))
  return derived
}
