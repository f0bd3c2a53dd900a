import { type Line, placeIn } from "@/lib/ocr/core/line"
import type { Role } from "@/tools/train/scenes/artwork"
import type { TrueLine } from "@/tools/train/scenes/truth"

/** A printed glyph as seen from a line, in pixels along and across it. */
export type TrueGlyph = { text: string; role: Role; of: Line; along: number; across: number }

/** Every glyph of the scene, in the order in which the line would meet them. */
export function glyphsSeenFrom(line: Line, truth: TrueLine[]): TrueGlyph[] {
  return truth
    .flatMap(({ text, role, line: of, centres }) =>
      [...text.replaceAll(" ", "")].map((glyph, index) => ({
        text: glyph,
        role,
        of,
        ...placeIn(line, centres[index]),
      })),
    )
    .sort((a, b) => a.along - b.along)
}
