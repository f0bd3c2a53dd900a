import { maxBy } from "es-toolkit/array"
import { sumBy } from "es-toolkit/math"
import { mapValues } from "es-toolkit/object"
import TREES from "@/assets/trained/line-scorer.json"
import { mapYielding } from "@/lib/async/time-slices"
import type { Size } from "@/lib/geometry/rect"
import { forestOf, type Tree } from "@/lib/ocr/core/boosted-trees"
import type { InkSample } from "@/lib/ocr/core/ink"
import { glyphsOf } from "@/lib/ocr/core/text-line"
import type { LanguageModel } from "@/lib/ocr/recognise/language-model"
import { evidenceOf, isJapanese } from "./features"
import { type Hypothesis, rivalsAmong } from "./hypothesis"
import { ANCHOR_CONFIDENCE } from "./tuning"

/** The probabilities that a glyph is read rightly, is misread, or stands for no print at all. */
export type Verdict = { right: number; misread: number; invented: number }

export type LineScore = {
  /** One for each of `glyphsOf`. */
  verdicts: Verdict[]
  /** The probability that the line has no error, and leaves nothing out. */
  exact: number
}

export type Scored = Hypothesis & LineScore

export type Scorer = (features: ReturnType<typeof evidenceOf>, line: Hypothesis) => LineScore

/** Of the glyphs that stand for print, `right` tells which are read rightly. */
export type ScorerTrees = Record<"invented" | "right" | "exact", Tree[]>

const FORESTS = mapValues(TREES as ScorerTrees, forestOf)

export const scoreByTrees: Scorer = ({ line, glyphs }) => {
  const verdicts = glyphs.map((glyph) => {
    const invented = FORESTS.invented(glyph, line)
    const right = (1 - invented) * FORESTS.right(glyph, line)
    return { right, misread: 1 - invented - right, invented }
  })
  return { verdicts, exact: FORESTS.exact(line) }
}

export type ScoreJob = { scorer: Scorer; language: LanguageModel; pixels: Size; ink: InkSample }

/**
 * Scores each fresh hypothesis in the light of its rivals and of the rest of the box, and scores
 * again the `earlier` ones that have gained a rival.
 */
export function scoreAll(
  job: ScoreJob,
  fresh: Hypothesis[],
  earlier: Scored[] = [],
): Promise<Scored[]> {
  const { scorer, language, pixels, ink } = job
  const pool = [...earlier, ...fresh]
  const anchors = pool.map((line) => ({
    line,
    thickness: line.thickness,
    glyphs: sumBy(glyphsOf(line), ({ text, confidence }) =>
      Number(confidence > ANCHOR_CONFIDENCE && isJapanese(text)),
    ),
  }))
  return mapYielding([...rivalsAmong(pool)], ([line, rivals], index) => {
    if (index < earlier.length && !rivals.some((rival) => fresh.includes(rival)))
      return earlier[index]
    const elsewhere = anchors.filter(
      (other) => other.glyphs > 0 && other.line !== line && !rivals.includes(other.line),
    )
    const anchor = maxBy(elsewhere, ({ glyphs, thickness }) => glyphs * thickness)
    const features = evidenceOf(line, { crop: pixels, ink, language, rivals, anchor })
    return { ...line, ...scorer(features, line) }
  })
}
