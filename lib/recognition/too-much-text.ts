/** A broadsheet page has about 900 short columns. */
const MOST_LINES = 1500

/** A box that holds more text than is read in one go. Its message is fit to show to the user. */
export class TooMuchText extends Error {
  constructor() {
    super(
      `There are more than ${MOST_LINES} lines of text here. Crop to the part you want to read.`,
    )
  }
}

export function refuseIfTooManyLines(count: number): void {
  if (count > MOST_LINES) throw new TooMuchText()
}
