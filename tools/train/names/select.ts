import { groupBy, sortBy } from "es-toolkit/array"
import { isKatakana } from "wanakana"
import type { NameKind } from "@/lib/dictionary/names"
import { hasKanji } from "@/lib/japanese/characters"
import { LONGEST_WORD, SCRIPT, toSearchText } from "@/lib/japanese/search-text"
import type { ListedName } from "@/tools/build/dictionary/names"
import { costOf, type Evidence, pairOf } from "./evidence"
import { isProper, type MozcWord } from "./mozc"
import { ALSO_A_WORD, COMMONNESS_STEPS, IN_KANA_BELOW, KEPT_BELOW, OTHER_READINGS } from "./tuning"

const PERSONAL: NameKind[] = ["surname", "given name"]
/** Kinds whose last word tells a learner more than the whole does: 横浜 + 銀行, 五月山 + 公園. */
const DESCRIPTIVE: NameKind[] = ["place", "person", "organisation", "name"]

/** The common words, which names must not hide. */
function ordinaryWords(mozc: MozcWord[]) {
  const common = mozc.filter((word) => !isProper(word) && word.cost < ALSO_A_WORD.below)
  return {
    spellings: new Set(common.map(({ spelling }) => toSearchText(spelling).normalised)),
    pairs: new Set(common.map(pairOf)),
  }
}
type OrdinaryWords = ReturnType<typeof ordinaryWords>

function endsInWord({ spelling, reading }: Evidence, { pairs }: OrdinaryWords): boolean {
  for (let cut = 2; cut <= spelling.length - 2; cut++) {
    for (let kana = 1; kana < reading.length; kana++) {
      if (pairs.has(`${spelling.slice(cut)} ${reading.slice(kana)}`)) return true
    }
  }
  return false
}

function canBeFound({ spelling, reading }: Evidence): boolean {
  const { scripts } = toSearchText(spelling)
  return (
    spelling.length <= LONGEST_WORD &&
    /^[ぁ-ゖー ]+$/.test(reading) &&
    !scripts.includes(SCRIPT.none) &&
    scripts[0] !== SCRIPT.digit &&
    scripts.some((script) => script !== SCRIPT.latin && script !== SCRIPT.digit)
  )
}

function isWorthARow(name: Evidence, cost: number, words: OrdinaryWords): boolean {
  const { kind, spelling, english, confirmed, bearers } = name
  if (cost >= KEPT_BELOW[kind] || !canBeFound(name)) return false
  if (kind === "station" || kind === "town") return true
  if (spelling.length === 1 && !(PERSONAL.includes(kind) && bearers > 0 && hasKanji(spelling))) {
    return false
  }
  // Romaji adds nothing to katakana, so only a name with its English is of use.
  if (isKatakana(spelling)) {
    return english !== "" && (kind === "company" || cost < IN_KANA_BELOW.katakana)
  }
  if (!hasKanji(spelling)) return confirmed && cost < IN_KANA_BELOW.hiragana
  if (!confirmed && words.spellings.has(spelling)) return false
  const isFullName = name.reading.includes(" ")
  return english !== "" || isFullName || !DESCRIPTIVE.includes(kind) || !endsInWord(name, words)
}

/** A place that is listed as a town or a district needs no second, vaguer row. */
function withoutRepeats(names: Evidence[]): Evidence[] {
  const addresses = names.filter(({ kind }) => kind === "town" || kind === "district")
  const known = new Set(addresses.map(pairOf))
  return names.filter((name) => name.kind !== "place" || !known.has(pairOf(name)))
}

/** The names that go into the table, in its order: by spelling and kind, the usual reading first. */
export function selectNames(evidence: Evidence[], mozc: MozcWord[]): ListedName[] {
  const words = ordinaryWords(mozc)
  const discounted = (name: Evidence) => {
    const isVouchedFor = name.kind === "station" || name.kind === "town" || name.bearers > 2
    const isMistaken = !isVouchedFor && words.spellings.has(name.spelling)
    return costOf(name) + (isMistaken ? ALSO_A_WORD.penalty : 0)
  }
  const kept = withoutRepeats(evidence.filter((name) => isWorthARow(name, discounted(name), words)))
  const groups = groupBy(kept, ({ spelling, kind }) => `${spelling} ${kind}`)
  return Object.keys(groups)
    .sort()
    .flatMap((group) => {
      const readings = sortBy(groups[group], [discounted])
      return readings
        .filter((name) => discounted(name) < discounted(readings[0]) + OTHER_READINGS.within)
        .slice(0, OTHER_READINGS.most)
        .map((name, rank) => ({
          spelling: name.spelling,
          kind: name.kind,
          rank,
          commonness: COMMONNESS_STEPS.filter((step) => discounted(name) < step).length,
          reading: name.reading,
          english: name.english,
        }))
    })
}
