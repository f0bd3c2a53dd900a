import { appendFileSync, writeFileSync } from "node:fs"
import path from "node:path"
import { minBy } from "es-toolkit/array"
import { SCRIPTS, type Script } from "@/lib/ocr/classify/input-shape"
import { classifierStripOf, glyphTurnOf } from "@/lib/ocr/classify/line-classifier"
import { inkOf, linesAround } from "@/lib/ocr/core/ink"
import { type Line, refitted } from "@/lib/ocr/core/line"
import { isJapanese } from "@/lib/ocr/select/features"
import type { Pixels } from "@/lib/pictures/pixels"
import { Random } from "@/tools/train/random"
import { pixelsOf } from "@/tools/train/scenes/scene"
import { type SceneSet, scenesOf } from "@/tools/train/scenes/scene-set"
import type { TrueLine } from "@/tools/train/scenes/truth"
import { glyphsSeenFrom, type TrueGlyph } from "./true-glyphs"

/** For a step that could be called either, such as a mark or a badly framed glyph. */
const UNCLEAR = -1
const MOST_LINES_A_SCENE = 6
/** In thicknesses. */
const LONGEST_STRIP = 9

/** Writes the strips end to end, each step's script, and each strip's width and turn. */
export async function writeClassifierExamples(folder: string, sets: SceneSet[]): Promise<void> {
  const random = new Random(1)
  const strips: { width: number; turn: number }[] = []
  for (const set of sets) {
    for await (const { jpeg, lines: truth } of scenesOf(set)) {
      const pixels = await pixelsOf(jpeg)
      for (const line of linesToShow(pixels, truth, random)) {
        const { strip, width, places } = await classifierStripOf(pixels, line)
        const glyphs = glyphsSeenFrom(line, truth)
        const scripts = Int8Array.from(places, (along) => {
          const script = scriptAt(along, line, glyphs)
          return script ? SCRIPTS.indexOf(script) : UNCLEAR
        })
        appendFileSync(path.join(folder, "strips.bin"), strip)
        appendFileSync(path.join(folder, "scripts.bin"), new Uint8Array(scripts.buffer))
        strips.push({ width, turn: glyphTurnOf(line, 0) })
      }
    }
  }
  writeFileSync(path.join(folder, "strips.json"), JSON.stringify(strips))
}

/** True lines and lone glyphs, framed as loosely as the detector frames them, and lines anywhere. */
function linesToShow(pixels: Pixels, truth: TrueLine[], random: Random): Line[] {
  const shown = random.shuffled(truth).slice(0, MOST_LINES_A_SCENE)
  const lone = shown.slice(0, 2).map(({ line, centres }) => ({
    ...line,
    centre: random.pick(centres),
    length: line.thickness,
    vertical: random.chance(0.5),
    curve: undefined,
  }))
  const framed = [...shown.map(({ line }) => line), ...lone].map((line) => misframed(line, random))
  const anywhere = Array.from({ length: truth.length > 0 ? 1 : 4 }, () => anyLine(pixels, random))
  const around = truth.length > 1 ? [] : linesAround(inkOf(pixels), pixels).slice(0, 1)
  return [...framed, ...anywhere, ...around].map((line) => shortened(line, random))
}

function misframed(line: Line, random: Random): Line {
  const off = (deviation: number) => random.spread(deviation) * line.thickness
  const [end, bottom] = [line.length / 2, line.thickness / 2]
  return refitted(
    { ...line, angle: line.angle + off(0.08) / line.length },
    {
      start: off(0.08) - end,
      end: end + off(0.08),
      top: off(0.09) - bottom,
      bottom: bottom + off(0.09),
    },
  )
}

function anyLine({ width, height }: Pixels, random: Random): Line {
  const thickness = Math.max(8, Math.min(width, height) * random.between(0.1, 0.9))
  return {
    centre: { x: width * random.between(0.2, 0.8), y: height * random.between(0.2, 0.8) },
    length: thickness * random.between(1, 4),
    thickness,
    angle: random.spread(0.05),
    vertical: random.chance(0.5),
  }
}

function shortened(line: Line, random: Random): Line {
  const length = Math.min(line.length, LONGEST_STRIP * line.thickness)
  const start = random.between(0, line.length - length) - line.length / 2
  return refitted(line, { start, end: start + length })
}

function scriptAt(along: number, line: Line, glyphs: TrueGlyph[]): Script | undefined {
  const offsetOf = (glyph: TrueGlyph) => ({
    along: Math.abs(glyph.along - along) / glyph.of.thickness,
    across: Math.abs(glyph.across) / Math.max(line.thickness, glyph.of.thickness),
    size: Math.abs(Math.log(glyph.of.thickness / line.thickness)),
  })
  const near = glyphs.filter((glyph) => {
    const { along, across, size } = offsetOf(glyph)
    return along < 0.7 && across < 0.42 && size < 1
  })
  const glyph = minBy(near, (each) => offsetOf(each).along + offsetOf(each).size)
  if (!glyph) return "ground"
  const offset = offsetOf(glyph)
  if (offset.along > 0.5 || offset.across > 0.25 || offset.size > 0.55) return undefined
  if (glyph.role === "sliver") return undefined
  if (glyph.role === "hangul") return "hangul"
  if (isJapanese(glyph.text.normalize("NFKC"))) return "japanese"
  return /[A-Za-z\d]/.test(glyph.text) ? "latin" : undefined
}
