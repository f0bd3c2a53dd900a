import { spawnSync } from "node:child_process"
import { availableParallelism } from "node:os"
import { report } from "./command"
import { PROJECT } from "./paths"

const MOST_WORKERS = 4

/** For Metro, which left to itself takes only one of two cores. */
export const METRO_WORKERS = `--max-workers ${Math.min(availableParallelism(), MOST_WORKERS)}`

/** Runs one of the project's own fixed command lines in its root, and throws if it fails. */
export function runProgram(commandLine: string): void {
  report(`\n$ ${commandLine}`)
  const { status } = spawnSync(commandLine, { shell: true, stdio: "inherit", cwd: PROJECT })
  if (status !== 0) throw new Error(`Failed: ${commandLine}`)
}
