import { groupBy, minBy, sortBy } from "es-toolkit/array"
import { isKatakana } from "wanakana"
import type { NameKind } from "@/lib/dictionary/names"
import { hasKanji } from "@/lib/japanese/characters"
import { LONGEST_WORD, SCRIPT, toSearchText } from "@/lib/japanese/search-text"
import type { ListedName } from "@/tools/build/dictionary/names"
import { costOf, type Evidence, pairOf } from "./evidence"
import { isProper, type MozcWord } from "./mozc"
import {
  ALSO_A_WORD,
  COMMONNESS_STEPS,
  IN_KANA_BELOW,
  KEPT_BELOW,
  OTHER_READINGS,
  OVERSHADOWED,
} from "./tuning"

const PERSONAL: NameKind[] = ["surname", "given name"]
const VAGUE: NameKind[] = ["district", "place"]
const GEOGRAPHICAL: NameKind[] = ["station", "town", ...VAGUE]
/** Names that are far more often a number, or a word and its particle: 十二, 春の. */
const LOOKS_LIKE_PROSE = /^[一二三四五六七八九十百千万]+$|^.の$/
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
  if (LOOKS_LIKE_PROSE.test(spelling) && !(PERSONAL.includes(kind) && bearers > 2)) return false
  if (spelling.length === 1 && !(PERSONAL.includes(kind) && bearers > 0 && hasKanji(spelling))) {
    return false
  }
  // Romaji adds nothing to katakana, so only a name with its English is of use.
  if (isKatakana(spelling)) {
    return english !== "" && (kind === "company" || cost < IN_KANA_BELOW.katakana)
  }
  if (!hasKanji(spelling)) {
    const hidesWord = VAGUE.includes(kind) && !name.isTown && words.spellings.has(spelling)
    return confirmed && cost < IN_KANA_BELOW.hiragana && !hidesWord
  }
  if (!confirmed && words.spellings.has(spelling)) return false
  const isFullName = name.reading.includes(" ")
  return english !== "" || isFullName || !DESCRIPTIVE.includes(kind) || !endsInWord(name, words)
}

/** One name needs one row: 横浜 is a town before a district, and ローソン a shop before a surname. */
function withoutRepeats(names: Evidence[]): Evidence[] {
  const pairsOf = (test: (name: Evidence) => boolean) => new Set(names.filter(test).map(pairOf))
  const addresses = pairsOf(({ kind }) => kind === "town" || kind === "district")
  const towns = pairsOf(({ isTown }) => isTown)
  const brands = pairsOf(({ kind, spelling }) => kind === "company" && isKatakana(spelling))
  return names.filter((name) => {
    const pair = pairOf(name)
    if (brands.has(pair)) return name.kind === "company"
    if (name.kind === "district") return !towns.has(pair)
    return name.kind !== "place" || name.isTown || !addresses.has(pair)
  })
}

/** For each spelling, its best-known reading as a station or a town, with that reading's best cost. */
function landmarksAmong(names: Evidence[]): Map<string, { reading: string; cost: number }> {
  const places = groupBy(
    names.filter(({ kind }) => GEOGRAPHICAL.includes(kind)),
    ({ spelling }) => spelling,
  )
  return new Map(
    Object.entries(places).flatMap(([spelling, all]) => {
      const official = all.filter(({ kind, isTown }) => isTown || !VAGUE.includes(kind))
      const best = minBy(official, costOf)
      if (!best) return []
      const cost = Math.min(...all.filter(({ reading }) => reading === best.reading).map(costOf))
      return cost < OVERSHADOWED.ifBelow ? [[spelling, { reading: best.reading, cost }]] : []
    }),
  )
}

/** The names that go into the table, in its order: by spelling and kind, the usual reading first. */
export function selectNames(evidence: Evidence[], mozc: MozcWord[]): ListedName[] {
  const words = ordinaryWords(mozc)
  const landmarks = landmarksAmong(evidence)
  const discounted = (name: Evidence) => {
    const isVouchedFor = name.kind === "station" || name.kind === "town" || name.bearers > 2
    const isMistaken = !isVouchedFor && words.spellings.has(name.spelling)
    const landmark = VAGUE.includes(name.kind) ? landmarks.get(name.spelling) : undefined
    const least =
      landmark && landmark.reading !== name.reading ? landmark.cost + OVERSHADOWED.by : 0
    return Math.max(costOf(name), least) + (isMistaken ? ALSO_A_WORD.penalty : 0)
  }
  const kept = withoutRepeats(evidence.filter((name) => isWorthARow(name, discounted(name), words)))
  const groups = groupBy(kept, ({ spelling, kind }): string => `${spelling} ${kind}`)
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
