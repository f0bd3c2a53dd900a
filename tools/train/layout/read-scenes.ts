import { countBy, maxBy, minBy } from "es-toolkit/array"
import { mean } from "es-toolkit/math"
import { fractionOf, type Point, type Rect, toPixelRect } from "@/lib/geometry/rect"
import { placeIn, pointIn } from "@/lib/ocr/core/line"
import { centreOf, glyphsOf, type TextLine } from "@/lib/ocr/core/text-line"
import { detectLines } from "@/lib/ocr/detect/detector"
import { openLanguageModel } from "@/lib/ocr/recognise/language-model"
import { openLineModel } from "@/lib/ocr/recognise/line-model"
import { readLine } from "@/lib/ocr/recognise/line-recogniser"
import { orient } from "@/lib/ocr/refine/direction"
import { settleLines } from "@/lib/ocr/search/settle"
import type { Pixels } from "@/lib/pictures/pixels"
import { nodeRuntime } from "@/tools/node/model-runtime"
import { cropPicture } from "@/tools/node/pictures"
import { Random } from "@/tools/train/random"
import { pixelsOf } from "@/tools/train/scenes/scene"
import { type SceneSet, scenesOf } from "@/tools/train/scenes/scene-set"
import type { TrueLine } from "@/tools/train/scenes/truth"

/** `isAside` is undefined where the line is no print, or is cut so that it could be called either. */
export type LabelledLine = TextLine & { isAside: boolean | undefined }
export type ReadScene = { id: string; pixels: Pixels; lines: LabelledLine[] }

const SHARE_CUT_DEEPER = 0.35
/** The share of a line's thickness inside the box: under the first a sliver, over the second text. */
const VISIBLE = { sliver: 0.58, text: 0.8 }

/** The scenes as the detector and the recogniser give them, with each line's true role. */
export async function* readScenes(set: SceneSet): AsyncGenerator<ReadScene> {
  const runtime = nodeRuntime({ threads: 1 })
  const models = {
    detector: await runtime.openSession("detector.onnx"),
    lineModel: await openLineModel(runtime),
    language: openLanguageModel(await runtime.readBytes("language.bin")),
  }
  const random = new Random(1)
  for await (const scene of scenesOf(set)) {
    const whole = await pixelsOf(scene.jpeg)
    const rect = boxOn(scene.lines, whole, random)
    const pixels = await cropPicture(whole, rect)
    const job = { ...models, pixels }
    const found = await settleLines(pixels, orient(await detectLines(job), "auto"))
    const lines: LabelledLine[] = []
    for (const line of found.length > 1 ? found : []) {
      const read = { ...line, characters: await readLine(job, line) }
      if (glyphsOf(read).length === 0) continue
      lines.push({ ...read, isAside: labelOf(read, scene.lines, toPixelRect(rect, whole)) })
    }
    if (lines.length > 1) yield { id: scene.id, pixels, lines }
  }
}

/** Some boxes cut through the first or the last line, at any depth. */
function boxOn(truth: TrueLine[], { width, height }: Pixels, random: Random): Rect {
  const whole = { x: 0, y: 0, w: width, h: height }
  const main = truth.filter(({ role }) => role === "main")
  if (main.length < 2 || !random.chance(SHARE_CUT_DEEPER)) return fractionOf(whole, whole)

  const side = random.pick([-1, 1])
  const { line } = side < 0 ? main[0] : main[main.length - 1]
  const { x, y } = pointIn(line, 0, side * random.between(-0.2, 0.5) * line.thickness)
  const [before, after] = line.vertical
    ? [
        { ...whole, w: x },
        { ...whole, x, w: width - x },
      ]
    : [
        { ...whole, y, h: height - y },
        { ...whole, h: y },
      ]
  return fractionOf(whole, side < 0 ? before : after)
}

function labelOf(read: TextLine, truth: TrueLine[], box: Rect): boolean | undefined {
  const under = glyphsOf(read).map((glyph) => {
    const { x, y } = centreOf(glyph)
    return lineUnder({ x: x + box.x, y: y + box.y }, truth)
  })
  const labels = under.map((each) => {
    if (!each || each.role === "hangul") return undefined
    const visible = visibleShareOf(each, box)
    if (each.role !== "main" || visible < VISIBLE.sliver) return true
    return visible > VISIBLE.text ? false : undefined
  })
  const votes = countBy(labels, String)
  return maxBy([false, true, undefined], (label) => votes[String(label)] ?? 0)
}

function lineUnder(point: Point, truth: TrueLine[]): TrueLine | undefined {
  const distanceTo = ({ line }: TrueLine) => {
    const { along, across } = placeIn(line, point)
    return Math.hypot(Math.max(0, Math.abs(along) - line.length / 2), across) / line.thickness
  }
  return minBy(
    truth.filter((each) => distanceTo(each) < 0.8),
    distanceTo,
  )
}

function visibleShareOf({ line }: TrueLine, { x, y, w, h }: Rect): number {
  const tenths = Array.from({ length: 10 }, (_, step) => step / 10 - 0.45)
  const probes = tenths.flatMap((along) =>
    tenths.map((across) => pointIn(line, along * line.length, across * line.thickness)),
  )
  return mean(probes.map((at) => Number(at.x > x && at.x < x + w && at.y > y && at.y < y + h)))
}
