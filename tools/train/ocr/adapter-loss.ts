import type { Class } from "@/tools/build/models/classes"
import { alignLabel } from "./ctc"
import type { Example } from "./examples"

/**
 * Gives a line's cost, and overwrites its `scores` for the adapted classes with their gradient.
 * Classes with one text are one kind. All other kanji are one kind too: the adapter has a say in
 * whether a kanji stands somewhere, but not in which.
 */
export function lossFor(adapted: Class[]) {
  const texts = [...new Set(adapted.map(({ text }) => text))]
  const kindOfClass = Int32Array.from(adapted, ({ text }) => texts.indexOf(text))
  const kindOfText = new Map(texts.map((text, kind) => [text, kind]))
  const otherKanji = texts.length
  const kinds = otherKanji + 1
  const classes = adapted.length

  return (scores: Float32Array, { label, fixedMass }: Example): number => {
    const chances = new Float32Array(fixedMass.length * kinds)
    fixedMass.forEach((mass, step) => {
      const row = scores.subarray(step * classes, (step + 1) * classes)
      chances[step * kinds + otherKanji] = softmax(row, mass)
      for (let at = 0; at < classes; at++) chances[step * kinds + kindOfClass[at]] += row[at]
    })
    const { shares, cost } = alignLabel(
      chances,
      kinds,
      label.map((text) => kindOfText.get(text) ?? otherKanji),
    )
    if (!Number.isFinite(cost)) {
      scores.fill(0)
      return 0
    }
    for (let step = 0; step < fixedMass.length; step++) {
      for (let at = 0; at < classes; at++) {
        const kind = step * kinds + kindOfClass[at]
        if (shares[kind] > 0) scores[step * classes + at] *= 1 - shares[kind] / chances[kind]
      }
    }
    return cost
  }
}

/** Turns the scores into chances, beside one more score whose chance it gives. */
function softmax(scores: Float32Array, extra: number): number {
  let highest = extra
  for (let at = 0; at < scores.length; at++) if (scores[at] > highest) highest = scores[at]
  let total = Math.exp(extra - highest)
  for (let at = 0; at < scores.length; at++) {
    // Floored, since arithmetic on the very smallest floats is slow.
    scores[at] = Math.exp(Math.max(scores[at] - highest, -30))
    total += scores[at]
  }
  for (let at = 0; at < scores.length; at++) scores[at] /= total
  return Math.exp(extra - highest) / total
}
