import type { Pixels } from "@/lib/pictures/pixels"
import { fitInk } from "../ink/fit-ink"
import type { Line } from "../line"
import { neighboursAmong } from "../neighbours"
import { refuseIfTooMuchText } from "../too-much-text"
import { JOIN, SLIVER } from "../tuning"
import { withoutFuriganaEnd } from "./furigana"
import { joinPieces } from "./join"
import { withoutSlivers } from "./slivers"

/** Turns pieces that face the right way into whole lines that lie tightly on their ink. */
export function settleLines(pixels: Pixels, pieces: Line[]): Line[] {
  refuseIfTooMuchText(pieces)
  const fitted = joinPieces(pieces, JOIN.gap)
    .map((line) => fitInk(pixels, line))
    .filter((line) => line.thickness >= SLIVER.leastPixels)
  // Fitting can grow two pieces over the same character.
  const lines = joinPieces(fitted, 0)
  const near = neighboursAmong(lines)
  const trimmed = lines.map((line) => near(line, 0).reduce(withoutFuriganaEnd, line))
  return withoutSlivers(trimmed, pixels)
}
