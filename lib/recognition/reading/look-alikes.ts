import type { Candidates } from "./line-model"
import { LENT } from "./tuning"

/** Many typefaces draw these alike, however sure the recogniser is of one of them. */
const TWINS = "力カ 口ロ 二ニ 夕タ 工エ 卜ト 八ハ 一ー へヘ べベ ぺペ 〇○".split(" ")
/** These differ in size alone. */
const SIZES =
  "つっ やゃ ゆゅ よょ あぁ いぃ うぅ えぇ おぉ ツッ ヤャ ユュ ヨョ アァ イィ ウゥ エェ オォ カヵ ケヶ".split(
    " ",
  )

const LOANS = new Map<string, { to: string; kind: keyof typeof LENT }[]>()
for (const [kind, groups] of [
  ["twins", TWINS],
  ["sizes", SIZES],
] as const) {
  for (const group of groups) {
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
