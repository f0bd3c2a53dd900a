import type { Candidates } from "./line-model"
import { LENT } from "./tuning"

type Kind = keyof typeof LENT

const GROUPS: Record<Kind, string> = {
  /** Many typefaces draw these alike, however sure the recogniser is of one of them. */
  twins: "力カ 口ロ 二ニ 夕タ 工エ 卜ト 八ハ 一ー― へヘ べベ ぺペ 〇○",
  /** These differ in size alone. */
  sizes:
    "つっ やゃ ゆゅ よょ あぁ いぃ うぅ えぇ おぉ ツッ ヤャ ユュ ヨョ アァ イィ ウゥ エェ オォ カヵ ケヶ",
}

const LOANS = new Map<string, { to: string; kind: Kind }[]>()
for (const [kind, groups] of Object.entries(GROUPS) as [Kind, string][]) {
  for (const group of groups.split(" ")) {
    for (const from of group) {
      const loans = [...group].filter((to) => to !== from).map((to) => ({ to, kind }))
      LOANS.set(from, [...(LOANS.get(from) ?? []), ...loans])
    }
  }
}

/** Lifts the look-alikes of each candidate, so that context can choose between them. */
export function withLookAlikes(candidates: Candidates): Candidates {
  const lifted = new Map(candidates)
  candidates.forEach((chance, text) => {
    for (const { to, kind } of LOANS.get(text) ?? []) {
      lifted.set(to, Math.max(lifted.get(to) ?? 0, chance * LENT[kind]))
    }
  })
  return lifted
}

export function hasTwin(text: string): boolean {
  return LOANS.get(text)?.some(({ kind }) => kind === "twins") ?? false
}
