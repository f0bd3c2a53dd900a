import path from "node:path"
import { z } from "zod"
import { messageOf } from "@/lib/errors"
import type { Pipeline } from "@/lib/ocr/core/types"
import { readInParts } from "@/lib/ocr/layout/parts"
import { readJsonLines } from "@/tools/node/json-lines"
import { asPicture, decodePicture } from "@/tools/node/pictures"
import { isInsidePicture } from "./read-arguments"

const caseSchema = z.object({
  id: z.union([z.string(), z.number()]),
  image: z.string(),
  rect: z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() }),
})

/** A picture and the box on it. The answers that a cases file also holds are never loaded. */
export type Case = z.infer<typeof caseSchema>

export type Prediction = { id: Case["id"]; text: string; ms?: number; error?: string }

export async function readCases(file: string): Promise<Case[]> {
  const cases = await readJsonLines(file, caseSchema, "an id, an image and a rect")
  return cases.map((each) => ({ ...each, image: path.resolve(path.dirname(file), each.image) }))
}

/** `ms` runs from the decoded picture to the text. */
export async function predict(pipeline: Pipeline, { id, image, rect }: Case): Promise<Prediction> {
  try {
    if (!isInsidePicture(rect)) {
      throw new Error("The rect must lie inside the picture, in fractions 0–1, and not be empty.")
    }
    const picture = await decodePicture(image)
    const start = performance.now()
    const { text } = await readInParts(pipeline, asPicture(picture), rect, "auto")
    return { id, text, ms: Number((performance.now() - start).toFixed(1)) }
  } catch (error) {
    return { id, text: "", error: messageOf(error) }
  }
}
