import { Random } from "@/tools/train/random"
import { Studio } from "@/tools/train/scenes/studio"
import type { Corpus } from "./corpus"
import { loadLineMaterials } from "./examples"
import { makeSheet, type Sheet } from "./sheets"
import { EXAMPLES } from "./tuning"

/** Ordinary texts, in typefaces that training never used and sentences that were never counted. */
export async function* heldOutSheets(corpus: Corpus, count: number): AsyncGenerator<Sheet> {
  const random = new Random(2)
  const studio = new Studio(await loadLineMaterials("held-out"), random)
  const { writer } = studio
  const excerpt = (from: Corpus["sentences"]) => {
    const text = random.pick(random.pick(from).text.split("\n"))
    const start = random.whole(0, Math.max(0, text.length - 8))
    return text
      .slice(start, start + random.whole(6, 16))
      .trim()
      .replaceAll(" ", "　")
  }
  const label = () =>
    writer
      .label()
      .map(({ text }) => text)
      .join("")
  const everyday = () => excerpt(corpus.everyday)
  for (let made = 0; made < count; made++) {
    const vertical = random.chance(EXAMPLES.shareOfColumns)
    const isSign = random.chance(EXAMPLES.shareOfSigns)
    const writers = isSign
      ? [
          everyday,
          everyday,
          label,
          label,
          () => writer.kana(),
          vertical ? label : () => writer.price(),
        ]
      : [everyday, () => excerpt(corpus.sentences), () => excerpt(corpus.sentences)]
    const texts = Array.from({ length: EXAMPLES.linesASheet }, () => [
      { text: random.pick(writers)() },
    ])
    yield await makeSheet(studio, texts, { vertical, isSign })
  }
}
