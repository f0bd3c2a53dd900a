import type { Rect } from "@/lib/geometry/rect"
import { sumOf } from "@/lib/numbers"
import type { Pixels } from "@/lib/pictures/pixels"
import type { Line } from "../line"
import type { ModelRuntime } from "../runtime/model-runtime"
import { boxOf, extentsOf } from "./boxes"
import { openLanguageModel } from "./language-model"
import { openLineModel, UPRIGHT_PAIR } from "./line-model"
import { withLookAlikes } from "./look-alikes"
import { searchSteps } from "./search"
import { planCut } from "./strip"
import { withoutSpareSpaces, withVoicingJoined } from "./tidy"
import { CUTS, type CutShape, SECOND_READING } from "./tuning"
import { onlyPairable, rowInCell } from "./upright-pair"
import { candidatesFor, weigh } from "./weigh"

export type ReadCharacter = {
  /** One code point. */
  text: string
  /** In pixels of the crop. */
  box: Rect
  /** 0–1: about how often a character that is this sure is right. */
  confidence: number
  /** Likeliest first, given the text on both sides. */
  runnersUp: string[]
}

export type ReadLine = (pixels: Pixels, line: Line) => Promise<ReadCharacter[]>

/** The stages are described in docs/reading-lines.md. */
export async function createLineReader(runtime: ModelRuntime): Promise<ReadLine> {
  const [recognise, language] = await Promise.all([
    openLineModel(runtime),
    runtime.readBytes("language.bin").then(openLanguageModel),
  ])

  async function read(
    pixels: Pixels,
    line: Line,
    shape: CutShape,
    adjust = withLookAlikes,
  ): Promise<ReadCharacter[]> {
    const cut = planCut(line, shape)
    const sighting = await recognise(pixels, cut)
    const steps = sighting.steps.map(adjust)
    const found = withoutSpareSpaces(searchSteps(steps, language))
    const texts = found.map(({ text }) => text)
    const extents = extentsOf(found, sighting.ink, cut)

    const characters: ReadCharacter[] = []
    for (const [index, each] of found.entries()) {
      const verdict = weigh(texts, index, candidatesFor(each, steps), language)
      if (each.text !== UPRIGHT_PAIR) {
        characters.push({ text: each.text, box: boxOf(cut, extents[index]), ...verdict })
        continue
      }
      const pair = await read(
        pixels,
        rowInCell(line, extents[index]),
        CUTS.uprightPair,
        onlyPairable,
      )
      characters.push(...pair)
    }
    return withVoicingJoined(characters)
  }

  // Time goes by the strip's width, and clear print reads as well narrow.
  return async (pixels, line) => {
    const shape = line.vertical ? CUTS.column : CUTS.row
    const narrow = await read(pixels, line, shape)
    if (narrow.every(({ confidence }) => confidence >= SECOND_READING.below)) return narrow
    const squeeze = shape.squeeze * SECOND_READING.widening
    const wide = await read(pixels, line, { ...shape, squeeze })
    return surenessOf(wide) > surenessOf(narrow) ? wide : narrow
  }
}

/** Each character counts by how much likelier it is right than wrong. */
function surenessOf(characters: ReadCharacter[]): number {
  return sumOf(characters, ({ confidence }) => confidence - 0.5)
}
