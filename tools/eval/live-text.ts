import { mean, range, sumBy } from "es-toolkit/math"
import type { Size } from "@/lib/geometry/rect"
import { createStabiliser } from "@/lib/live/stabiliser"
import type { Pipeline, RecognisedText } from "@/lib/ocr/core/types"
import { createPipeline } from "@/lib/ocr/pipeline"
import { glyphsOf, photograph, printPage, windowOn } from "@/tests/browser/pages/printed-frames"
import { FIRST_PAGE, SECOND_PAGE } from "@/tests/support/passages"
import { nodeRuntime } from "@/tools/node/model-runtime"
import type { Benchmark } from "./suite"

const PAGE: Size = { width: 400, height: 400 }
const LINES = [...FIRST_PAGE, ...SECOND_PAGE]
/** Pixels to a character, and the blur's sigma, which varies by a quarter each way. */
const PRINTS = [
  { size: 11, blur: 0.9 },
  { size: 14, blur: 1.3 },
  { size: 18, blur: 1.7 },
]
const FRAMES = 16
/** The first frames have too few votes to count as settled. */
const SETTLING_FRAMES = 4

/** In characters: the box's length and breadth, how far the hand sways, and its drift a frame. */
type Hold = { name: string; along: number; across: number; sway: number; drift: number }

const HOLDS: Hold[] = [
  { name: "whole passage, swaying", along: 15, across: 19, sway: 0.3, drift: 0 },
  { name: "cutting box, swaying", along: 10, across: 8, sway: 0.3, drift: 0 },
  { name: "cutting box, drifting", along: 10, across: 8, sway: 0.3, drift: 0.25 },
]

type Glyph = { character: string; cut: boolean }
type Shot = { recognised: RecognisedText; printed: Glyph[] }

/** The edit distance, where a character that the box cuts may be left out for free. */
function faultsIn(text: string, printed: Glyph[]): number {
  const read = Array.from(text.replaceAll("\n", ""))
  let row = range(read.length + 1)
  for (const { character, cut } of printed) {
    const next = [row[0] + Number(!cut)]
    read.forEach((other, at) => {
      const replaced = row[at] + Number(other !== character)
      next.push(Math.min(replaced, row[at + 1] + Number(!cut), next[at] + 1))
    })
    row = next
  }
  return row[read.length]
}

async function shotsOf(pipeline: Pipeline, hold: Hold, vertical: boolean) {
  const clips: Shot[][] = []
  for (const { size, blur } of PRINTS) {
    const print = { lines: LINES, size, vertical }
    const page = await printPage([print], PAGE)
    const shots = []
    for (let frame = 0; frame < FRAMES; frame++) {
      const along = size * hold.sway * Math.sin(frame * 0.9)
      const across = size * (hold.sway * Math.cos(frame * 1.3) + hold.drift * (frame - FRAMES / 2))
      const [w, h] = (vertical ? [hold.across, hold.along] : [hold.along, hold.across]).map(
        (characters) => characters * size,
      )
      const [dx, dy] = vertical ? [-across, along] : [along, across]
      const box = { x: (PAGE.width - w) / 2 + dx, y: (PAGE.height - h) / 2 + dy, w, h }
      const flaws = { blur: blur * (1 + Math.sin(frame * 2.4) / 4), seed: frame + 1 }
      const pixels = await windowOn(await photograph(page, flaws), box)
      const printed = glyphsOf(print, PAGE).flatMap(({ character, centre: { x, y } }) => {
        const depth = Math.min(x - box.x, box.x + w - x, y - box.y, box.y + h - y)
        return depth > -size / 2 ? [{ character, cut: depth < size / 2 }] : []
      })
      shots.push({ recognised: await pipeline(pixels, "auto"), printed })
    }
    clips.push(shots)
  }
  return clips
}

function scoreOf(clips: Shot[][]) {
  const frames = clips.flatMap((shots) => {
    const stabiliser = createStabiliser()
    const judged = shots.map((shot) => ({ ...shot, ...stabiliser.judge(shot.recognised) }))
    return judged.slice(SETTLING_FRAMES)
  })
  const errorOf = (kind: "recognised" | "settled") => {
    const faults = sumBy(frames, (at) => faultsIn(at[kind].text, at.printed))
    return Number(
      (
        (100 * faults) /
        frames.flatMap(({ printed }) => printed.filter(({ cut }) => !cut)).length
      ).toFixed(1),
    )
  }
  return {
    "one frame, % wrong": errorOf("recognised"),
    "settled, % wrong": errorOf("settled"),
    "frames that change the text, %": Math.round(
      100 * mean(frames.map(({ verdict }) => Number(verdict === "new"))),
    ),
  }
}

/** Small, soft print under an unsteady hand: what Live settles on, against each frame alone. */
export const liveText: Benchmark = async () => {
  const pipeline = await createPipeline(nodeRuntime())
  const table: Record<string, object> = {}
  for (const hold of HOLDS) {
    for (const vertical of [false, true]) {
      const name = `${hold.name}, ${vertical ? "columns" : "rows"}`
      table[name] = scoreOf(await shotsOf(pipeline, hold, vertical))
    }
  }
  console.table(table)
}
