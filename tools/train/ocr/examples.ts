import { readFile } from "node:fs/promises"
import path from "node:path"
import { InferenceSession } from "onnxruntime-node"
import { boundsOf, type Line, refitted } from "@/lib/ocr/core/line"
import { planCrop } from "@/lib/ocr/recognise/line-crop"
import { inputsFor, TATE_CHU_YOKO } from "@/lib/ocr/recognise/line-model"
import { CROPS, type CropShape } from "@/lib/ocr/recognise/tuning"
import type { Pixels } from "@/lib/pictures/pixels"
import type { ModelSources } from "@/tools/build/downloads/model-sources"
import type { Layer } from "@/tools/build/models/adapter"
import { type Classes, givenForm, loadClasses } from "@/tools/build/models/classes"
import { FLOAT, Graph } from "@/tools/build/models/graph"
import { exposeBackbone } from "@/tools/build/models/recogniser-graph"
import { cropPicture, decodePicture } from "@/tools/node/pictures"
import type { Random } from "@/tools/train/random"
import { lineAround, type MadeCell, type MadeSheet, SHEETS_INDEX } from "./made-sheets"

/** A line as the recogniser saw it. The recogniser is not trained, so it has to run only once. */
export type Example = {
  label: string[]
  /** The upper halves of 32-bit floats, step by step, since a million steps are held at once. */
  features: Uint16Array
  /** For each step, the log of the summed exponentials of the scores that the adapter leaves alone. */
  fixedMass: Float32Array
}

/** `head` is the published last layer, for the classes that the adapter corrects. */
export type FrozenModel = { session: InferenceSession; classes: Classes; head: Layer }

export async function openFrozenModel(sources: ModelSources): Promise<FrozenModel> {
  const classes = await loadClasses(sources)
  const graph = await Graph.load(sources.recogniser)
  const { features, scoresFor, headFor } = exposeBackbone(graph)
  const fixedMass = graph.add("ReduceLogSumExp", [scoresFor(classes.fixed)], { axes: [2] })
  graph.replaceOutputs([
    { name: "features", type: FLOAT, dims: [1, "steps", "features"], from: features },
    { name: "fixedMass", type: FLOAT, dims: [1, "steps", 1], from: fixedMass },
  ])
  const session = await InferenceSession.create(graph.encode(), { intraOpNumThreads: 1 })
  return { session, classes, head: headFor(classes.adapted) }
}

export async function* examplesIn(
  folder: string,
  { session }: FrozenModel,
  random: Random,
): AsyncGenerator<Example> {
  for (const row of (await readFile(path.join(folder, SHEETS_INDEX), "utf8")).trim().split("\n")) {
    const sheet: MadeSheet = JSON.parse(row)
    const picture = await decodePicture(path.join(folder, sheet.image))
    for (const cells of sheet.lines.filter((line) => line.some(({ ink }) => ink))) {
      const whole = { pixels: picture, line: lineAround(cells, sheet) }
      const { pixels, line } = random.chance(0.25) ? await boxedTightly(whole, random) : whole
      const cut = planCrop(misjudged(line, random), someShape(random))
      const outputs = await session.run(await inputsFor(pixels, cut))
      const bits = new Uint32Array(new Float32Array(outputs.features.data as Float32Array).buffer)
      yield {
        label: cells.flatMap((cell) => labelOf(cell, sheet.vertical)),
        features: new Uint16Array(bits.map((value) => (value + 0x8000) >>> 16)),
        fixedMass: new Float32Array(outputs.fixedMass.data as Float32Array),
      }
    }
  }
}

/** One of the app's cuts, varied so that they can be tuned without training again. */
function someShape(random: Random): CropShape {
  const shape = random.pick([CROPS.row, CROPS.column, CROPS.column, CROPS.second])
  return { ...shape, pitch: shape.pitch * random.between(0.85, 1.2) }
}

function labelOf({ text }: MadeCell, vertical: boolean): string[] {
  const characters = Array.from(text, givenForm)
  return vertical && characters.length > 1 ? [TATE_CHU_YOKO] : characters
}

/** The line with the small errors of a real detector. */
function misjudged(line: Line, random: Random): Line {
  const { length, thickness } = line
  const slip = (deviation: number) => random.spread(deviation * thickness)
  const moved = refitted(line, {
    start: -length / 2 - 0.03 * thickness + slip(0.07),
    end: length / 2 + 0.03 * thickness + slip(0.07),
    top: -thickness / 2 + slip(0.06),
    bottom: thickness / 2 + slip(0.06),
  })
  return { ...moved, angle: slip(0.06) / Math.max(length, 2 * thickness) }
}

/** As when the user's box hugs the line, and the strip reaches past the crop. */
async function boxedTightly({ pixels, line }: { pixels: Pixels; line: Line }, random: Random) {
  const { x, y, w, h } = boundsOf(line)
  const room = () => random.between(0, 0.2) * line.thickness
  const [left, top] = [Math.max(0, Math.round(x - room())), Math.max(0, Math.round(y - room()))]
  const crop = await cropPicture(pixels, {
    x: left / pixels.width,
    y: top / pixels.height,
    w: (x + w + room() - left) / pixels.width,
    h: (y + h + room() - top) / pixels.height,
  })
  return {
    pixels: crop,
    line: { ...line, centre: { x: line.centre.x - left, y: line.centre.y - top } },
  }
}
