import { Tensor } from "onnxruntime-common"
import { TURNS, type Turn } from "@/lib/geometry/turn"
import type { Line } from "@/lib/ocr/core/line"
import { cropLine, planCrop } from "@/lib/ocr/recognise/line-crop"
import type { ModelRuntime } from "@/lib/ocr/runtime/model-runtime"
import { runModel } from "@/lib/ocr/runtime/run-model"
import type { Pixels } from "@/lib/pictures/pixels"
import { CLASSIFIER_STRIP, SCRIPTS, type Script } from "./input-shape"

/** The probability of each script at one place, in pixels along the line from its middle. */
export type ScriptStep = Record<Script, number> & { along: number }

/** What a line looks like, before it is read. */
export type Appearance = {
  steps: ScriptStep[]
  /** For each of `TURNS`, the probability that the picture needs it for this line to be upright. */
  turns: number[]
}

export type LineClassifier = (pixels: Pixels, line: Line) => Promise<Appearance>

/**
 * The recogniser reads glyphs that stand and glyphs that lie, and finds Japanese in Hangul and in
 * wood grain. This small network tells those apart, in a twentieth of the time.
 */
export async function openLineClassifier(runtime: ModelRuntime): Promise<LineClassifier> {
  const session = await runtime.openSession("classifier.onnx")
  return async (pixels, line) => {
    const { strip, width, places } = await classifierStripOf(pixels, line)
    const outputs = await runModel(session, {
      strip: new Tensor("uint8", strip, [1, width, CLASSIFIER_STRIP.height, 4]),
    })
    const scripts = outputs.scripts.data as Float32Array
    const steps = places.map((along, step) => {
      const [ground, japanese, latin, hangul] = scripts.subarray(step * SCRIPTS.length)
      return { along, ground, japanese, latin, hangul }
    })
    const glyphTurns = outputs.turns.data as Float32Array
    return { steps, turns: TURNS.map((turn) => glyphTurns[glyphTurnOf(line, turn)]) }
  }
}

/** The classifier's input, and where along the line each of its answers lies. */
export async function classifierStripOf(pixels: Pixels, line: Line) {
  const crop = planCrop(line, CLASSIFIER_STRIP)
  const { step } = CLASSIFIER_STRIP
  const places = Array.from(
    { length: crop.width / step },
    (_, index) => crop.start + (index + 0.5) * step * crop.alongScale,
  )
  return { strip: await cropLine(pixels, crop), width: crop.width, places }
}

/** How many quarter turns the line's strip needs, if its picture needs `turn`. */
export function glyphTurnOf({ vertical }: Line, turn: Turn): number {
  // A column is laid on its left side to make a strip.
  return (turn / 90 + (vertical ? 1 : 0)) % TURNS.length
}

/** The probability that there is print which the recogniser can read, where that is likeliest. */
export function textnessOf({ steps }: Appearance): number {
  return steps.reduce((most, { japanese, latin }) => Math.max(most, japanese + latin), 0)
}
