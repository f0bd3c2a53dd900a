import { sumBy } from "es-toolkit/math"
import { TURNS, type Turn } from "@/lib/geometry/turn"
import { type Appearance, textnessOf } from "@/lib/ocr/classify/line-classifier"
import { inkOf } from "@/lib/ocr/core/ink"
import { glyphsOf } from "@/lib/ocr/core/text-line"
import { turnedPixels } from "@/lib/ocr/core/turn"
import { choose, gainOf, holdsJapanese, isSure } from "@/lib/ocr/select/choose"
import type { Scored } from "@/lib/ocr/select/scorer"
import { readFirst, search } from "./search"
import { type CandidateLine, type Job, survey } from "./survey"
import { TURN } from "./tuning"

/** The job on the picture as turned, and the lines that were chosen in it. */
type Attempt = { turn: Turn; job: Job; lines: Scored[] }

/** Reads the picture at each turn that its print makes plausible, and gives the best. */
export async function readAtBestTurn(given: Omit<Job, "ink">): Promise<Attempt> {
  const { likelyTurn = 0 } = given
  const jobAt = async (turn: Turn): Promise<Job> => {
    const pixels = await turnedPixels(given.pixels, turn)
    return { ...given, pixels, ink: inkOf(pixels) }
  }
  const likelyJob = await jobAt(likelyTurn)
  const likelySurvey = await survey(likelyJob)

  let best: Attempt = { turn: likelyTurn, job: likelyJob, lines: [] }
  let bestWorth = 0
  for (const [index, { further, logOdds }] of plausibleTurns(likelySurvey.candidates).entries()) {
    const turn = ((likelyTurn + further) % 360) as Turn
    const job = further === 0 ? likelyJob : await jobAt(turn)
    const found = further === 0 ? likelySurvey : await survey(job)
    const worthOf = (lines: Scored[]) =>
      sumBy(lines.filter(holdsJapanese), gainOf) * Math.exp(TURN.oddsPower * logOdds)
    // Progress would start again with each turn.
    const first = await readFirst(job, found, index === 0 ? given.onProgress : undefined)
    // Rivals cost more than a first reading, so an unlikely turn has to earn them.
    if (index > 0 && further !== 0 && worthOf(choose(first)) <= bestWorth) continue

    const lines = await search(job, found, first)
    if (worthOf(lines) <= bestWorth) continue
    bestWorth = worthOf(lines)
    best = { turn, job, lines }
    // A glyph or two can read surely at a wrong turn: 三 as 川.
    const glyphs = lines.flatMap(glyphsOf).length
    if (glyphs > (further === 0 ? 0 : TURN.fewGlyphs) && lines.every(isSure)) break
  }
  return best
}

/**
 * The further turns that are worth trying, best first, with their odds against the best. No further
 * turn is always among them, since brush lettering can mislead the classifier.
 */
function plausibleTurns(lines: CandidateLine[]): { further: Turn; logOdds: number }[] {
  if (lines.length === 0) return [{ further: 0, logOdds: 0 }]
  const evidence = TURNS.map(
    (further, index) =>
      (further === 0 ? Math.log(TURN.likelyOdds) : 0) +
      sumBy(
        lines,
        ({ appearance }) =>
          voteOf(appearance) * Math.log(appearance.turns[index] + TURN.leastProbability),
      ),
  )
  const best = Math.max(...evidence)
  return TURNS.map((further, index) => ({ further, logOdds: evidence[index] - best }))
    .filter(({ further, logOdds }) => further === 0 || logOdds > Math.log(TURN.worthTrying))
    .sort((a, b) => b.logOdds - a.logOdds)
}

/** A line counts as far as it looks like print, and less for each part of it that is Latin. */
function voteOf(appearance: Appearance): number {
  const latin = sumBy(appearance.steps, (step) => step.latin)
  const print = latin + sumBy(appearance.steps, (step) => step.japanese)
  return print && textnessOf(appearance) * (1 - ((1 - TURN.latinVote) * latin) / print)
}
