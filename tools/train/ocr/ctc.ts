const BLANK = 0

/**
 * Connectionist temporal classification. `chances` holds a row of `kinds` for each step, the blank
 * first. Gives, in the same shape, how likely each kind is at each step if the line says `label`,
 * and the label's cost in nats. A label that cannot fit costs infinity.
 */
export function alignLabel(chances: Float32Array, kinds: number, label: number[]) {
  const states = [BLANK, ...label.flatMap((kind) => [kind, BLANK])]
  const steps = chances.length / kinds
  const chanceAt = (step: number, state: number) =>
    Math.max(chances[step * kinds + states[state]], 1e-12)
  const forward = sweep(states, steps, chanceAt)
  const [lastStep, lastState] = [steps - 1, states.length - 1]
  const backward = sweep([...states].reverse(), steps, (step, state) =>
    chanceAt(lastStep - step, lastState - state),
  )

  const total = forward[lastStep][lastState] + (forward[lastStep][lastState - 1] ?? 0)
  const shares = new Float32Array(chances.length)
  for (let step = 0; step < steps; step++) {
    states.forEach((kind, state) => {
      const through = forward[step][state] * backward[lastStep - step][lastState - state]
      shares[step * kinds + kind] += through / chanceAt(step, state) / total
    })
  }
  return { shares, cost: -Math.log(total) }
}

/** The chance of reaching each state at each step. Doubles do not underflow on lines this short. */
function sweep(states: number[], steps: number, chanceAt: (step: number, state: number) => number) {
  const rows: Float64Array[] = []
  let before = new Float64Array(states.length)
  before[0] = 1
  for (let step = 0; step < steps; step++) {
    const row = new Float64Array(states.length)
    for (let state = 0; state < states.length; state++) {
      const skipsBlank = state > 1 && states[state] !== states[state - 2]
      const ways =
        before[state] + (state > 0 ? before[state - 1] : 0) + (skipsBlank ? before[state - 2] : 0)
      row[state] = ways * chanceAt(step, state)
    }
    rows.push(row)
    before = row
  }
  return rows
}
