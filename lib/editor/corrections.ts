import { maxBy } from "es-toolkit/array"
import { sumBy } from "es-toolkit/math"
import { overlapOf, placeInside, type Rect } from "@/lib/geometry/rect"
import { oppositeOf, type Turn, turnedRect } from "@/lib/geometry/turn"
import type { OcrCharacter, RecognisedText } from "@/lib/ocr/core/types"
import type { RecognisedCrop } from "@/lib/results/outlines"
import { SAME_PRINT } from "./tuning"

/**
 * What the user says is printed at one place. It goes by the place on the picture, not in the text,
 * so it outlasts another recognition.
 */
export type Correction = {
  /** In fractions of the picture. */
  place: Rect
  /** The character as it was recognised, and those on either side of it. */
  was: { text: string; before: string; after: string }
  /** Empty to delete the character; longer to add those that were missed. */
  text: string
}

export type CorrectedText = RecognisedText & {
  /** For each offset of `text`, the recognised character that it stands for. */
  sources: Map<number, OcrCharacter>
}

function surroundingsOf({ text }: RecognisedText, character: OcrCharacter): Correction["was"] {
  const before = text.slice(character.offset - 1, character.offset)
  return {
    text: character.text,
    before,
    after: text.charAt(character.offset + character.text.length),
  }
}

export function correctionOf(
  { crop, result }: RecognisedCrop,
  character: OcrCharacter,
  text: string,
): Correction {
  return { place: placeInside(crop, character.box), was: surroundingsOf(result, character), text }
}

function intersectionOverUnion(one: Rect, other: Rect): number {
  const { w, h } = overlapOf(one, other) ?? { w: 0, h: 0 }
  return (w * h) / (one.w * one.h + other.w * other.h - w * h || 1)
}

/** The character that now stands where a correction was made, if its print is in the crop. */
export function targetOf(
  { crop, result }: RecognisedCrop,
  { place, was }: Correction,
): OcrCharacter | undefined {
  const fitOf = ({ box, text }: OcrCharacter) =>
    intersectionOverUnion(placeInside(crop, box), place) -
    (text === was.text ? SAME_PRINT.recognisedAlike : SAME_PRINT.recognisedOtherwise)
  const best = maxBy(
    result.blocks.flatMap(({ characters }) => characters),
    fitOf,
  )
  return best && fitOf(best) >= 0 ? best : undefined
}

/** An added character that a later recognition has found by itself must not stand twice. */
function withoutRepeats({ text, was }: Correction, now: Correction["was"]): string {
  const found = (side: "before" | "after") =>
    text !== now[side] && now[side] !== was[side] ? now[side] : ""
  const [before, after] = [found("before"), found("after")]
  const start = text.startsWith(before) ? before.length : 0
  return text.slice(start, text.length - (text.endsWith(after) ? after.length : 0))
}

/** One of `count` equal parts of a character's box, in reading order. */
function partOf(box: Rect, at: number, count: number, vertical: boolean, turn: Turn): Rect {
  const [start, size] = [at / count, 1 / count]
  const upright = vertical ? { x: 0, y: start, w: 1, h: size } : { x: start, y: 0, w: size, h: 1 }
  return placeInside(box, turnedRect(upright, oppositeOf(turn)))
}

/** The text as the user has mended it. Of two corrections to one character, the later counts. */
export function corrected(recognised: RecognisedCrop, corrections: Correction[]): CorrectedText {
  const { result } = recognised
  const replacements = new Map<OcrCharacter, string>()
  for (const correction of corrections) {
    const target = targetOf(recognised, correction)
    if (target) replacements.set(target, withoutRepeats(correction, surroundingsOf(result, target)))
  }
  const lastFirst = [...replacements].sort(([one], [other]) => other.offset - one.offset)
  const shifted = (offset: number) =>
    offset +
    sumBy(lastFirst, ([was, text]) => (was.offset < offset ? text.length - was.text.length : 0))

  const sources = new Map<number, OcrCharacter>()
  function mend(source: OcrCharacter, vertical: boolean): OcrCharacter[] {
    const replacement = replacements.get(source)
    const confidence = replacement === undefined ? source.confidence : 1
    let end = shifted(source.offset)
    return Array.from(replacement ?? source.text).map((text, at, { length }) => {
      const offset = end
      end += text.length
      sources.set(offset, source)
      return {
        ...source,
        text,
        offset,
        confidence,
        box: partOf(source.box, at, length, vertical, result.turn),
      }
    })
  }
  const blocks = result.blocks.map((block) => {
    const characters = block.characters.flatMap((source) => mend(source, block.vertical))
    return { ...block, characters, text: characters.map(({ text }) => text).join("") }
  })
  const text = lastFirst.reduce(
    (whole, [was, text]) =>
      whole.slice(0, was.offset) + text + whole.slice(was.offset + was.text.length),
    result.text,
  )
  const furigana = result.furigana
    .map((each) => ({ ...each, start: shifted(each.start), end: shifted(each.end) }))
    .filter(({ start, end }) => start < end)
  return { text, blocks, furigana, turn: result.turn, sources }
}
