import { groupBy, uniqBy } from "es-toolkit/array"
import type { NameKind } from "@/lib/dictionary/names"
import { hasKanji } from "@/lib/japanese/characters"
import { type Evidence, EvidenceTable, pairOf } from "./evidence"
import { isProper, MOZC_CLASS, type MozcWord } from "./mozc"
import { type JmnedictName, type Listed, type readAddresses, readCompanies } from "./sources"
import { LISTED_COMPANY, LONGEST_DISTRICT } from "./tuning"

export type Sources = {
  mozc: MozcWord[]
  jmnedict: JmnedictName[]
  addresses: ReturnType<typeof readAddresses>
}

const KIND_OF_TYPE: Record<string, NameKind | undefined> = {
  surname: "surname",
  given: "given name",
  fem: "given name",
  masc: "given name",
  person: "person",
  place: "place",
  company: "company",
  organization: "organisation",
  product: "name",
}
const KIND_OF_CLASS: Record<number, NameKind | undefined> = {
  [MOZC_CLASS.proper]: "name",
  [MOZC_CLASS.person]: "person",
  [MOZC_CLASS.givenName]: "given name",
  [MOZC_CLASS.surname]: "surname",
  [MOZC_CLASS.place]: "place",
  [MOZC_CLASS.country]: "place",
  [MOZC_CLASS.organisation]: "organisation",
}
/** Where Mozc's class is vague, JMnedict's kind is taken, the first of these that it has. */
const FINER_KINDS: Partial<Record<NameKind, NameKind[]>> = {
  organisation: ["company", "organisation", "place"],
  name: ["company", "place", "person", "name", "surname", "given name"],
}
const LANDMARK = /.[山岳川湖池島峠岬浜滝橋寺宮城坂湾]$|通り$|街道$/
const TOWN_SUFFIX = /^(.+)[市区町村郡都府県] (.+?)(?:し|く|ちょう|まち|むら|そん|ぐん|と|ふ|けん)$/

/** 上野駅 as 上野, 那覇市 as 那覇. */
function withoutSuffix(pattern: RegExp, name: Listed): Listed | undefined {
  const [, spelling, reading] = pattern.exec(`${name.spelling} ${name.reading}`) ?? []
  return spelling ? { spelling, reading } : undefined
}

function stationOf(name: Listed): Listed | undefined {
  return withoutSuffix(/^(.+)駅 (.+)えき$/, name)
}

/** Only a foreign name or a translated one needs its English. The rest is made from the reading. */
function englishOf({ spelling, gloss }: JmnedictName, kind: NameKind): string {
  const isTranslated = kind === "company" || kind === "organisation" || kind === "name"
  return isTranslated || !(hasKanji(spelling) || /^[ぁ-ゖ]+$/.test(spelling))
    ? gloss.replace(/^\(.*?\) /, "")
    : ""
}

function addJmnedict(table: EvidenceTable, names: JmnedictName[]): void {
  for (const name of names) {
    for (const type of name.types) {
      const kind = KIND_OF_TYPE[type]
      const station = type === "station" && stationOf(name)
      if (station) table.add("station", station, { confirmed: true })
      if (kind) table.add(kind, name, { confirmed: true, english: englishOf(name, kind) })
    }
  }
}

function kindOf(table: EvidenceTable, word: MozcWord): NameKind | undefined {
  const kind = KIND_OF_CLASS[word.first]
  if (!kind || kind === "given name") return kind
  if (kind === "surname") return word.last === word.first ? kind : "person"
  if (/..線$/.test(word.spelling)) return "line"
  const finer = FINER_KINDS[kind]?.find((each) => table.find(each, word)?.confirmed)
  if (finer) return finer
  // Mozc lists common phrases under their first word's class: 自社サイト, 太平洋側.
  if (word.last !== word.first) return undefined
  return kind !== "person" && LANDMARK.test(word.spelling) ? "place" : kind
}

function addMozc(table: EvidenceTable, words: MozcWord[]): void {
  for (const word of words.filter(isProper)) {
    const station = stationOf(word)
    if (station && word.first === MOZC_CLASS.place) {
      if (word.last === word.first || table.find("station", station)) {
        table.add("station", station, { cost: word.cost })
      }
    }
    const kind = !station && kindOf(table, word)
    if (kind) table.add(kind, word, { cost: word.cost })
  }
}

function addAddresses(table: EvidenceTable, { addresses, mozc }: Sources): void {
  const places = mozc.filter(({ first }) => first === MOZC_CLASS.place)
  const costs = groupBy(places, pairOf)
  const listed = (name: Listed, bearers: number) => ({
    cost: Math.min(...(costs[pairOf(name)] ?? []).map(({ cost }) => cost)),
    confirmed: true,
    bearers,
  })
  const towns = addresses.flatMap((address) => address.towns)
  for (const town of uniqBy(towns, ({ spelling, reading }) => spelling + reading)) {
    const stem = withoutSuffix(TOWN_SUFFIX, town)
    table.add("town", town, listed(town, 1))
    if (stem && stem.spelling.length > 1)
      table.add("place", stem, { ...listed(stem, 1), isTown: true })
  }
  for (const { district } of addresses) {
    const { length } = district.spelling
    if (length > 1 && length <= LONGEST_DISTRICT)
      table.add("district", district, listed(district, 1))
  }
}

/** The likeliest way to part a full name into a listed surname and given name. */
function partsOf(table: EvidenceTable, { spelling, reading }: Listed) {
  let best: Evidence[] = []
  const total = (parts: Evidence[]) => parts[0].cost + parts[1].cost
  for (let cut = 1; cut < Math.min(spelling.length, 4); cut++) {
    for (let kana = 1; kana < reading.length; kana++) {
      const head = { spelling: spelling.slice(0, cut), reading: reading.slice(0, kana) }
      const tail = { spelling: spelling.slice(cut), reading: reading.slice(kana) }
      const surname = table.find("surname", head)
      const given = surname && table.find("given name", tail)
      if (given && (best.length === 0 || total([surname, given]) < total(best))) {
        best = [surname, given]
      }
    }
  }
  return best
}

/** Well-known people tell which reading of a name is usual: more 河野 are こうの than かわの. */
function countBearers(table: EvidenceTable): void {
  for (const person of table.all()) {
    if (person.kind !== "person" || !hasKanji(person.spelling)) continue
    const parts = partsOf(table, person)
    for (const part of parts) part.bearers++
    if (parts.length > 0) person.reading = parts.map(({ reading }) => reading).join(" ")
  }
}

/** Every name of every source, with what each of them says of it. */
export function gatherEvidence(sources: Sources): Evidence[] {
  const table = new EvidenceTable()
  for (const company of readCompanies()) {
    table.add("company", company, { english: company.english, confirmed: true, ...LISTED_COMPANY })
  }
  addJmnedict(table, sources.jmnedict)
  addMozc(table, sources.mozc)
  addAddresses(table, sources)
  countBearers(table)
  return table.all()
}
