import { parseArgs } from "node:util"
import { DEFAULT_CASES, userPath } from "@/tools/node/paths"

/** Reads `[FOLDER] [--only NAME]...`, which `accuracy` and `bench` both take. */
export function chosenSuites<Suite>(suites: Record<string, Suite>) {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { only: { type: "string", multiple: true } },
  })
  const names = values.only ?? Object.keys(suites)
  const unknown = names.find((name) => !Object.hasOwn(suites, name))
  if (unknown) throw new Error(`--only takes ${Object.keys(suites).join(", ")}, not "${unknown}".`)
  return {
    cases: positionals[0] ? userPath(positionals[0]) : DEFAULT_CASES,
    chosen: names.map((name) => ({ name, suite: suites[name] })),
  }
}
