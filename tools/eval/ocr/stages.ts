import type { InferenceSession } from "onnxruntime-common"
import type { Pipeline } from "@/lib/ocr/core/types"
import { createPipeline } from "@/lib/ocr/pipeline"
import { checkModels } from "@/tools/build/models/check"
import { nodeRuntime } from "@/tools/node/model-runtime"

/** Milliseconds. The two stages that end in "model" are ONNX Runtime's; the rest are script. */
export type Stages = Record<
  "detector model" | "finding lines" | "recogniser model" | "cutting, decoding" | "ordering",
  number
>

/** A warm pipeline on one thread that notes, for each recognition, where its time went. */
export async function timedPipeline(): Promise<{ pipeline: Pipeline; timings: Stages[] }> {
  const runtime = nodeRuntime()
  const inModels = { detector: 0, recogniser: 0 }
  const recognise = await createPipeline({
    ...runtime,
    async openSession(file) {
      const session = await runtime.openSession(file)
      const run = session.run.bind(session)
      session.run = async (feeds: InferenceSession.FeedsType) => {
        const start = performance.now()
        const outputs = await run(feeds)
        inModels[file === "detector.onnx" ? "detector" : "recogniser"] += performance.now() - start
        return outputs
      }
      return session
    },
  })
  await checkModels(recognise)

  const timings: Stages[] = []
  const scriptTime = () => performance.now() - inModels.detector - inModels.recogniser
  const pipeline: Pipeline = async (pixels, direction) => {
    Object.assign(inModels, { detector: 0, recogniser: 0 })
    // Progress is first reported when reading starts, and last when it ends.
    const marks = [scriptTime()]
    const result = await recognise(pixels, direction, {
      onProgress: () => marks.push(scriptTime()),
    })
    const [start, found] = marks
    const read = marks[marks.length - 1]
    timings.push({
      "detector model": inModels.detector,
      "finding lines": found - start,
      "recogniser model": inModels.recogniser,
      "cutting, decoding": read - found,
      ordering: scriptTime() - read,
    })
    return result
  }
  return { pipeline, timings }
}
