import type { Pixels } from "@/lib/pictures/pixels"
import type { Line } from "./core/line"
import { neighboursAmong } from "./core/neighbours"
import { refuseIfTooMuchText } from "./core/too-much-text"
import { withoutFuriganaEnd } from "./filter/furigana"
import { withoutSlivers } from "./filter/slivers"
import { SLIVER } from "./filter/tuning"
import { fitInk } from "./refine/fit-ink"
import { joinPieces } from "./refine/join"
import { JOIN } from "./refine/tuning"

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
