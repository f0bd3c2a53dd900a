/** A passage as several frames have seen it: a slot for each printed character, with its votes. */

import { maxBy, minBy } from "es-toolkit/array"
import { meanBy } from "es-toolkit/math"
import type { Rect } from "@/lib/geometry/rect"
import type { Furigana } from "@/lib/japanese/furigana"
import type { RecognisedText } from "@/lib/ocr/core/types"
import { type CommonRun, commonRuns } from "@/lib/results/alignment"
import { VOTE } from "./tuning"

/** What one frame has at one place. A line break has no box, and an absent character no text. */
type Vote = { text: string; confidence: number }
type Sighting = Vote & { offset: number; box?: Rect; furigana?: Ruby }
type Ruby = { base: string; kana: string }

type Slot = {
  /** "" until it has been seen twice. */
  shown: string
  votes: Map<string, number>
  /** The last frame's vote. */
  last: Vote
  box?: Rect
  furigana?: Ruby
  lastKana?: string
}

/** `confidence` is the mean of its sightings', and weighs its vote against what it lacks. */
export type Frame = { recognised: RecognisedText; sightings: Sighting[]; confidence: number }

/** `sighted` has the slot of each of the frame's sightings. */
export type Passage = { slots: Slot[]; frame: Frame; sighted: Slot[] }

export function toFrame(recognised: RecognisedText, blurred: boolean): Frame {
  const weight = blurred ? VOTE.blurred : 1
  const characters = recognised.blocks.flatMap((block) => block.characters)
  const found = new Map(characters.map((character) => [character.offset, character]))
  const rubies = new Map(
    recognised.furigana.map(({ start, end, kana }) => [
      start,
      { base: recognised.text.slice(start, end), kana },
    ]),
  )
  let offset = 0
  const sightings = Array.from(recognised.text, (text): Sighting => {
    const character = found.get(offset)
    const confidence = weight * (character?.confidence ?? 1)
    const furigana = rubies.get(offset)
    const sighting = { text, confidence, offset, box: character?.box, furigana }
    offset += text.length
    return sighting
  })
  const confidence = sightings.length > 0 ? meanBy(sightings, (each) => each.confidence) : weight
  return { recognised, sightings, confidence }
}

function slotFor({ text, confidence, box, furigana }: Sighting): Slot {
  const votes = new Map([[text, confidence]])
  return { shown: "", votes, last: { text, confidence }, box, furigana, lastKana: furigana?.kana }
}

const leaderOf = ({ votes }: Slot) => maxBy([...votes], ([, weight]) => weight)?.[0] ?? ""

/** Shows all of the last frame and nothing else, as for a first result. */
export function showWhole({ frame, sighted }: Passage): Passage {
  for (const slot of sighted) slot.shown = leaderOf(slot) || slot.last.text
  return { slots: sighted, frame, sighted }
}

export function passageOf(frame: Frame): Passage {
  const slots = frame.sightings.map(slotFor)
  return showWhole({ slots, frame, sighted: slots })
}

/** A change takes two frames in a row. Unless both are sure, it must also win the vote. */
function cast(slot: Slot, vote: Vote): void {
  const { votes, last } = slot
  for (const [text, weight] of votes) votes.set(text, weight * VOTE.memory)
  votes.set(vote.text, (votes.get(vote.text) ?? 0) + vote.confidence)
  slot.last = vote
  if (vote.text === slot.shown) return
  const repeated = last.text === vote.text
  if (repeated && Math.min(last.confidence, vote.confidence) >= VOTE.sure) {
    slot.shown = vote.text
    slot.votes = new Map([[vote.text, last.confidence + vote.confidence]])
  } else if (!slot.shown && last.text) slot.shown = leaderOf(slot)
  else if (repeated && leaderOf(slot) === vote.text) slot.shown = vote.text
}

function sight(slot: Slot, sighting: Sighting): void {
  const { box, furigana } = sighting
  cast(slot, sighting)
  if (furigana && furigana.kana === slot.lastKana) slot.furigana = furigana
  slot.lastKana = furigana?.kana
  slot.box = box
}

/** A slot and its sighting, by their indices. */
type Pair = { slot: number; sighting: number }

function pairsOf(runs: CommonRun[]): Pair[] {
  return runs.flatMap(({ before, after, length }) =>
    Array.from({ length }, (_, at) => ({ slot: before + at, sighting: after + at })),
  )
}

/** The slots that the frame reads the same, in order. */
export function anchorsIn({ slots, sighted, frame: last }: Passage, frame: Frame): Pair[] {
  if (last.recognised.text === frame.recognised.text) {
    let slot = 0
    return sighted.map((seen, sighting) => {
      slot = slots.indexOf(seen, slot)
      return { slot, sighting }
    })
  }
  const known = slots.map(({ shown, last }) => shown || last.text)
  const seen = frame.sightings.map(({ text }) => text)
  return pairsOf(commonRuns(known, seen))
}

