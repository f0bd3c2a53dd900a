import type { Sentence, Target } from "@/tools/cli/lookup-scorer"
import type { Random } from "@/tools/train/random"

const MOST_WORDS = 5

export function movedBy<Each extends Target>(target: Each, move: (index: number) => number): Each {
  const { start, end, minEnd = end, maxEnd = end } = target
  return {
    ...target,
    start: move(start),
    end: move(end),
    minEnd: move(minEnd),
    maxEnd: move(maxEnd),
  }
}

/** A few whole words of a sentence, as on a sign or in a small box: no full stop, little context. */
export function fragmentOf(sentence: Sentence, random: Random): Sentence {
  const { text, words, expressions } = sentence
  const starters = words.filter(({ content }) => content)
  if (starters.length === 0) return sentence
  const first = words.indexOf(random.pick(starters))
  const last = Math.min(words.length - 1, first + random.whole(0, MOST_WORDS - 1))
  const from = words[first].start
  const to = Math.max(words[last].end, words[last].maxEnd ?? 0)

  const within = <Each extends Target>(targets: Each[]) =>
    targets
      .filter(({ start, end }) => start >= from && end <= to)
      .map((target) => movedBy(target, (index) => index - from))
  return { text: text.slice(from, to), words: within(words), expressions: within(expressions) }
}
