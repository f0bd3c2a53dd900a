import { detectLines } from "./detection/detector"
import { assemble } from "./layout/assemble"
import { orient, recut, runAcrossTheGrain } from "./layout/direction"
import { groupLines } from "./layout/groups"
import { orderGroups } from "./layout/order"
import { settleLines } from "./layout/settle"
import { holdsJapanese } from "./layout/trust"
import { readMainText } from "./main-text"
import { createLineReader } from "./reading/line-reader"
import type { ModelRuntime } from "./runtime/model-runtime"
import type { TextLine } from "./text-line"
import type { Direction, Pipeline } from "./types"

/** The stages are described in docs/recognition.md. */
export async function createPipeline(runtime: ModelRuntime): Promise<Pipeline> {
  const detector = await runtime.openSession("detector.onnx")
  const readLine = await createLineReader(runtime)

  return async (pixels, direction, { signal, onProgress } = {}) => {
    const job = { detector, readLine, pixels, signal }
    const found = await detectLines(job)
    let lines = await readMainText(settleLines(pixels, orient(found, direction)), {
      ...job,
      onProgress,
    })

    const vertical = wantedDirection(lines, direction)
    if (vertical !== undefined && lines.some((line) => line.vertical !== vertical)) {
      lines = await readMainText(settleLines(pixels, recut(lines, vertical)), job)
    }
    onProgress?.(1)
    return assemble(holdsJapanese(lines) ? orderGroups(groupLines(lines)) : [], pixels)
  }
}

/** Whether every line must be a column, every line a row, or (undefined) each as it was found. */
function wantedDirection(lines: TextLine[], direction: Direction): boolean | undefined {
  if (direction !== "auto") return direction === "vertical"
  return runAcrossTheGrain(lines) ? !lines[0].vertical : undefined
}