type Step = { from: Rect; to: Rect }

/** Where a character has gone, if it moved as the nearest of its neighbours did. */
function movedWith(steps: Step[], box: Rect): Rect {
  const step = minBy(steps, ({ from }) => Math.hypot(from.x - box.x, from.y - box.y))
  if (!step) return box
  return { ...box, x: box.x + step.to.x - step.from.x, y: box.y + step.to.y - step.from.y }
}

function isSamePlace({ box, shown, last }: Slot, sighting: Sighting): boolean {
  const other = sighting.box
  if (!box || !other) return sighting.text === (shown || last.text)
  const across = Math.abs(box.x + box.w / 2 - other.x - other.w / 2)
  const down = Math.abs(box.y + box.h / 2 - other.y - other.h / 2)
  return across < Math.max(box.w, other.w) / 2 && down < Math.max(box.h, other.h) / 2
}

/** Between two anchors the texts differ, so characters are paired by where they stand. */
function pairsBetween(slots: Slot[], sightings: Sighting[], from: Pair, to: Pair): Pair[] {
  const steps = [from, to].flatMap(({ slot, sighting }) => {
    const [was, is] = [slots[slot]?.box, sightings[sighting]?.box]
    return was && is ? [{ from: was, to: is }] : []
  })
  const pairs: Pair[] = []
  let firstFree = from.sighting + 1
  for (let index = from.slot + 1; index < to.slot; index++) {
    const slot = slots[index]
    slot.box &&= movedWith(steps, slot.box)
    let sighting = firstFree
    while (sighting < to.sighting && !isSamePlace(slot, sightings[sighting])) sighting++
    if (sighting === to.sighting) continue
    pairs.push({ slot: index, sighting })
    firstFree = sighting + 1
  }
  return pairs
}

/** A character that goes missing at the box's edge has surely left. */
function isAtEdge({ box }: Slot): boolean {
  if (!box) return true
  const { x, y, w, h } = box
  return Math.min(x, 1 - x - w) < w / 2 || Math.min(y, 1 - y - h) < h / 2
}

/** Adds a frame's votes. The slots are changed in place. */
export function withFrame({ slots }: Passage, frame: Frame, anchors: Pair[]): Passage {
  const { sightings } = frame
  const start = { slot: -1, sighting: -1 }
  const pairs = [...anchors, { slot: slots.length, sighting: sightings.length }].flatMap(
    (anchor, at, all) => {
      const from = all[at - 1] ?? start
      if (anchor.slot === from.slot + 1) return anchor
      return [...pairsBetween(slots, sightings, from, anchor), anchor]
    },
  )

  const merged: Passage = { slots: [], frame, sighted: [] }
  const add = (slot: Slot) => {
    merged.slots.push(slot)
    merged.sighted.push(slot)
  }
  pairs.forEach((pair, at) => {
    const from = pairs[at - 1] ?? start
    for (let index = from.slot + 1; index < pair.slot; index++) {
      const slot = slots[index]
      cast(slot, { text: "", confidence: isAtEdge(slot) ? 1 : frame.confidence })
      if (slot.shown) merged.slots.push(slot)
    }
    for (let index = from.sighting + 1; index < pair.sighting; index++) {
      add(slotFor(sightings[index]))
    }
    if (pair.slot === slots.length) return
    sight(slots[pair.slot], sightings[pair.sighting])
    add(slots[pair.slot])
  })
  return merged
}

/** The settled text, with the last frame's lines and boxes for the characters that it saw. */
export function settledTextOf({ slots, frame, sighted }: Passage): RecognisedText {
  let text = ""
  const offsets = new Map<Slot, number>()
  for (const slot of slots) {
    const isSpare = slot.shown === "\n" && (text === "" || text.endsWith("\n"))
    if (!slot.shown || isSpare) continue
    offsets.set(slot, text.length)
    text += slot.shown
  }
  text = text.trimEnd()

  const furigana: Furigana[] = []
  for (const [{ furigana: ruby }, start] of offsets) {
    if (!ruby || !text.startsWith(ruby.base, start)) continue
    furigana.push({ start, end: start + ruby.base.length, kana: ruby.kana })
  }

  const slotAt = new Map(frame.sightings.map(({ offset }, at) => [offset, sighted[at]]))
  const blocks = frame.recognised.blocks.flatMap((block) => {
    const characters = block.characters.flatMap((character) => {
      const slot = slotAt.get(character.offset)
      const offset = slot && offsets.get(slot)
      return slot && offset !== undefined ? [{ ...character, text: slot.shown, offset }] : []
    })
    const line = { ...block, text: characters.map(({ text }) => text).join(""), characters }
    return characters.length > 0 ? [line] : []
  })
  return { ...frame.recognised, text, blocks, furigana }
}
