import { mapYielding } from "@/lib/async/time-slices"
import type { Line } from "@/lib/ocr/core/line"
import { refuseIfTooMuchText } from "@/lib/ocr/core/too-much-text"
import { withoutSlivers } from "@/lib/ocr/filter/slivers"
import { SLIVER } from "@/lib/ocr/filter/tuning"
import { fitInk } from "@/lib/ocr/refine/fit-ink"
import { joinPieces } from "@/lib/ocr/refine/join"
import { JOIN } from "@/lib/ocr/refine/tuning"
import type { Pixels } from "@/lib/pictures/pixels"

/** Turns pieces that face the right way into whole lines that lie tightly on their ink. */
export async function settleLines(pixels: Pixels, pieces: Line[]): Promise<Line[]> {
  refuseIfTooMuchText(pieces)
  const onInk = await mapYielding(joinPieces(pieces, JOIN.gap), (line) => fitInk(pixels, line))
  const fitted = onInk.filter((line) => line.thickness >= SLIVER.leastPixels)
  // Fitting can grow two pieces over the same character.
  return withoutSlivers(joinPieces(fitted, 0), pixels)
}
