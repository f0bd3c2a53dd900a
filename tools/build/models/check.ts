import path from "node:path"
import { messageOf } from "@/lib/errors"
import type { Pipeline } from "@/lib/ocr/core/types"
import { FIXTURES } from "@/tools/node/paths"
import { decodePicture } from "@/tools/node/pictures"

/** A column's marks and small kana are read only if our correction fits the published model. */
const KNOWN_PICTURES = {
  食べました: path.join(FIXTURES, "acceptance", "images", "tabemashita.jpg"),
  "「高い魚を買った。」": path.join(FIXTURES, "setup", "column.png"),
}

/** Reads known pictures, so that a model that does not fit fails here and not in a user's hand. */
export async function checkModels(pipeline: Pipeline): Promise<void> {
  for (const [known, file] of Object.entries(KNOWN_PICTURES)) {
    const outcome = await pipeline(await decodePicture(file), "auto").then(
      ({ text }) => (text === known ? undefined : `was read as "${text}"`),
      (error: unknown) => `could not be read (${messageOf(error)})`,
    )
    if (outcome) {
      throw new Error(
        `The models do not fit this app: a picture of ${known} ${outcome}. It needs the detector and the recogniser of PP-OCRv6 small.`,
      )
    }
  }
}
