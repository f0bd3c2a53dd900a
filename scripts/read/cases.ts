import { readFile } from "node:fs/promises"
import path from "node:path"
import { z } from "zod"
import { messageOf } from "@/lib/errors"
import type { Pipeline } from "@/lib/recognition/types"
import { cropPicture, decodePicture } from "../node/pictures"

const caseSchema = z.object({
  id: z.union([z.string(), z.number()]),
  image: z.string(),
  rect: z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() }),
})

/** A picture and the box on it. The answers that a cases file also holds are never loaded. */
export type Case = z.infer<typeof caseSchema>

export type Prediction = { id: Case["id"]; text: string; ms?: number; error?: string }

export async function readCases(file: string): Promise<Case[]> {
  const text = await readFile(file, "utf8").catch((cause: unknown) => {
    throw new Error(`The cases file ${file} could not be read.`, { cause })
  })
  return text.split("\n").flatMap((line, index) => {
    if (!line.trim()) return []
    try {
      const parsed = caseSchema.parse(JSON.parse(line.trim()))
      return [{ ...parsed, image: path.resolve(path.dirname(file), parsed.image) }]
    } catch (cause) {
      throw new Error(`${file}:${index + 1} is not JSON with an id, an image and a rect.`, {
        cause,
      })
    }
  })
}

/** `ms` runs from the decoded picture to the text. */
export async function predict(pipeline: Pipeline, { id, image, rect }: Case): Promise<Prediction> {
  try {
    const picture = await decodePicture(image)
    const start = performance.now()
    const { text } = await pipeline(await cropPicture(picture, rect), "auto")
    return { id, text, ms: Number((performance.now() - start).toFixed(1)) }
  } catch (error) {
    return { id, text: "", error: messageOf(error) }
  }
}
