import { sumBy } from "es-toolkit/math"
import { toKatakana } from "wanakana"
import type { Dictionary } from "@/lib/dictionary/dictionary"
import { hasKanji } from "@/lib/japanese/characters"
import { encloses } from "@/lib/lookup/core/spans"
import type { Span } from "@/lib/lookup/core/types"
import type { Target } from "@/tools/cli/lookup-scorer"
import type { Random } from "@/tools/train/random"
import type { TrainingSentence, TrainingWord } from "./sentence-loss"
import { withCompoundsSplit, withKatakanaUnknown } from "./split-compounds"
import type { Augmentation } from "./tuning"

/** Puts `text` in place of a span, which is empty for an insertion. */
type Edit = Span & { text: string }

const MOST_WORDS = 5
const MOST_SPREAD = 6
/** Shorter words are rarely written in kana among kanji, where they would pass for particles. */
const SHORTEST_IN_KANA = 3
const STEM = /^(.*\p{Script=Han})(.*)$/u
/** The stems of these change their sound. */
const IRREGULAR = /[来為]る$/
/** What a clause ends in before a comma, other than a bare stem. */
const CLAUSE_END = /[てでばらくずにとしが]$/
const KATAKANA_WORD = /^[ぁ-ゖ]{2,4}$/
const SPACED_SHARE = 0.7

function edited(sentence: TrainingSentence, edits: Edit[]): TrainingSentence {
  const growth = (before: Edit[]) =>
    sumBy(before, ({ start, end, text }) => text.length - (end - start))
  // What is inserted between two words belongs to neither.
  const startOf = (at: number) => at + growth(edits.filter(({ end }) => end <= at))
  const endOf = (at: number) => at + growth(edits.filter(({ start }) => start < at))
  const moved = <Each extends Span & Partial<Target>>(each: Each): Each => {
    const { start, end, minEnd = end, maxEnd = end } = each
    return {
      ...each,
      start: startOf(start),
      end: endOf(end),
      minEnd: endOf(minEnd),
      maxEnd: endOf(maxEnd),
    }
  }
  return {
    text: [...edits]
      .sort((a, b) => b.start - a.start || b.end - a.end)
      .reduce(
        (whole, { start, end, text }) => whole.slice(0, start) + text + whole.slice(end),
        sentence.text,
      ),
    words: sentence.words.map(moved),
    expressions: sentence.expressions.map(moved),
    names: sentence.names?.map(moved),
  }
}

/** A few whole words of a sentence, as on a sign or in a small box: no full stop, little context. */
function fragmentOf(sentence: TrainingSentence, random: Random): TrainingSentence | undefined {
  const { text, words, expressions, names } = sentence
  const starters = words.filter(({ content }) => content)
  if (starters.length === 0) return undefined
  const first = words.indexOf(random.pick(starters))
  const last = words[Math.min(words.length - 1, first + random.whole(0, MOST_WORDS - 1))]
  const kept = { start: words[first].start, end: Math.max(last.end, last.maxEnd ?? 0) }
  // A bare stem at the end of a sign is a noun: 下り.
  const printed = text.slice(last.start, kept.end)
  if (text[kept.end] === "、" && !printed.startsWith(last.headword) && !CLAUSE_END.test(printed))
    return undefined

  const within = <Each extends Span>(spans: Each[] = []) =>
    spans.filter((span) => encloses(kept, span))
  return edited(
    { text, words: within(words), expressions: within(expressions), names: within(names) },
    [
      { start: 0, end: kept.start, text: "" },
      { start: kept.end, end: text.length, text: "" },
    ],
  )
}

/** The edit that spells a word in kana, if it is printed with its headword's kanji. */
function kanaEditOf(text: string, { start, headword, reading }: TrainingWord): Edit | undefined {
  const [, stem, okurigana] = STEM.exec(headword) ?? []
  if (!stem || IRREGULAR.test(headword) || !text.startsWith(stem, start)) return undefined
  if (!reading.endsWith(okurigana)) return undefined
  return {
    start,
    end: start + stem.length,
    text: reading.slice(0, reading.length - okurigana.length),
  }
}

/** The sentence with one word in kana, as menus and novels have them: 噂 as うわさ. */
function withWordInKana(sentence: TrainingSentence, random: Random): TrainingSentence | undefined {
  const edits = sentence.words
    .filter(({ reading }) => reading.length >= SHORTEST_IN_KANA)
    .flatMap((word) => kanaEditOf(sentence.text, word) ?? [])
  return edits.length > 0 ? edited(sentence, [random.pick(edits)]) : undefined
}

/** The sentence with one content word in katakana, as comics and signs have them: ゴミ, ウマい. */
function withWordInKatakana(
  sentence: TrainingSentence,
  random: Random,
): TrainingSentence | undefined {
  const { text, words } = sentence
  const edits = words.flatMap((word) => {
    const { start, end, minEnd = end, content } = word
    const stem = text.slice(start, minEnd)
    const kanji = kanaEditOf(text, word)
    const kana = kanji ? kanji.text + text.slice(kanji.end, minEnd) : stem
    const fits =
      content &&
      KATAKANA_WORD.test(kana) &&
      !/[ァ-ー]/.test(text.charAt(start - 1) + text.charAt(minEnd))
    return fits ? [{ start, end: minEnd, text: toKatakana(kana) }] : []
  })
  return edits.length > 0 ? edited(sentence, [random.pick(edits)]) : undefined
}

/** The sentence as a child's book prints it: in kana, and mostly with a space after each phrase. */
function inKana(sentence: TrainingSentence, random: Random): TrainingSentence | undefined {
  const { text, words } = sentence
  const spelt = words.flatMap((word) => kanaEditOf(text, word) ?? [])
  const spaces = words
    .filter(({ start, content }, at) => {
      const before = words[at - 1]
      const followsPhrase =
        before?.end === start && (before.maxEnd ?? start) <= start && !hasKanji(text[start - 1])
      return content && followsPhrase && !/^[おご]$/.test(text.slice(before.start, start))
    })
    .map(({ start }) => ({ start, end: start, text: " " }))
  if (spelt.length === 0) return undefined
  return edited(sentence, random.chance(SPACED_SHARE) ? [...spelt, ...spaces] : spelt)
}

/** A short text with its letters spread out, as on a shop's door: 準 備 中. */
function spreadOut(sentence: TrainingSentence | undefined): TrainingSentence | undefined {
  if (!sentence || sentence.text.length > MOST_SPREAD || /[\s\d]/.test(sentence.text))
    return undefined
  const gaps = Array.from({ length: sentence.text.length - 1 }, (_, at) => at + 1)
  return edited(
    sentence,
    gaps.map((at) => ({ start: at, end: at, text: " " })),
  )
}

/** The sentence, and the variations on it that make it more like what a camera is pointed at. */
export async function augmented(
  dictionary: Dictionary,
  sentence: TrainingSentence,
  shares: Augmentation,
  random: Random,
): Promise<TrainingSentence[]> {
  const split = await withCompoundsSplit(dictionary, sentence)
  return [
    sentence,
    random.chance(shares.fragment) ? fragmentOf(sentence, random) : undefined,
    random.chance(shares.wordInKana) ? withWordInKana(sentence, random) : undefined,
    random.chance(shares.wordInKatakana) ? withWordInKatakana(sentence, random) : undefined,
    random.chance(shares.inKana) ? inKana(sentence, random) : undefined,
    random.chance(shares.spreadOut) ? spreadOut(fragmentOf(sentence, random)) : undefined,
    split,
    withKatakanaUnknown(split ?? sentence, random),
  ].filter((each) => each !== undefined)
}
