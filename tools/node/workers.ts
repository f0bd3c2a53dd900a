import { availableParallelism } from "node:os"

const MOST_WORKERS = 4

/** For Metro, which left to itself takes only one of two cores. */
export const METRO_WORKERS = `--max-workers ${Math.min(availableParallelism(), MOST_WORKERS)}`
