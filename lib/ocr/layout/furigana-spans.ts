import { minBy } from "es-toolkit/array"
import { type Line, placeIn } from "@/lib/ocr/core/line"
import { centreOf, type ReadCharacter } from "@/lib/ocr/core/text-line"
import { spellingOf, takesFurigana } from "@/lib/ocr/filter/kanji-readings"
import { SPANS } from "./tuning"

/** Kana, and the kanji of one line that they are printed for. */
export type FuriganaSpan = { kanji: ReadCharacter[]; kana: string }

/** `along` is in thicknesses of the base. */
export type Placed = { glyph: ReadCharacter; along: number }

function placedOn(frame: Line, glyphs: ReadCharacter[]): Placed[] {
  return glyphs.map((glyph) => ({
    glyph,
    along: placeIn(frame, centreOf(glyph)).along / frame.thickness,
  }))
}

export function kanjiRunsOf(characters: ReadCharacter[], frame: Line): Placed[][] {
  const isKanji = ({ glyph }: Placed) => takesFurigana(glyph)
  const runs = splitWhere(placedOn(frame, characters), (...pair) => !pair.every(isKanji))
  return runs.filter(([first]) => isKanji(first))
}

/** Shares the kana out among the words. Doubtful kana give nothing. */
export function spansOf(glyphs: ReadCharacter[], words: Placed[][], frame: Line): FuriganaSpan[] {
  const distance = (word: Placed[], kana: Placed) =>
    Math.min(...word.map(({ along }) => Math.abs(along - kana.along)))
  const kana = placedOn(frame, glyphs)
    .map((each) => ({ ...each, word: minBy(words, (word) => distance(word, each)) }))
    .filter((each) => each.word && distance(each.word, each) < SPANS.overhang)
  return splitWhere(
    kana,
    (one, next) => one.word !== next.word || next.along - one.along > SPANS.widestStep,
  ).flatMap((run) => spanOf(run, run[0].word ?? []))
}

function splitWhere<Item>(items: Item[], parts: (one: Item, next: Item) => boolean): Item[][] {
  const runs: Item[][] = []
  items.forEach((item, index) => {
    if (index === 0 || parts(items[index - 1], item)) runs.push([])
    runs[runs.length - 1].push(item)
  })
  return runs
}

/** Furigana may be for part of a compound only, so it takes the kanji that suit it best. */
function spanOf(run: Placed[], word: Placed[]): FuriganaSpan[] {
  const kana = run.map(({ glyph }) => glyph.text).join("")
  const [first, last] = [run[0].along, run[run.length - 1].along]
  const close = word.filter(({ along }) => along > first - 1 && along < last + 1)
  const candidates = close.flatMap((from, start) =>
    close.slice(start).map((to, more) => {
      const kanji = close.slice(start, start + more + 1).map(({ glyph }) => glyph)
      const spelling = spellingOf(
        kanji.map(({ text }) => text),
        kana,
      )
      const isSpelt = spelling.kana === 1 && spelling.kanji === 1
      const offset = Math.abs(first - from.along) + Math.abs(last - to.along)
      return { kanji, isSpelt, cost: offset - Number(isSpelt) * SPANS.speltBonus }
    }),
  )
  const best = minBy(candidates, ({ cost }) => cost)
  if (!best) return []

  // A name's furigana matters most and spells nothing, so it counts if it is clear.
  const isClear =
    run.every(({ glyph }) => glyph.confidence > SPANS.leastConfidence) &&
    kana.length > best.kanji.length
  return best.isSpelt || isClear ? [{ kanji: best.kanji, kana }] : []
}
