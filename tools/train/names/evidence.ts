import type { NameKind } from "@/lib/dictionary/names"
import { toSearchText } from "@/lib/japanese/search-text"
import type { Listed } from "./sources"
import { BONUS, UNLISTED_COST } from "./tuning"

/** What the sources say of one spelling with one reading, as a name of one kind. */
export type Evidence = Listed & {
  kind: NameKind
  /** Mozc's lowest cost for it. */
  cost: number
  /** JMnedict or Japan Post lists it. */
  confirmed: boolean
  /** How many well-known people, or postcodes, bear it. */
  bearers: number
  english: string
  /** A place that is a town without its suffix: 下関. */
  isTown: boolean
}

/** Old and new forms of a kanji count as one name: 澤田 and 沢田. */
export function pairOf({ spelling, reading }: Listed): string {
  return `${toSearchText(spelling).normalised} ${reading.replace(" ", "")}`
}

export function costOf({ cost, confirmed, bearers }: Evidence): number {
  return cost - BONUS.confirmed * Number(confirmed) - BONUS.perBearers * Math.log1p(bearers)
}

export class EvidenceTable {
  private readonly byName = new Map<string, Evidence>()

  find(kind: NameKind, name: Listed): Evidence | undefined {
    return this.byName.get(`${kind} ${pairOf(name)}`)
  }

  add(kind: NameKind, name: Listed, found: Partial<Evidence>): void {
    const known = this.find(kind, name)
    this.byName.set(`${kind} ${pairOf(name)}`, {
      kind,
      spelling: toSearchText(name.spelling).normalised,
      reading: known?.reading ?? name.reading,
      cost: Math.min(known?.cost ?? UNLISTED_COST, found.cost ?? UNLISTED_COST),
      confirmed: Boolean(known?.confirmed || found.confirmed),
      bearers: (known?.bearers ?? 0) + (found.bearers ?? 0),
      isTown: Boolean(known?.isTown || found.isTown),
      english: known?.english || (found.english ?? ""),
    })
  }

  all(): Evidence[] {
    return [...this.byName.values()]
  }
}
