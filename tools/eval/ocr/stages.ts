import type { InferenceSession } from "onnxruntime-common"
import type { Pipeline } from "@/lib/ocr/core/types"
import { createPipeline } from "@/lib/ocr/pipeline"
import { checkModels } from "@/tools/build/models/check"
import { nodeRuntime } from "@/tools/node/model-runtime"

/** Milliseconds in each model, by the name of its file, and in `script`. */
export type Stages = Record<string, number>

/** A warm pipeline on one thread that notes, for each recognition, where its time went. */
export async function timedPipeline(): Promise<{ pipeline: Pipeline; timings: Stages[] }> {
  const runtime = nodeRuntime()
  const inModels: Stages = {}
  const recognise = await createPipeline({
    ...runtime,
    async openSession(file) {
      const session = await runtime.openSession(file)
      const run = session.run.bind(session)
      inModels[file] = 0
      session.run = async (feeds: InferenceSession.FeedsType) => {
        const start = performance.now()
        const outputs = await run(feeds)
        inModels[file] += performance.now() - start
        return outputs
      }
      return session
    },
  })
  await checkModels(recognise)

  const timings: Stages[] = []
  const pipeline: Pipeline = async (pixels, direction) => {
    for (const file of Object.keys(inModels)) inModels[file] = 0
    const start = performance.now()
    const result = await recognise(pixels, direction)
    const script = Object.values(inModels).reduce(
      (rest, ms) => rest - ms,
      performance.now() - start,
    )
    timings.push({ ...inModels, script })
    return result
  }
  return { pipeline, timings }
}
