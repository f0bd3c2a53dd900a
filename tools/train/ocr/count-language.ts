import { mkdir, writeFile } from "node:fs/promises"
import { givenForm, TRAINED_FILES } from "@/tools/build/models/classes"
import { command, report } from "@/tools/node/command"
import { TRAINED } from "@/tools/node/paths"
import { loadCorpus } from "./corpus"
import { buildLanguageModel } from "./ngrams"

const COMMON_WORD_WEIGHT = 3
/** In nats. Set so that the model stays under 2.3 MB. */
const LEAST_GAIN = 0.35

const range = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index)

const KANA_AND_ASCII = String.fromCharCode(
  ...range(0x20, 0x7e),
  ...range(0x3041, 0x3096),
  ...range(0x30a1, 0x30f6),
)
const MARKS =
  "、。・！？（）「」『』【】〈〉《》〔〕“”‘’…‥―〜ー々〆〇ゝゞヽヾ※〒¥℃°×÷±→←↑↓○●◎△▲▽▼□■◇◆☆★♪♡♥①②③④⑤⑥⑦⑧⑨⑩ⅠⅡⅢⅣⅤ㈱é\u3099\u309a"
const NAME_KANJI = "髙﨑德濵"

/** Both levels of JIS X 0208, which fill rows 16 to 84. */
function jisKanji(): string {
  const bytes = range(16, 84).flatMap((row) =>
    range(1, 94).flatMap((cell) => [row + 0xa0, cell + 0xa0]),
  )
  return new TextDecoder("euc-jp").decode(Uint8Array.from(bytes))
}

command(async () => {
  const { sentences, spellings } = await loadCorpus()
  const texts = [
    ...sentences.map((text) => ({ text, weight: 1 })),
    ...spellings.map(({ text, common }) => ({ text, weight: common ? COMMON_WORD_WEIGHT : 1 })),
  ].map(({ text, weight }) => ({ text: Array.from(text, givenForm).join(""), weight }))
  const model = buildLanguageModel(texts, LEAST_GAIN)

  const kanji = (jisKanji() + NAME_KANJI + spellings.map(({ text }) => text).join("")).match(
    /\p{Script=Han}/gu,
  )
  const alphabet = new Set([...Array.from(KANA_AND_ASCII + MARKS, givenForm), ...(kanji ?? [])])

  await mkdir(TRAINED, { recursive: true })
  await writeFile(TRAINED_FILES.language, model)
  await writeFile(TRAINED_FILES.alphabet, [...alphabet].sort().join(""))
  report(`Wrote a language model of ${model.length} bytes and an alphabet of ${alphabet.size}.`)
})
