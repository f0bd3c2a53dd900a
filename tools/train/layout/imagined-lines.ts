import { mean } from "es-toolkit/math"
import { edgesIn, elongationOf, type Line, placeIn, pointIn, refitted } from "@/lib/ocr/core/line"
import type { TextLine } from "@/lib/ocr/core/text-line"
import { DIRECTION } from "@/lib/ocr/refine/tuning"
import type { Random } from "@/tools/train/random"
import type { TrueLine } from "@/tools/train/scenes/truth"

/** `joint` is what stands before it in the scene's text. */
export type ImaginedPiece = TextLine & { joint: TrueLine["joint"]; startsLine: boolean }

/** Deviations, in thicknesses of the line. */
const ERROR = {
  thickness: 0.08,
  across: 0.05,
  acrossOnCurve: 0.2,
  ends: 0.1,
  along: 0.07,
  angle: 0.1,
}
/** The shares of lines that take in furigana or lose an edge, of glyphs that end a piece, and of spaces. */
const MISHAP = {
  thickness: 0.06,
  break: 0.006,
  breakOnCurve: 0.05,
  breakAfterStop: 0.12,
  spaceUnread: 0.4,
}

/**
 * The main lines as the detector might give them, in reading order: broken at wide gaps and now and
 * then elsewhere, and a little out of place. Drawing and reading the scenes would take hours.
 */
export function imaginePieces(truth: TrueLine[], random: Random): ImaginedPiece[] {
  const widestStep = random.between(1.5, 2.6)
  const pieces = truth
    .filter(({ role }) => role === "main")
    .flatMap(({ text, centres, line, joint }) => {
      const cells = text.match(/ ?[^ ]/gu) ?? []
      const places = centres.map((centre) => placeIn(line, centre).along)
      const breakShare = line.curve ? MISHAP.breakOnCurve : MISHAP.break
      const starts = [...cells.keys()].filter(
        (index) =>
          index === 0 ||
          places[index] - places[index - 1] > widestStep * line.thickness ||
          random.chance(/[、。]/.test(cells[index - 1]) ? MISHAP.breakAfterStop : breakShare),
      )
      return starts.map((from, index) => {
        const to = starts[index + 1] ?? cells.length
        const inner = cells[from].startsWith(" ") ? " " : ""
        const characters = cells.slice(from, to).flatMap((cell, at) => {
          const { x, y } = centres[from + at]
          const stray = () => random.spread(ERROR.along) * line.thickness
          const box = { x: x + stray(), y: y + stray(), w: 0, h: 0 }
          return [...asRead(at === 0 ? cell.trim() : cell)].map((text) => {
            return { text, box, posteriors: new Map([[text, 1]]), confidence: 1, runnersUp: [] }
          })
        })
        const half = line.thickness / 2
        const start = from === 0 ? -line.length / 2 : places[from] - half
        const end = to === cells.length ? line.length / 2 : places[to - 1] + half
        const found = misplaced(straightened(refitted(line, { start, end }), random), random)
        const startsLine = from === 0
        return { ...found, characters, joint: startsLine ? joint : inner, startsLine } as const
      })
    })
    .filter(({ characters }) => characters.length > 0)
  return withNarrowGapsBridged(pieces, widestStep - 1, random)
}

/** A dish and a price that stand close are found as one line, and the space is not always read. */
function withNarrowGapsBridged(
  pieces: ImaginedPiece[],
  widestGap: number,
  random: Random,
): ImaginedPiece[] {
  const bridged: ImaginedPiece[] = []
  for (const piece of pieces) {
    const last = bridged.at(-1)
    const { start, end } = edgesIn(last ?? piece, piece)
    if (last && piece.joint === " " && start - last.length / 2 < widestGap * last.thickness) {
      const space = random.chance(MISHAP.spaceUnread) ? [] : [{ ...piece.characters[0], text: " " }]
      const characters = [...last.characters, ...space, ...piece.characters]
      Object.assign(last, refitted(last, { end }), { characters })
    } else bridged.push(piece)
  }
  return bridged
}

/** The recogniser gives ｶ as カ and １ as 1. */
function asRead(cell: string): string {
  return cell.replace(/[ﾞﾟ]/, "").replace(/[ｦ-ﾝ０-９Ａ-Ｚａ-ｚ]/, (each) => each.normalize("NFKC"))
}

/** A piece of a bent line is fitted loosely, and has its own tilt only if it is long. */
function straightened({ curve, ...line }: Line, random: Random): Line {
  if (!curve) return line
  const isLong = elongationOf(line) > DIRECTION.sureTilt
  const slope = isLong ? (curve[curve.length - 1] - curve[0]) / line.length : 0
  const across = mean(curve) + random.spread(ERROR.acrossOnCurve) * line.thickness
  return { ...line, centre: pointIn(line, 0, across), angle: line.angle + Math.atan(slope) }
}

function misplaced(line: Line, random: Random): Line {
  const { length, thickness } = line
  const error = (deviation: number) => random.spread(deviation) * thickness
  const mishap = random.chance(MISHAP.thickness) ? random.between(-0.25, 0.5) * thickness : 0
  const [middle, half] = [error(ERROR.across), (thickness + error(ERROR.thickness)) / 2]
  const moved = refitted(line, {
    start: Math.min(-1, -length / 2 + error(ERROR.ends)),
    end: Math.max(1, length / 2 + error(ERROR.ends)),
    top: middle - half - mishap,
    bottom: middle + half,
  })
  return { ...moved, angle: line.angle + error(ERROR.angle) / Math.max(length, 2 * thickness) }
}
