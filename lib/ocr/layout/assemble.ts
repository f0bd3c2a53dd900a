import type { Rect, Size } from "@/lib/geometry/rect"
import { clamp } from "@/lib/numbers"
import { boundsOf } from "@/lib/ocr/core/line"
import type { TextLine } from "@/lib/ocr/core/text-line"
import type { OcrBlock, RecognisedText } from "@/lib/ocr/core/types"

/** Lines of a group join without a gap, so that a word broken across them is found. */
export function assemble(groups: TextLine[][], crop: Size): RecognisedText {
  let text = ""
  const blocks: OcrBlock[] = []
  for (const group of groups) {
    if (text) text += "\n"
    for (const line of group) {
      const start = text.length
      const characters = line.characters.map(({ box, posteriors, ...character }) => {
        const offset = text.length
        text += character.text
        return { ...character, offset, box: inFractions(box, crop) }
      })
      const box = inFractions(boundsOf(line), crop)
      blocks.push({ text: text.slice(start), box, vertical: line.vertical, characters })
    }
  }
  return { text, blocks, turn: 0, furigana: [] }
}

function inFractions({ x, y, w, h }: Rect, { width, height }: Size): Rect {
  const [left, right] = [x, x + w].map((edge) => clamp(edge / width, 0, 1))
  const [top, bottom] = [y, y + h].map((edge) => clamp(edge / height, 0, 1))
  return { x: left, y: top, w: right - left, h: bottom - top }
}
