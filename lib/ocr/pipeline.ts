import type { Line } from "./core/line"
import { glyphsOf, type TextLine } from "./core/text-line"
import { turnedBack, turnedPixels } from "./core/turn"
import type { Direction, Pipeline } from "./core/types"
import { detectFromAfar, detectLines } from "./detect/detector"
import { RETRY } from "./detect/tuning"
import { holdsJapanese, readsBadly } from "./filter/confidence"
import { layOut } from "./layout/lay-out"
import { type Job, readMainText } from "./main-text"
import { openLanguageModel } from "./recognise/language-model"
import { openLineModel } from "./recognise/line-model"
import { orient, recut, runAcrossTheGrain } from "./refine/direction"
import type { ModelRuntime } from "./runtime/model-runtime"
import { settleLines } from "./settle"

/** The stages are described in docs/recognition.md. */
export async function createPipeline(runtime: ModelRuntime): Promise<Pipeline> {
  const [detector, lineModel, language] = await Promise.all([
    runtime.openSession("detector.onnx"),
    openLineModel(runtime),
    runtime.readBytes("language.bin").then(openLanguageModel),
  ])

  const readUpright: Pipeline = async (pixels, direction, { signal, onProgress } = {}) => {
    const job = { detector, lineModel, language, pixels, signal }
    const found = await detectLines(job)
    let text = await readPieces(orient(found, direction), { ...job, onProgress })

    if (mayBeOneLargeGlyph(text.main)) {
      const distant = await readPieces(orient(await detectFromAfar(job), direction), job)
      if (holdsJapanese(distant.main) && !distant.main.some(readsBadly)) text = distant
    }
    const vertical = wantedDirection(text.main, direction)
    if (vertical !== undefined && text.main.some((line) => line.vertical !== vertical)) {
      text = await readPieces(recut(text.main, vertical), job)
    }
    onProgress?.(1)
    return layOut(holdsJapanese(text.main) ? text.main : [], { ...job, direction })
  }

  return async (pixels, direction, options = {}) => {
    const { likelyTurn: turn = 0 } = options
    return turnedBack(await readUpright(turnedPixels(pixels, turn), direction, options), turn)
  }
}

function readPieces(pieces: Line[], job: Job) {
  return readMainText(settleLines(job.pixels, pieces), job)
}

/** Seen from too close, a glyph that fills the box is missed, or 監 is read as its parts. */
function mayBeOneLargeGlyph(lines: TextLine[]): boolean {
  const isLittle = lines.flatMap(glyphsOf).length <= RETRY.fewGlyphs
  return isLittle && (lines.length === 0 || lines.some(readsBadly))
}

/** Whether every line must be a column, every line a row, or (undefined) each as it was found. */
function wantedDirection(lines: TextLine[], direction: Direction): boolean | undefined {
  if (direction !== "auto") return direction === "vertical"
  return runAcrossTheGrain(lines) ? !lines[0].vertical : undefined
}
