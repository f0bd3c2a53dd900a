import { Tensor } from "onnxruntime-common"
import type { ModelRuntime } from "@/lib/ocr/runtime/model-runtime"
import { runModel } from "@/lib/ocr/runtime/run-model"
import type { Pixels } from "@/lib/pictures/pixels"
import { CANDIDATES } from "./input-shape"
import { type Cut, cutStrip } from "./line-crop"

/** The class of a step in which no character begins. */
export const BLANK = ""
/** The class of a column's cell that holds two upright characters, such as 12 or !!. */
export const UPRIGHT_PAIR = "\ufffc"
export const VOICING_MARKS = ["\u3099", "\u309a"]

/** The likeliest texts for one place, with their chances. */
export type Candidates = Map<string, number>

/** What the recogniser makes of a strip. */
export type Sighting = {
  steps: Candidates[]
  /** The contrast within each column of the strip: low between glyphs. */
  ink: Float32Array
}

export type LineModel = (pixels: Pixels, cut: Cut) => Promise<Sighting>

export async function openLineModel(runtime: ModelRuntime): Promise<LineModel> {
  const [session, list] = await Promise.all([
    runtime.openSession("recogniser.onnx"),
    runtime.readBytes("characters.bin"),
  ])
  const texts = new TextDecoder().decode(list).split("\n")

  return async (pixels, cut) => {
    const outputs = await runModel(session, inputsFor(pixels, cut))
    const chances = outputs.chances.data as Float32Array
    const classes = outputs.classes.data as Int32Array
    const steps: Candidates[] = []
    for (let first = 0; first < chances.length; first += CANDIDATES) {
      const candidates: Candidates = new Map()
      for (let at = first; at < first + CANDIDATES; at++) {
        // 3 and ３ are two classes with one text.
        const text = texts[classes[at]]
        candidates.set(text, (candidates.get(text) ?? 0) + chances[at])
      }
      steps.push(candidates)
    }
    return { steps, ink: outputs.ink.data as Float32Array }
  }
}

export function inputsFor(pixels: Pixels, cut: Cut): Record<string, Tensor> {
  return {
    strip: new Tensor("uint8", cutStrip(pixels, cut), [1, cut.width, cut.height, 4]),
    vertical: new Tensor("float32", Float32Array.of(cut.line.vertical ? 1 : 0)),
  }
}
