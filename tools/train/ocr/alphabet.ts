import { range } from "es-toolkit/math"
import { isKanji } from "@/lib/japanese/characters"
import { BLANK, TATE_CHU_YOKO } from "@/lib/ocr/recognise/line-model"
import { givenForm } from "@/tools/build/models/classes"
import type { PrintedWord } from "./corpus"

const between = (first: string, last: string) =>
  String.fromCharCode(...range(first.charCodeAt(0), last.charCodeAt(0) + 1))

export const HIRAGANA = between("ぁ", "ゔ")
export const KATAKANA = between("ァ", "ヶ")
export const SIGNS = `${between("!", "~")}、。・「」『』【】〈〉《》〔〕“”‘’…‥―ー々〆〇ゝゞヽヾ※〒¥℃°×÷±→←↑↓○●◎△▲▽▼□■◇◆☆★♪♡♥①②③④⑤⑥⑦⑧⑨⑩ⅠⅡⅢⅣⅤ㈱é`
const NAME_KANJI = "髙德濵"

/** Characters of everyday print that the published recogniser lacks, and training adds. */
export const ADDED_CHARACTERS =
  "呟凧鯵躾椛𠮟燵欝縺鱏鱶鰊壜毟嚔溌涜鴬侭顚蓙茣颪俥叺嬶埓悋樒橅狢躱辷迚酛鑓閊鯣鯥鰡鶫鶸鷭簔裄莟穐硲唎﨑ゐヱゔ"

/** Both levels of JIS X 0208, which fill rows 16 to 84. */
function jisKanji(): string {
  const bytes = range(16, 85).flatMap((row) =>
    range(1, 95).flatMap((cell) => [row + 0xa0, cell + 0xa0]),
  )
  return new TextDecoder("euc-jp").decode(Uint8Array.from(bytes))
}

/** The blank, then what Japanese print has of the published characters, so that 证 and 铁 cannot be read. */
export function chooseClasses(published: string[], spellings: PrintedWord[]): string[] {
  const kanji = [...jisKanji(), ...NAME_KANJI, ...spellings.flatMap(({ text }) => [...text])]
  const wanted = new Set([
    ...givenForm(` ${HIRAGANA}${KATAKANA}${SIGNS}`),
    ...kanji.filter(isKanji),
  ])
  return [
    BLANK,
    TATE_CHU_YOKO,
    ...ADDED_CHARACTERS,
    ...published.filter((text) => wanted.delete(text)),
  ]
}
