import { type Line, placeIn, refitted } from "@/lib/ocr/core/line"
import { TATE_CHU_YOKO } from "@/lib/ocr/recognise/line-model"
import type { Pixels } from "@/lib/pictures/pixels"
import { givenForm } from "@/tools/build/models/classes"
import type { Random } from "@/tools/train/random"
import {
  type Artwork,
  extentOf,
  inLine,
  type PrintedLine,
  roundedOutline,
  stacked,
} from "@/tools/train/scenes/artwork"
import type { FontStyle } from "@/tools/train/scenes/fonts"
import { photograph, pixelsOf } from "@/tools/train/scenes/scene"
import type { Studio } from "@/tools/train/scenes/studio"
import type { Surface } from "@/tools/train/scenes/surfaces"
import { type Lettering, MissingGlyph, type Run } from "@/tools/train/scenes/typeset"
import { chooseView, type Design, inkCornersOf, type View } from "@/tools/train/scenes/view"

/** `label` is what the recogniser should give for its strip, where two cells' `text` may be one class. */
export type SheetLine = { line: Line; text: string; label: string; style: FontStyle }
/** A sign has display lettering on any ground, and the rest is text on paper. */
export type Setting = { vertical: boolean; isSign: boolean }
export type Sheet = { pixels: Pixels; lines: SheetLine[] }

const SIGN_STYLES: FontStyle[] = [
  "brush",
  "brush",
  "brush",
  "handwritten",
  "handwritten",
  "display",
]
const TURNED_IN_COLUMNS = /[ー〜、。…―「-】〈-》〔〕（）〝〟]/
/** In ems: a line of nothing but 一 or small kana is still taken to be this thick. */
const THINNEST = 0.6
const NEIGHBOURS = "のはがをにでいうしたらこそスンラ日本語言高市人会見時上立力京意"
const FURIGANA = "かんじしょうとくせいはなみやま・・"

/** Sets the texts side by side, so that each has neighbours, and photographs them. */
export async function makeSheet(studio: Studio, texts: Run[][], setting: Setting): Promise<Sheet> {
  const { random } = studio
  const { vertical, isSign } = setting
  const surface = isSign ? studio.ground() : studio.paper()
  const styles: FontStyle[] = []
  const parts = texts.flatMap((runs) => {
    const lettering = chooseLettering(studio, surface, setting, runs)
    try {
      const part = furnished(studio, runs, lettering)
      styles.push(lettering.typeface.source.style)
      return part
    } catch (error) {
      if (error instanceof MissingGlyph) return []
      throw error
    }
  })
  if (parts.length === 0)
    return { pixels: { data: new Uint8Array(), width: 0, height: 0 }, lines: [] }

  const design: Design = {
    ...stacked(parts, { vertical, gap: random.between(0.02, 0.6) }),
    surface,
    em: isSign ? random.between(20, 46) : random.between(13, 36),
    tilt: 1.5,
    bend: isSign && !vertical && random.chance(0.12) ? "can" : undefined,
    dots: isSign && random.chance(0.02) ? random.whole(12, 16) : undefined,
  }
  const view = chooseView(design, random)
  const { jpeg, lines } = await photograph(design, view, random)
  const printed = design.lines.filter(({ role }) => role === "main")
  return {
    pixels: await pixelsOf(jpeg),
    lines: lines
      .filter(({ role }) => role === "main")
      .map(({ line, text }, index) => ({
        line: misjudged(
          random.chance(0.75) ? fittedToInk(line, printed[index], view) : line,
          random,
        ),
        text: givenForm(text),
        label: labelOf(printed[index]),
        style: styles[index],
      })),
  }
}

