import { sumBy } from "es-toolkit/math"
import { elongationOf, type Line } from "./line"

/** A broadsheet page holds about 10,000 characters in 900 short columns. */
const MOST_CHARACTERS = 20_000
const MOST_LINES = 2_000

/** A box that holds more text than is read in one go. Its message is fit to show to the user. */
export class TooMuchText extends Error {
  constructor(
    reason = `There is too much text here (over ${MOST_LINES} lines or ${MOST_CHARACTERS} characters).`,
  ) {
    super(`${reason} Crop to the part you want to read.`)
  }
}

export function refuseIfPastLimits(lines: number, characters: number): void {
  if (lines > MOST_LINES || characters > MOST_CHARACTERS) throw new TooMuchText()
}

/** Before they are read, so that the answer comes quickly. */
export function refuseIfTooMuchText(lines: Line[]): void {
  refuseIfPastLimits(lines.length, sumBy(lines, elongationOf))
}
