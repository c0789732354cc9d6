import { createStore, type StoreApi } from 'zustand'
import { shallow } from 'zustand/shallow'

type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>

/** A store that follows another, calculated once for each change however many parts read it. */
export function derive<Source, Derived>(
  source: ReadonlyStore<Source>,
  calculate: (state: Source) => Derived,
): ReadonlyStore<Derived> {
  const derived = createStore(() => calculate(source.getState()))
  source.subscribe((state) => {
    const next = calculate(state)
    if (!shallow(next, derived.getState())) derived.setState(next, true)
  })
  return derived
}
