import { sumBy } from "es-toolkit/math"
import { elongationOf, type Line } from "./line"

/** A broadsheet page holds about 10,000 characters in 900 short columns. */
const MOST_CHARACTERS = 20_000
const MOST_LINES = 2_000

/** A box that holds more text than is read in one go. Its message is fit to show to the user. */
export class TooMuchText extends Error {
  constructor() {
    super(
      `There is too much text here (over ${MOST_LINES} lines or ${MOST_CHARACTERS} characters). Crop to the part you want to read.`,
    )
  }
}

export function refuseIfTooMuchText(lines: Line[]): void {
  if (lines.length > MOST_LINES || sumBy(lines, elongationOf) > MOST_CHARACTERS) {
    throw new TooMuchText()
  }
}
