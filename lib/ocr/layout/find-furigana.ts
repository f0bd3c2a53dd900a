// The detector looks at a scale that suits the main print, and misses three furigana in four.
// So furigana is looked for where it would be: beside each word's kanji.
import { sumBy } from "es-toolkit/math"
import { yieldIfDue } from "@/lib/async/time-slices"
import { median, stepsOf } from "@/lib/numbers"
import type { LineClassifier } from "@/lib/ocr/classify/line-classifier"
import { stopIfCancelled } from "@/lib/ocr/core/cancellation"
import { edgesIn, facing, type Line, refitted, sharedLength } from "@/lib/ocr/core/line"
import { neighboursAmong } from "@/lib/ocr/core/neighbours"
import { runsOutside } from "@/lib/ocr/core/position"
import {
  glyphPlacesOf,
  glyphsOf,
  type ReadCharacter,
  type TextLine,
} from "@/lib/ocr/core/text-line"
import type { RecogniseOptions } from "@/lib/ocr/core/types"
import { variationAlong, variationWithin } from "@/lib/ocr/core/variation"
import { type ReadJob, readOnce } from "@/lib/ocr/recognise/decode-line"
import { BLANK, type Posteriors } from "@/lib/ocr/recognise/line-model"
import { CROPS } from "@/lib/ocr/recognise/tuning"
import type { Pixels } from "@/lib/pictures/pixels"
import { type FuriganaSpan, kanjiRunsOf, type Placed, spansOf } from "./furigana-spans"
import { BESIDE } from "./tuning"

const KANA = /[ぁ-ゖァ-ヺー]/
const TRACKS = Array.from(
  { length: BESIDE.tracks.count },
  (_, index) => BESIDE.tracks.first - index * BESIDE.tracks.step,
)

export type FuriganaJob = ReadJob & RecogniseOptions & { classifier: LineClassifier }

export async function findFurigana(lines: TextLine[], job: FuriganaJob): Promise<FuriganaSpan[]> {
  const near = neighboursAmong(lines)
  const spans: FuriganaSpan[] = []
  for (const line of lines) {
    for (const frame of framesOf(line)) {
      await yieldIfDue()
      const words = kanjiRunsOf(line.characters, frame)
      const kana: ReadCharacter[] = []
      for (const strip of stripsBeside(frame, words, near(line, 1), job.pixels)) {
        stopIfCancelled(job.signal)
        if (!(await looksJapanese(job, strip))) continue
        kana.push(...(await readOnce(job, strip, CROPS.row, onlyKana)).characters)
      }
      const found = spansOf(kana, words, frame)
      spans.push(...found)
      if (found.length > 0) break
    }
  }
  return spans
}

/** The places that the line's glyphs may really have, with furigana just beyond their top. */
function framesOf(line: TextLine): Line[] {
  const glyphs = glyphsOf(line)
  // A lone character has no direction, so its furigana may be on either side.
  if (glyphs.length === 1) return [facing(line, false), facing(line, true)]
  const pitch = median(
    stepsOf(
      glyphPlacesOf(
        line,
        glyphs.filter(({ text }) => text > "~"),
      ),
    ),
  )
  // A line that is much thicker than its glyphs are long has taken its furigana in.
  return line.thickness > BESIDE.swollen * pitch
    ? [line, refitted(line, { top: line.thickness / 2 - pitch })]
    : [line]
}

/** A frame or a line of romaji makes a band of ink too, and reading it costs more than its line. */
async function looksJapanese({ classifier, pixels }: FuriganaJob, strip: Line): Promise<boolean> {
  const { steps } = await classifier(pixels, strip)
  return steps.some(({ japanese }) => japanese > BESIDE.leastJapanese)
}

function onlyKana(posteriors: Posteriors): Posteriors {
  const kept = [...posteriors].filter(([text]) => text === BLANK || KANA.test(text))
  const total = sumBy(kept, ([, probability]) => probability)
  return new Map(
    total > 0 ? kept.map(([text, probability]) => [text, probability / total]) : [[BLANK, 1]],
  )
}

/** The small print beside the words, as lines to read. Paper, rules and other lines give none. */
function stripsBeside(frame: Line, words: Placed[][], others: Line[], pixels: Pixels): Line[] {
  const em = frame.thickness
  const inked = words.flatMap((word) => {
    const edges = {
      start: (word[0].along - 0.5) * em,
      end: (word[word.length - 1].along + 0.5) * em,
    }
    const base = refitted(frame, edges)
    if (!hasRoomBeside(base, others, pixels)) return []
    const own = variationWithin(base, pixels)
    const inkAt = (track: number) => variationAlong(base, track, pixels) / own
    return BESIDE.probes.some((track) => inkAt(track) > BESIDE.leastInk)
      ? [{ ...edges, inkAt }]
      : []
  })
  const band =
    inked.length > 0 && bandIn(TRACKS.map((track) => sumBy(inked, ({ inkAt }) => inkAt(track))))
  if (!band) return []

  const stretches: { start: number; end: number }[] = []
  for (const word of inked) {
    const [start, end] = [word.start - BESIDE.overhang * em, word.end + BESIDE.overhang * em]
    const last = stretches.at(-1)
    if (last && start < last.end) last.end = end
    else stretches.push({ start, end })
  }
  return stretches.map((ends) =>
    refitted(frame, { ...ends, top: band.top * em, bottom: band.bottom * em }),
  )
}

function hasRoomBeside(base: Line, others: Line[], pixels: Pixels): boolean {
  const track = Math.min(...BESIDE.probes) * base.thickness
  const isTakenBy = (other: Line) => {
    const { top, bottom } = edgesIn(base, other)
    return top < track && bottom > track && sharedLength(base, other) > 0
  }
  return (
    base.thickness >= BESIDE.leastPixels &&
    !runsOutside(base, track, pixels) &&
    !others.some(isTakenBy)
  )
}

/** Where the ink lies between clearer tracks, given the ink on each. A busy ground has no such band. */
function bandIn(profile: number[]) {
  const { from, to } = BESIDE.peakTracks
  const peak = profile.indexOf(Math.max(...profile.slice(from, to)), from)
  const [inner, outer] = [profile.slice(0, peak).reverse(), profile.slice(peak + 1)]
  if (Math.min(...inner, ...outer) > BESIDE.mostPaper * profile[peak]) return undefined
  const [inwards, outwards] = [inner, outer].map((side) => {
    const paper = Math.min(...side)
    const tracks = side.findIndex((ink) => ink <= paper + BESIDE.edgeInk * (profile[peak] - paper))
    return (Math.max(0, tracks) + BESIDE.beyondEdge) * BESIDE.tracks.step
  })
  if (inwards + outwards < BESIDE.thinnest) return undefined
  return { top: TRACKS[peak] - outwards, bottom: TRACKS[peak] + inwards }
}
