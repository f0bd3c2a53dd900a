export function clamp(value: number, lowest: number, highest: number): number {
  "worklet"
  return Math.min(Math.max(value, lowest), highest)
}

/** From each value to the next. */
export function stepsOf(values: number[]): number[] {
  return values.slice(1).map((value, index) => value - values[index])
}

/** Nearest rank, as the scorers have it. */
export function percentile(values: ArrayLike<number>, share: number): number {
  const sorted = Float64Array.from(values).sort()
  return sorted[Math.max(0, Math.ceil(share * sorted.length) - 1)]
}

export function median(values: ArrayLike<number>): number {
  return percentile(values, 0.5)
}
