/** A selector that calculates once for each state, however many components read it. */
export function derive<State extends object, Derived>(
  calculate: (state: State) => Derived,
): (state: State) => Derived {
  let last: { state: State; derived: Derived } | undefined
  return (state) => {
    if (last?.state !== state) last = { state, derived: calculate(state) }
    return last.derived
  }
}
