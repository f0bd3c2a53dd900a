import path from "node:path"
import { STEP } from "@/lib/ocr/recognise/input-shape"
import { NGRAM_ORDER, PARTS_A_NAT } from "@/lib/ocr/recognise/language-model"
import { BLANK, TATE_CHU_YOKO } from "@/lib/ocr/recognise/line-model"
import type { ModelSources } from "@/tools/build/downloads/model-sources"
import { TRAINED } from "@/tools/node/paths"
import { publishedCharacters } from "./characters"

/** Forms that print cannot tell apart, or that mean the same to a reader, by the one that is given. */
const SAME_AS: Record<string, string> = {
  "！": "!",
  "？": "?",
  "（": "(",
  "）": ")",
  "〜": "~～∼〰",
  "・": "·•∙⋅･",
  "―": "—–━",
  "-": "−",
  "¥": "￥",
  "“": "〝",
  "”": "〟",
  " ": "　",
}
const GIVEN_FORM = new Map(
  Object.entries(SAME_AS).flatMap(([given, forms]) =>
    [given, ...forms].map((form) => [form, given]),
  ),
)

/** Each trained file, and what its numbers go by: set-up refuses one that was made for others. */
export const CORRECTION = {
  file: path.join(TRAINED, "recogniser-correction.bin"),
  madeFor: { STEP, specialClasses: [BLANK, TATE_CHU_YOKO], SAME_AS },
}
export const LANGUAGE_MODEL = {
  file: path.join(TRAINED, "language-model.bin"),
  madeFor: { NGRAM_ORDER, PARTS_A_NAT, SAME_AS },
}

/** The text in the forms in which it is given: ３ as 3, ｶﾞ as ガ, ! as ！. */
export function givenForm(text: string): string {
  const oneWidth = text.replace(/[\uff01-\uff9f]+/g, (run) => run.normalize("NFKC"))
  return Array.from(oneWidth, (each) => GIVEN_FORM.get(each) ?? each).join("")
}

/** The text of each of the published recogniser's classes. */
export async function publishedClasses(sources: ModelSources): Promise<string[]> {
  return [BLANK, ...(await publishedCharacters(sources)), " "]
}
