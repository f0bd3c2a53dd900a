/**
 * The test version of `lib/ocr/recogniser`:
 *
 *     jest.mock("@/lib/ocr/recogniser", () => require("@/tests/support/canned-recogniser"))
 *     answerWith(VERTICAL_TOKYO) // or EMPTY, FAILURE, lineOf("日本語"), or a promise of one
 */

export class ModelsUnavailable extends Error {}

/** One line or column that fills the crop, its characters evenly spaced and all certain. */
export function lineOf(text, { vertical = false } = {}) {
  const share = 1 / [...text].length
  const characters = [...text].map((character, index, all) => ({
    text: character,
    offset: all.slice(0, index).join("").length,
    box: vertical
      ? { x: 0, y: index * share, w: 1, h: share }
      : { x: index * share, y: 0, w: share, h: 1 },
    confidence: 1,
    runnersUp: [],
  }))
  const blocks = [{ text, box: { x: 0, y: 0, w: 1, h: 1 }, vertical, characters }]
  return { text, blocks, turn: 0, furigana: [] }
}

export const VERTICAL_TOKYO = lineOf("東京", { vertical: true })
export const EMPTY = { text: "", blocks: [], turn: 0, furigana: [] }
export const FAILURE = new Error("The canned recognition failed.")

let answer = EMPTY

/** Sets what every recognition gives from now on. An error is thrown. */
export function answerWith(next) {
  answer = next
}

async function giveAnswer({ captureId = "canned" } = {}) {
  const given = await answer
  if (given instanceof Error) throw given
  return { ...given, captureId, recognisedAt: Date.now() }
}

export const loadModels = jest.fn(async () => {})
export const recognise = jest.fn((_uri, _rect, _direction, options) => giveAnswer(options))
export const recognisePixels = jest.fn((_pixels, _direction, options) => giveAnswer(options))
