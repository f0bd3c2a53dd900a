import { messageOf } from "@/lib/errors"

/** Prints an error's message alone, and makes the exit status 1. */
export function fail(error: unknown): void {
  console.error(messageOf(error))
  process.exitCode = 1
}

/** Runs a script's body. */
export function command(body: () => Promise<void>): void {
  // Whoever read the output has had enough, as `head` does.
  process.stdout.on("error", (error: NodeJS.ErrnoException) => {
    if (error.code !== "EPIPE") fail(error)
    process.exit()
  })
  body().catch(fail)
}

/** Progress goes to standard error, so that a command's own output can be piped. */
export function report(line: string): void {
  process.stderr.write(`${line}\n`)
}

/** Waits until the line is written, so that a closed pipe is noticed before more work is done. */
export function print(line: string): Promise<void> {
  return new Promise((resolve) => process.stdout.write(`${line}\n`, (error) => error || resolve()))
}
