import { messageOf } from "@/lib/errors"

/** Prints an error's message alone, and makes the exit status 1. */
export function fail(error: unknown): void {
  console.error(messageOf(error))
  process.exitCode = 1
}

/** Runs a script's body. */
export function command(body: () => Promise<void>): void {
  body().catch(fail)
}

/** Progress goes to standard error, so that a command's own output can be piped. */
export function report(line: string): void {
  process.stderr.write(`${line}\n`)
}
