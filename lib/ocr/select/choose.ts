import { sumBy } from "es-toolkit/math"
import { clustersOf } from "@/lib/clusters"
import { glyphsOf, type TextLine } from "@/lib/ocr/core/text-line"
import { isJapanese } from "./features"
import { rivalsAmong } from "./hypothesis"
import type { Scored, Verdict } from "./scorer"
import { CHOICE } from "./tuning"

const isStray = ({ invented }: Verdict) => invented > CHOICE.stray

/** By how many characters the text is expected to be better with this line than without it. */
export function gainOf({ verdicts, exact }: Scored): number {
  const glyphs = sumBy(
    verdicts,
    ({ right, misread, invented }) =>
      right - CHOICE.misreadCost * misread - (invented > CHOICE.stray ? 0 : invented),
  )
  return glyphs - CHOICE.inexactCost * (1 - exact) - CHOICE.lineCost
}

/** The hypotheses that gain most together, with no two rivals among them. */
export function choose(pool: Scored[]): Scored[] {
  const gains = new Map(pool.map((line) => [line, gainOf(line)]))
  const gain = (line: Scored) => gains.get(line) ?? 0
  const ranked = pool
    .filter((line) => gain(line) > 0 && !line.verdicts.every(isStray))
    .sort((a, b) => gain(b) - gain(a))
  const rivals = rivalsAmong(ranked)
  const links = [...rivals].flatMap(([line, others]) =>
    others.map((other): [Scored, Scored] => [line, other]),
  )

  const fill = (kept: Scored[], line: Scored) =>
    kept.includes(line) || rivals.get(line)?.some((rival) => kept.includes(rival))
      ? kept
      : [...kept, line]
  // Taking the best first would let one row across a bubble push out all its columns, so each
  // line in turn is put in the place of its rivals, and stays if the whole gains by it.
  return clustersOf(ranked, links).flatMap((cluster) =>
    cluster.reduce<Scored[]>((best, line) => {
      const swapped = cluster.reduce(fill, best.reduce(fill, [line]))
      return sumBy(swapped, gain) > sumBy(best, gain) ? swapped : best
    }, []),
  )
}

/** Whether a line is good enough that no rival need be sought. A long one may hold more doubt. */
export function isSure({ exact, verdicts }: Scored): boolean {
  return exact > CHOICE.sure ** Math.sqrt(verdicts.length)
}

/** The chosen lines, and the best try at each place that may hold print but has none. */
export function leadersAmong(pool: Scored[]): Scored[] {
  const rivals = rivalsAmong(pool)
  const leaders = new Set(choose(pool))
  for (const line of [...pool].sort((a, b) => gainOf(b) - gainOf(a))) {
    const mayBePrint = !line.verdicts.every(isStray)
    if (mayBePrint && !rivals.get(line)?.some((rival) => leaders.has(rival))) leaders.add(line)
  }
  return [...leaders]
}

/** Latin print counts only beside Japanese, and a wall's cracks do not count at all. */
export function holdsJapanese(line: Scored): boolean {
  return glyphsOf(line).some(
    ({ text }, index) => isJapanese(text) && line.verdicts[index].invented < CHOICE.japanese,
  )
}

/** The line without what stands for no print: a button's edge, or a word in Hangul. */
export function withoutStrays({ verdicts, exact, appearance, ...line }: Scored): TextLine {
  const strays = new Set(glyphsOf(line).filter((_, index) => isStray(verdicts[index])))
  const kept = line.characters.filter((character) => !strays.has(character))
  const characters = kept.filter(
    ({ text }, index) =>
      text.trim() ||
      (kept[index - 1]?.text.trim() && kept.slice(index).some((each) => each.text.trim())),
  )
  return { ...line, characters }
}
