import { sumBy } from "es-toolkit/math"
import { type Line, pointIn } from "@/lib/ocr/core/line"
import type { Extent } from "./boxes"
import { BLANK, type Posteriors } from "./line-model"

const IN_PAIRS = /^[0-9A-Za-z！？.]$/

/** A column's cell, as the short row that it holds. */
export function rowInCell(column: Line, { start, end }: Extent): Line {
  const centre = pointIn(column, (start + end) / 2, 0)
  return {
    centre,
    length: column.thickness,
    thickness: column.thickness,
    angle: column.angle,
    vertical: false,
  }
}

/** Leaves only what is set in pairs, since two narrow digits can look like one kanji: 11 like 川. */
export function onlyPairable(posteriors: Posteriors): Posteriors {
  const kept = [...posteriors].filter(([text]) => text === BLANK || IN_PAIRS.test(text))
  const total = sumBy(kept, ([, probability]) => probability)
  return new Map(kept.map(([text, probability]) => [text, probability / total]))
}
