// A scrolled screenshot, scaled down whole to the longest side allowed, would lose its print.
import { maxBy } from "es-toolkit/array"
import { sumBy } from "es-toolkit/math"
import { around, placeInside, type Rect } from "@/lib/geometry/rect"
import type { Furigana } from "@/lib/japanese/furigana"
import { stepsOf } from "@/lib/numbers"
import { refuseIfPastLimits, TooMuchText } from "@/lib/ocr/core/too-much-text"
import type {
  Direction,
  OcrBlock,
  OcrCharacter,
  Pipeline,
  RecognisedText,
  RecogniseOptions,
} from "@/lib/ocr/core/types"
import type { Picture } from "@/lib/pictures/picture"
import { LONGEST_CROP_SIDE } from "@/lib/pictures/pixels"
import { PARTS } from "./tuning"

/** What was read in one part, and the characters of it that no other part answers for. */
type Part = { read: RecognisedText; own: Set<OcrCharacter> }

/** Reads what `rect` covers. A long crop is read in overlapping parts, each within the limit. */
export async function readInParts(
  pipeline: Pipeline,
  picture: Pick<Picture, "size" | "crop">,
  rect: Rect,
  direction: Direction,
  { onProgress, ...options }: RecogniseOptions = {},
): Promise<RecognisedText> {
  const [width, height] = [rect.w * picture.size.width, rect.h * picture.size.height]
  const [long, short] = [Math.max(width, height), Math.min(width, height)]
  // From here on, lengths are in fractions of the long side.
  const length = Math.max(LONGEST_CROP_SIDE, PARTS.longestPhoto * short) / long
  if (length >= 1) return pipeline(await picture.crop(rect), direction, { ...options, onProgress })
  if (long > PARTS.longestCrop) {
    throw new TooMuchText(`This picture is too long (over ${PARTS.longestCrop} pixels).`)
  }

  const placeOf = ({ box }: OcrCharacter) =>
    height > width ? box.y + box.h / 2 : box.x + box.w / 2
  const margin = PARTS.margin * length
  const parts: Part[] = []
  for (let seam = 0, likelyTurn = options.likelyTurn; seam < 1; ) {
    const start = Math.max(0, seam - margin)
    const span = Math.min(length, 1 - start)
    const area =
      height > width ? { x: 0, y: start, w: 1, h: span } : { x: start, y: 0, w: span, h: 1 }
    const done = seam
    const read = placedIn(
      area,
      await pipeline(await picture.crop(placeInside(rect, area)), direction, {
        ...options,
        likelyTurn,
        onProgress: (share) =>
          onProgress?.(
            done + share * (span < length ? 1 - done : PARTS.leastOwn * length - margin),
          ),
      }),
    )
    const characters = read.blocks.flatMap((block) => block.characters)
    const zone = [start + PARTS.leastOwn * length, start + length - margin]
    seam = span < length ? 1 : middleOfWidestGap(characters.map(placeOf), zone)
    const own = characters.filter((each) => placeOf(each) >= done && placeOf(each) <= seam)
    if (own.length === 0) continue
    parts.push({ read, own: new Set(own) })
    likelyTurn = read.turn
    refuseIfPastLimits(
      sumBy(parts, (part) => part.read.blocks.length),
      sumBy(parts, (part) => part.own.size),
    )
  }

  // Columns in a wide picture, and any print that is upside down, start at the far end.
  const progress = sumBy(parts, ({ own }) => sumBy(stepsOf([...own].map(placeOf)), (step) => step))
  return joined(progress < 0 ? parts.reverse() : parts)
}

function placedIn(area: Rect, read: RecognisedText): RecognisedText {
  const placed = <Boxed extends { box: Rect }>(each: Boxed) => ({
    ...each,
    box: placeInside(area, each.box),
  })
  const blocks = read.blocks.map((block) => ({
    ...placed(block),
    characters: block.characters.map(placed),
  }))
  return { ...read, blocks }
}

/** There, two parts agree on which side of the seam each character lies. */
function middleOfWidestGap(places: number[], [from, to]: number[]): number {
  const edges = [
    from,
    ...places.filter((place) => place > from && place < to).sort((a, b) => a - b),
    to,
  ]
  const steps = stepsOf(edges)
  const widest = steps.indexOf(steps.reduce((most, step) => Math.max(most, step)))
  return edges[widest] + steps[widest] / 2
}

function joined(parts: Part[]): RecognisedText {
  let text = ""
  let runsOn = false
  const blocks: OcrBlock[] = []
  const furigana: Furigana[] = []
  for (const { read, own } of parts) {
    const offsets = new Map<number, number>()
    let reached: number | undefined
    for (const block of read.blocks) {
      const kept = block.characters.filter((each) => own.has(each))
      if (kept.length === 0) continue
      if (reached !== undefined) runsOn = !read.text.slice(reached, kept[0].offset).includes("\n")
      if (text && !runsOn) text += "\n"
      const start = text.length
      const characters = kept.map((character) => {
        const offset = text.length
        offsets.set(character.offset, offset)
        text += character.text
        reached = character.offset + character.text.length
        return { ...character, offset }
      })
      const box =
        kept.length < block.characters.length ? around(kept.map((each) => each.box)) : block.box
      blocks.push({ ...block, text: text.slice(start), box, characters })
    }
    // The part has seen what follows the seam, and knows whether its text runs on there.
    runsOn = /^[^\n]/.test(read.text.slice(reached))
    for (const { start, end, kana } of read.furigana) {
      const moved = offsets.get(start)
      if (moved !== undefined) furigana.push({ start: moved, end: moved + end - start, kana })
    }
  }
  return { text, blocks, furigana, turn: maxBy(parts, ({ own }) => own.size)?.read.turn ?? 0 }
}
