import path from "node:path"

/** A measured figure, and the worst value that it may take. */
export type GuardedFigure = { name: string; value: number } & (
  | { atLeast: number }
  | { atMost: number }
)

/** `cases` is the folder that holds `ocr/` and `lookup/`. */
export type AccuracySuite = (cases: string) => Promise<GuardedFigure[]>

/** Prints its own tables. */
export type Benchmark = (cases: string) => Promise<void>

export async function millisecondsOf(work: () => Promise<unknown>): Promise<number> {
  const start = performance.now()
  await work()
  return performance.now() - start
}

export function casesFile(folder: string, set: string): string {
  return path.join(folder, "ocr", set, "cases.jsonl")
}
