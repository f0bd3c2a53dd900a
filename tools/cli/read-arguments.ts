import { parseArgs } from "node:util"
import { type Rect, WHOLE } from "@/lib/geometry/rect"
import { MODES } from "@/lib/lookup/core/types"
import { DIRECTIONS } from "@/lib/ocr/core/types"
import { userPath } from "@/tools/node/paths"

export const READ_USAGE = `Usage:
  npm run -s read -- IMAGE [--box x,y,w,h] [--direction auto|horizontal|vertical] [--mode word|kanji] [--json]
  npm run -s read -- --cases FILE [--threads N]`

/** Lets a box such as 0.667,0,0.334,1 pass. */
const ROUNDING_SLACK = 0.005

/** With `--help` there is no job. */
export function parseReadArguments(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      help: { type: "boolean", short: "h" },
      box: { type: "string" },
      direction: { type: "string" },
      mode: { type: "string" },
      json: { type: "boolean" },
      cases: { type: "string" },
      threads: { type: "string", default: "1" },
    },
  })
  const threads = Number(values.threads)
  if (!Number.isInteger(threads) || threads < 1) {
    throw new Error(`--threads takes a whole number from 1 up, not "${values.threads}".`)
  }
  if (values.help) return { threads }
  if (values.cases) {
    if (positionals.length > 0 || values.box || values.direction || values.mode) {
      throw new Error(READ_USAGE)
    }
    return { threads, job: { cases: userPath(values.cases) } }
  }
  if (positionals.length !== 1) throw new Error(READ_USAGE)
  const job = {
    image: userPath(positionals[0]),
    box: values.box === undefined ? WHOLE : parseBox(values.box),
    direction: oneOf(DIRECTIONS, "--direction", values.direction ?? "auto"),
    mode: oneOf(MODES, "--mode", values.mode ?? "word"),
    json: values.json ?? false,
  }
  return { threads, job }
}

function oneOf<Choice extends string>(choices: readonly Choice[], flag: string, given: string) {
  const choice = choices.find((each) => each === given)
  if (!choice) throw new Error(`${flag} takes ${choices.join(", ")}, not "${given}".`)
  return choice
}

function parseBox(given: string): Rect {
  const numbers = given.split(",").map((part) => (part.trim() ? Number(part) : Number.NaN))
  const [x, y, w, h] = numbers
  if (numbers.length === 4 && isInsidePicture({ x, y, w, h })) return { x, y, w, h }
  throw new Error(
    `--box takes x,y,w,h in fractions 0–1 of the upright picture, such as 0.1,0.4,0.8,0.2, and must lie inside it. "${given}" does not.`,
  )
}

export function isInsidePicture({ x, y, w, h }: Rect): boolean {
  const fits = (start: number, size: number) =>
    start >= 0 && size > 0 && start + size <= 1 + ROUNDING_SLACK
  return fits(x, w) && fits(y, h)
}
