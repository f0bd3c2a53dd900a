import { createDetector } from "./detection/detector"
import { assemble, type ReadLine } from "./layout/assemble"
import { facing, spanIn } from "./line"
import { createLineReader } from "./reading/line-reader"
import type { ModelRuntime } from "./runtime/model-runtime"
import { refuseIfTooManyLines } from "./too-much-text"
import type { Pipeline } from "./types"

const JAPANESE = /[\u3041-\u30fa\u4e00-\u9fff]/

export async function createPipeline(runtime: ModelRuntime): Promise<Pipeline> {
  const detect = await createDetector(runtime)
  const readLine = await createLineReader(runtime)

  return async (pixels, direction, { signal, onProgress } = {}) => {
    const found = await detect(pixels)
    refuseIfTooManyLines(found.length)
    const thickest = Math.max(...found.map((line) => line.thickness))
    const lines = found
      .filter((line) => line.thickness > 0.65 * thickest)
      .map((line) => (direction === "auto" ? line : facing(line, direction === "vertical")))
    const [frame] = lines
    lines.sort((a, b) => spanIn(frame, a).top - spanIn(frame, b).top)

    const read: ReadLine[] = []
    for (const line of lines) {
      if (signal?.aborted) throw new Error("The recognition was cancelled.")
      read.push({ ...line, characters: await readLine(pixels, line) })
      onProgress?.(read.length / lines.length)
    }
    const recognised = assemble([read.filter((line) => line.characters.length > 0)], pixels)
    return JAPANESE.test(recognised.text) ? recognised : { text: "", blocks: [] }
  }
}
