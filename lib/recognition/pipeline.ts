import { detectLines } from "./detection/detector"
import { assemble } from "./layout/assemble"
import { orient, recut } from "./layout/direction"
import { groupLines } from "./layout/groups"
import { orderGroups } from "./layout/order"
import { settleLines } from "./layout/settle"
import { holdsJapanese } from "./layout/trust"
import { readMainText } from "./main-text"
import { createLineReader } from "./reading/line-reader"
import type { ModelRuntime } from "./runtime/model-runtime"
import type { Pipeline } from "./types"

/** The stages are described in docs/recognition.md. */
export async function createPipeline(runtime: ModelRuntime): Promise<Pipeline> {
  const detector = await runtime.openSession("detector.onnx")
  const readLine = await createLineReader(runtime)

  return async (pixels, direction, { signal, onProgress } = {}) => {
    const found = await detectLines({ detector, pixels, signal })
    const job = { readLine, pixels, signal }
    let lines = await readMainText(settleLines(pixels, orient(found, direction)), {
      ...job,
      onProgress,
    })

    const vertical = direction === "vertical"
    if (direction !== "auto" && lines.some((line) => line.vertical !== vertical)) {
      lines = await readMainText(settleLines(pixels, recut(lines, vertical)), job)
    }
    onProgress?.(1)
    return assemble(holdsJapanese(lines) ? orderGroups(groupLines(lines)) : [], pixels)
  }
}
