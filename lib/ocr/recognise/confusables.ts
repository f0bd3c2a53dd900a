import type { Posteriors } from "./line-model"
import { CONFUSABLE_SHARE } from "./tuning"

type Kind = keyof typeof CONFUSABLE_SHARE

const GROUPS: Record<Kind, string> = {
  /** Many typefaces draw these alike, however sure the recogniser is of one of them. */
  twins: "力カ 口ロ 二ニ 夕タ 工エ 卜ト 八ハ 一ー― へヘ べベ ぺペ 〇○",
  /** These differ in size alone. */
  sizes:
    "つっ やゃ ゆゅ よょ あぁ いぃ うぅ えぇ おぉ ツッ ヤャ ユュ ヨョ アァ イィ ウゥ エェ オォ カヵ ケヶ",
}

const CONFUSABLES = new Map<string, { to: string; kind: Kind }[]>()
for (const [kind, groups] of Object.entries(GROUPS) as [Kind, string][]) {
  for (const group of groups.split(" ")) {
    for (const from of group) {
      const others = [...group].filter((to) => to !== from).map((to) => ({ to, kind }))
      CONFUSABLES.set(from, [...(CONFUSABLES.get(from) ?? []), ...others])
    }
  }
}

/** Lifts the look-alikes of each text, so that context can choose between them. */
export function withConfusables(posteriors: Posteriors): Posteriors {
  const lifted = new Map(posteriors)
  posteriors.forEach((probability, text) => {
    for (const { to, kind } of CONFUSABLES.get(text) ?? []) {
      lifted.set(to, Math.max(lifted.get(to) ?? 0, probability * CONFUSABLE_SHARE[kind]))
    }
  })
  return lifted
}

export function hasTwin(text: string): boolean {
  return CONFUSABLES.get(text)?.some(({ kind }) => kind === "twins") ?? false
}
