import { placeIn } from "@/lib/ocr/core/line"
import { centreOf, glyphsOf, type TextLine } from "@/lib/ocr/core/text-line"
import type { TrueLine } from "@/tools/train/scenes/truth"
import { glyphsSeenFrom, type TrueGlyph } from "./true-glyphs"

/** In the order of the scorer's outputs. */
export const [RIGHT, MISREAD, INVENTED] = [0, 1, 2]

export type Labels = { verdicts: number[]; exact: boolean }

/** In thicknesses: how far a printed glyph may lie from the line's middle, and from its reading. */
const REACH = { across: 0.5, along: 0.9 }

/** Forms that print cannot tell apart are the same. */
const folded = (text: string) =>
  text
    .normalize("NFKC")
    .replace(/[~〜]/, "〜")
    .replace(/[-‐–—―−]/, "-")

/** How each glyph of a hypothesis stands to what was printed under it. */
export function labelsOf(line: TextLine, truth: TrueLine[]): Labels {
  const glyphs = glyphsOf(line)
  const read = glyphs.map((glyph) => ({
    text: folded(glyph.text),
    along: placeIn(line, centreOf(glyph)).along,
  }))
  const legible = withVoicingJoined(glyphsSeenFrom(line, truth)).filter(
    ({ role, across, of }) =>
      (role === "main" || role === "furigana") &&
      Math.abs(across) < REACH.across * Math.max(line.thickness, of.thickness),
  )
  const matches = align(read, legible, line.thickness)
  const matched = matches.filter((match) => match !== undefined)
  const runsAcross = ({ of }: TrueGlyph) =>
    of.vertical !== line.vertical && glyphs.length > 1 && of.length > 1.5 * of.thickness
  const verdicts = matches.map((match, index) => {
    if (!match) return INVENTED
    return match.text === read[index].text && !runsAcross(match) ? RIGHT : MISREAD
  })

  const touched = new Set(matched.map(({ of }) => of))
  const printed = withVoicingJoined(glyphsSeenFrom(line, truth)).filter(({ of }) => touched.has(of))
  // What stands far from the line may be left to another: 出　　口.
  const due = printed.filter(
    ({ along, across }) =>
      Math.abs(along) < line.length / 2 + line.thickness && Math.abs(across) < 1.5 * line.thickness,
  )
  return {
    verdicts,
    exact: verdicts.every((each) => each === RIGHT) && due.length <= glyphs.length,
  }
}

/** ｼﾞ is two glyphs in print, and ジ once read. */
function withVoicingJoined(glyphs: TrueGlyph[]): TrueGlyph[] {
  const isVoicing = (glyph: TrueGlyph) => /[ﾞﾟ]/.test(glyph.text)
  return glyphs.flatMap((glyph, index) => {
    if (isVoicing(glyph)) return []
    const next = glyphs.slice(index + 1).find(({ of }) => of === glyph.of)
    return { ...glyph, text: folded(glyph.text + (next && isVoicing(next) ? next.text : "")) }
  })
}

/** For each glyph that was read, the printed one that it stands for: in order, and none twice. */
function align(read: { text: string; along: number }[], printed: TrueGlyph[], thickness: number) {
  type Path = { worth: number; matches: (TrueGlyph | undefined)[] }
  let row: Path[] = Array(printed.length + 1).fill({ worth: 0, matches: [] })
  for (const { text, along } of read) {
    const above = row
    const step = ({ worth, matches }: Path, gained: number, match?: TrueGlyph) => ({
      worth: worth + gained,
      matches: [...matches, match],
    })
    row = [step(above[0], 0)]
    printed.forEach((glyph, index) => {
      const away = Math.abs(glyph.along - along) / Math.max(thickness, glyph.of.thickness)
      const paths = [row[index], step(above[index + 1], 0)]
      if (away < REACH.along)
        paths.push(step(above[index], (glyph.text === text ? 4 : 1) - away, glyph))
      row.push(paths.reduce((best, path) => (path.worth > best.worth ? path : best)))
    })
  }
  return row[printed.length].matches
}
