/** A measured figure, and the worst value that it may take. */
export type GuardedFigure = { name: string; value: number } & (
  | { atLeast: number }
  | { atMost: number }
)

/** `cases` is the folder that holds `ocr/` and `lookup/`. */
export type AccuracySuite = (cases: string) => Promise<GuardedFigure[]>

/** Prints its own tables. */
export type Benchmark = (cases: string) => Promise<void>

/** Nearest rank, as the scorers have it. */
export function percentile(values: number[], share: number): number {
  const sorted = [...values].sort((a, b) => a - b)
  return sorted[Math.max(0, Math.ceil(share * sorted.length) - 1)]
}

export function median(values: number[]): number {
  return percentile(values, 0.5)
}

export async function millisecondsOf(work: () => Promise<unknown>): Promise<number> {
  const start = performance.now()
  await work()
  return performance.now() - start
}
