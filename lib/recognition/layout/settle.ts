import type { Pixels } from "@/lib/pictures/pixels"
import { fitInk } from "../detection/fit-ink"
import type { Line } from "../line"
import { refuseIfTooMuchText } from "../too-much-text"
import { JOIN, SLIVER } from "../tuning"
import { joinPieces } from "./join"
import { withoutSlivers } from "./slivers"

/** Turns pieces that face the right way into whole lines that lie tightly on their ink. */
export function settleLines(pixels: Pixels, pieces: Line[]): Line[] {
  refuseIfTooMuchText(pieces)
  const fitted = joinPieces(pieces, JOIN.gap)
    .map((line) => fitInk(pixels, line))
    .filter((line) => line.thickness >= SLIVER.leastPixels)
  // Fitting can grow two pieces over the same character.
  return withoutSlivers(joinPieces(fitted, 0), pixels)
}