function chooseLettering(
  studio: Studio,
  surface: Surface,
  setting: Setting,
  runs: Run[],
): Lettering {
  const { random } = studio
  const { vertical, isSign } = setting
  if (!isSign) return studio.textLettering(surface.colour, vertical)

  const lettering = studio.displayLettering(surface, vertical)
  if (random.chance(0.38)) {
    lettering.tight = random.chance(0.6)
    lettering.typeface = studio.typeface(SIGN_STYLES)
    lettering.wobble = random.between(0, 0.1)
    lettering.ink.spread = random.between(0, 0.02)
  } else if (random.chance(0.06)) lettering.typeface = studio.typeface(["pixel"])
  // Without vertical forms, a column's ー would be drawn as 一.
  const stroke = lettering.typeface.outlineOf("ー", true)?.ink
  const needsForms = vertical && runs.some(({ text }) => TURNED_IN_COLUMNS.test(text))
  if (needsForms && stroke && stroke.w > stroke.h)
    return chooseLettering(studio, surface, setting, runs)

  if (random.chance(0.1))
    lettering.aspect = vertical ? random.between(1.2, 1.7) : random.between(0.5, 0.8)
  else if (random.chance(0.03)) lettering.aspect = vertical ? 0.65 : random.between(1.4, 2)
  if (runs.length <= 5 && random.chance(0.15)) lettering.tracking = random.between(0.5, 2.2)
  return lettering
}

/** The line with what lies around one in print, and is no part of it. */
function furnished(studio: Studio, runs: Run[], lettering: Lettering): Artwork {
  const { random } = studio
  const { vertical, ink } = lettering
  const furiganaShare = random.chance(0.12) ? 0.35 : 0
  const glossed = runs.map((run) =>
    run.text.trim() && random.chance(furiganaShare)
      ? { ...run, furigana: random.pick(FURIGANA) + random.pick(FURIGANA) }
      : run,
  )
  const line = studio.set(glossed, lettering)
  if (random.chance(0.16)) {
    const { x, y, w, h } = extentOf(line)
    const [aside, above] = [random.between(0.04, 0.35), random.between(0.04, 0.35)]
    const frame = { x: x - aside, y: y - above, w: w + 2 * aside, h: h + 2 * above }
    const points = roundedOutline(frame, random.pick([0, 0.3, 0.6]))
    line.shapes.push({ points, stroke: ink.colour, width: random.between(0.03, 0.12) })
    return line
  }
  if (furiganaShare > 0) return line
  const neighbour = () =>
    random.chance(0.15)
      ? [studio.set(random.pick(NEIGHBOURS), { ...lettering, role: "sliver" })]
      : []
  return inLine([...neighbour(), line, ...neighbour()], { vertical, gap: random.between(0, 0.15) })
}

/** In a column, two glyphs that stand level share a cell. */
function labelOf({ glyphs, vertical }: PrintedLine): string {
  const isPair = (at: number) => vertical && glyphs[at]?.y === glyphs[at + 1]?.y
  const cells = glyphs.map(({ text, afterSpace }, at) => {
    if (isPair(at - 1)) return ""
    return (afterSpace ? " " : "") + (isPair(at) ? TATE_CHU_YOKO : text)
  })
  return givenForm(cells.join(""))
}

/** Many brush faces leave a third of the em square empty, and the app measures the ink. */
function fittedToInk(line: Line, { glyphs }: PrintedLine, { project }: View): Line {
  const corners = glyphs.flatMap((glyph) => inkCornersOf(glyph, project))
  const across = corners.map((corner) => placeIn(line, corner).across)
  const least = (THINNEST * line.thickness) / 2
  return refitted(line, { top: Math.min(-least, ...across), bottom: Math.max(least, ...across) })
}

/** The line with the errors of a real detector, which are now and then large. */
function misjudged(line: Line, random: Random): Line {
  const { length, thickness } = line
  const slip = (deviation: number) => random.spread(deviation * thickness)
  const aside = random.chance(0.2) ? 0.12 : 0.055
  const moved = refitted(line, {
    start: -length / 2 - 0.03 * thickness + slip(0.06),
    end: length / 2 + 0.03 * thickness + slip(0.06),
    top: -thickness / 2 + slip(aside),
    bottom: thickness / 2 + slip(aside),
  })
  return { ...moved, angle: line.angle + slip(aside) / Math.max(length, 2 * thickness) }
}
