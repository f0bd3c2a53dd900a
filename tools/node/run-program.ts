import { spawnSync } from "node:child_process"
import { report } from "./command"
import { PROJECT } from "./paths"

/** Runs one of the project's own fixed command lines in its root, and throws if it fails. */
export function runProgram(commandLine: string): void {
  report(`\n$ ${commandLine}`)
  const { status } = spawnSync(commandLine, { shell: true, stdio: "inherit", cwd: PROJECT })
  if (status !== 0) throw new Error(`Failed: ${commandLine}`)
}
