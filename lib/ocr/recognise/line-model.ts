import { Tensor } from "onnxruntime-common"
import type { ModelRuntime } from "@/lib/ocr/runtime/model-runtime"
import { runModel } from "@/lib/ocr/runtime/run-model"
import type { Pixels } from "@/lib/pictures/pixels"
import { CANDIDATES } from "./input-shape"
import { cropLine, type LineCrop } from "./line-crop"

/** The class of a step in which no character begins. */
export const BLANK = ""
/** The class of a column's cell that holds two upright characters, such as 12 or !!. */
export const TATE_CHU_YOKO = "\ufffc"

/** The likeliest texts for one place, with their probabilities. */
export type Posteriors = Map<string, number>

/** What the recogniser makes of a strip. */
export type ModelOutput = {
  steps: Posteriors[]
  /** The contrast within each column of the strip: low between glyphs. */
  ink: Float32Array
}

export type LineModel = (pixels: Pixels, crop: LineCrop) => Promise<ModelOutput>

export async function openLineModel(runtime: ModelRuntime): Promise<LineModel> {
  const [session, list] = await Promise.all([
    runtime.openSession("recogniser.onnx"),
    runtime.readBytes("characters.bin"),
  ])
  const texts = new TextDecoder().decode(list).split("\n")

  return async (pixels, crop) => {
    const outputs = await runModel(session, await inputsFor(pixels, crop))
    const probabilities = outputs.probabilities.data as Float32Array
    const classes = outputs.classes.data as Int32Array
    const steps: Posteriors[] = []
    for (let first = 0; first < probabilities.length; first += CANDIDATES) {
      const posteriors: Posteriors = new Map()
      for (let at = first; at < first + CANDIDATES; at++) {
        posteriors.set(texts[classes[at]], probabilities[at])
      }
      steps.push(posteriors)
    }
    return { steps, ink: outputs.ink.data as Float32Array }
  }
}

async function inputsFor(pixels: Pixels, crop: LineCrop): Promise<Record<string, Tensor>> {
  return {
    strip: new Tensor("uint8", await cropLine(pixels, crop), [1, crop.width, crop.height, 4]),
    vertical: new Tensor("float32", Float32Array.of(crop.line.vertical ? 1 : 0)),
  }
}
