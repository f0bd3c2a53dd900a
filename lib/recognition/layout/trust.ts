import { sumOf } from "@/lib/numbers"
import { TRUST } from "../tuning"
import type { TextLine } from "./assemble"

const JAPANESE = /[\u3041-\u3096\u30a1-\u30fa\u3400-\u9fff]/
/** What joints, grain and railings are read as. */
const PLAIN_STROKES = /[一二三十口ロ川丨卜トノニへヘ人入ハ八厂匚工エ亅]/

export function isCredible({ characters }: TextLine): boolean {
  if (!characters.some(({ text }) => /[\p{L}\p{N}]/u.test(text))) return false
  const confidence = sumOf(characters, (each) => each.confidence) / characters.length
  return confidence >= (characters.length <= 2 ? TRUST.short : TRUST.line)
}

export function holdsJapanese(lines: TextLine[]): boolean {
  const japanese = lines
    .flatMap((line) => line.characters)
    .filter(({ text }) => JAPANESE.test(text))
  return (
    sumOf(japanese, ({ text, confidence }) =>
      PLAIN_STROKES.test(text) ? confidence ** 8 : confidence,
    ) >= TRUST.lone
  )
}
