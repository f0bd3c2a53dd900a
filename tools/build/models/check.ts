import path from "node:path"
import { messageOf } from "@/lib/errors"
import type { Pipeline } from "@/lib/ocr/core/types"
import { FIXTURES } from "@/tools/node/paths"
import { decodePicture } from "@/tools/node/pictures"

const KNOWN_PICTURE = path.join(FIXTURES, "acceptance", "images", "tabemashita.jpg")
const KNOWN_TEXT = "食べました"

/** Reads a known picture, so that a model that does not fit fails here and not in a user's hand. */
export async function checkModels(pipeline: Pipeline): Promise<void> {
  const outcome = await pipeline(await decodePicture(KNOWN_PICTURE), "auto").then(
    ({ text }) => (text === KNOWN_TEXT ? undefined : `was read as "${text}"`),
    (error: unknown) => `could not be read (${messageOf(error)})`,
  )
  if (outcome) {
    throw new Error(
      `The models do not fit this app: a picture of ${KNOWN_TEXT} ${outcome}. It needs the detector and the recogniser of PP-OCRv6 small.`,
    )
  }
}
