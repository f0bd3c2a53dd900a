import { messageOf } from "@/lib/errors"

/** Runs a script's body. A failure ends it with its message alone and exit status 1. */
export function command(body: () => Promise<void>): void {
  body().catch((error: unknown) => {
    console.error(messageOf(error))
    process.exitCode = 1
  })
}

/** Progress goes to standard error, so that a command's own output can be piped. */
export function report(line: string): void {
  process.stderr.write(`${line}\n`)
}
