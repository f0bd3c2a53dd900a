import { sumBy } from "es-toolkit/math"
import { yieldIfDue } from "@/lib/async/time-slices"
import type { Rect, Size } from "@/lib/geometry/rect"
import { clamp } from "@/lib/numbers"
import { boundsOf } from "@/lib/ocr/core/line"
import type { ReadCharacter, TextLine } from "@/lib/ocr/core/text-line"
import type { Direction, OcrBlock, RecognisedText } from "@/lib/ocr/core/types"
import { readInContext } from "@/lib/ocr/recognise/in-context"
import { type FuriganaJob, findFurigana } from "./find-furigana"
import type { FuriganaSpan } from "./furigana-spans"
import { groupRows } from "./groups"
import { rowsOf, withLoneGlyphsFaced } from "./rows"
import { orderGroups } from "./xy-cut"

type Job = FuriganaJob & { direction: Direction }

/** Puts the main lines in reading order, and joins them into a text with its furigana. */
export async function layOut(lines: TextLine[], job: Job): Promise<RecognisedText> {
  const { language } = job
  const rows = await rowsOf(job.direction === "auto" ? withLoneGlyphsFaced(lines) : lines, language)
  await yieldIfDue()
  const groups: TextLine[][] = []
  for (const group of orderGroups(groupRows(rows, language))) {
    groups.push(await readInContext(group, language))
  }
  return assemble(groups, await findFurigana(groups.flat(), job), job.pixels)
}

/** Lines of a group join without a gap, so that a word broken across them is found. */
function assemble(groups: TextLine[][], spans: FuriganaSpan[], crop: Size): RecognisedText {
  let text = ""
  const blocks: OcrBlock[] = []
  const offsets = new Map<ReadCharacter, number>()
  for (const group of groups) {
    if (text) text += "\n"
    for (const line of group) {
      const start = text.length
      const characters = line.characters.map((read) => {
        const { box, posteriors, ...character } = read
        const offset = text.length
        offsets.set(read, offset)
        text += character.text
        return { ...character, offset, box: inFractions(box, crop) }
      })
      const box = inFractions(boundsOf(line), crop)
      blocks.push({ text: text.slice(start), box, vertical: line.vertical, characters })
    }
  }
  const furigana = spans.map(({ kanji, kana }) => {
    const start = offsets.get(kanji[0]) ?? 0
    return { start, end: start + sumBy(kanji, (each) => each.text.length), kana }
  })
  return { text, blocks, turn: 0, furigana: furigana.sort((a, b) => a.start - b.start) }
}

function inFractions({ x, y, w, h }: Rect, { width, height }: Size): Rect {
  const [left, right] = [x, x + w].map((edge) => clamp(edge / width, 0, 1))
  const [top, bottom] = [y, y + h].map((edge) => clamp(edge / height, 0, 1))
  return { x: left, y: top, w: right - left, h: bottom - top }
}
