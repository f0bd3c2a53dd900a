import { sortBy } from "es-toolkit/array"
import { capitalize } from "es-toolkit/string"
import type { Name, NameKind } from "@/lib/dictionary/names"
import type { Sense, WordEntry } from "@/lib/dictionary/types"
import { toHepburn } from "@/lib/japanese/hepburn"
import type { SearchText } from "@/lib/japanese/search-text"
import type { Match } from "@/lib/lookup/candidates/match"
import { hasTitle } from "@/lib/lookup/candidates/names"

const PERSONAL: NameKind[] = ["surname", "given name", "person"]
const BEFORE_STATION = /(次は|つぎは|まもなく)[、 ]?$/
const AFTER_STATION =
  /^ ?(駅|行(?![っわいう])|ゆき|方面|発(?![見表売生祥])|着(?!物)|止まり|で[お]?(乗り?換|のりかえ|下車))/
const CUE_REACH = 7

/** Last words that English writes apart: 新千歳空港 is Shinchitose Airport. */
const LAST_WORDS: [spelling: string, reading: string, english: string][] = [
  ["前", "まえ", "-mae"],
  ["空港", "くうこう", " Airport"],
  ["公園", "こうえん", " Park"],
  ["温泉", "おんせん", " Onsen"],
  ["大学", "だいがく", " University"],
  ["神社", "じんじゃ", " Shrine"],
  ["中央", "ちゅうおう", "-chuo"],
  ["通り", "どおり", " Street"],
]

/** An ending that says what a place is, how it is read there, and the English around the rest. */
const PLACE_ENDINGS: [kinds: RegExp, spelling: string, reading: RegExp, english: string][] = [
  [/town/, "都", /と$/, "_ Metropolis"],
  [/town/, "府", /ふ$/, "_ Prefecture"],
  [/town/, "県", /けん$/, "_ Prefecture"],
  [/town/, "郡", /ぐん$/, "_ County"],
  [/town/, "市", /し$/, "_ City"],
  [/town/, "区", /く$/, "_ Ward"],
  [/town/, "町", /(ちょう|まち)$/, "_ Town"],
  [/town/, "村", /(むら|そん)$/, "_ Village"],
  [/line/, "本線", /ほんせん$/, "_ Main Line"],
  [/line/, "線", /せん$/, "_ Line"],
  [/place/, "山", /[さざ]ん$/, "Mount _"],
  [/place/, "湖", /こ$/, "Lake _"],
  [/place/, "峠", /とうげ$/, "_ Pass"],
  [/place/, "岬", /みさき$/, "Cape _"],
  [/place/, "湾", /わん$/, "_ Bay"],
  [/place/, "城", /じょう$/, "_ Castle"],
]

/** Where う or お starts a kanji of its own, and so lengthens nothing: 井上, 松浦, 広尾. */
const OWN_VOWELS: [kanji: RegExp, sound: RegExp][] = [
  [/.[上植]/, /う(?=え)/g],
  [/.[浦裏]/, /う(?=ら)/g],
  [/.内/, /う(?=ち)/g],
  [/.[牛丑氏]/, /う(?=[しじ])/g],
  [/.[海梅馬]/, /う(?=[みめま])/g],
  [/.[岡丘奥沖]/, /お(?=[かくき])/g],
  [/.[尾雄夫男生]$/, /お$/g],
]
const KEPT_APART = "|"

/** As signs and passports spell it, with no long vowels: とうきょう is Tokyo. */
function signSpelling(spelling: string, reading: string): string {
  const last = LAST_WORDS.find(
    ([word, sound]) =>
      spelling.length > word.length + 1 && spelling.endsWith(word) && reading.endsWith(sound),
  )
  if (last) {
    const [word, sound, english] = last
    return signSpelling(spelling.slice(0, -word.length), reading.slice(0, -sound.length)) + english
  }
  const marked = OWN_VOWELS.reduce(
    (kana, [kanji, sound]) =>
      kanji.test(spelling) ? kana.replace(sound, `${KEPT_APART}$&`) : kana,
    reading,
  )
  const romaji = toHepburn(marked).replace(/o[ou]/g, "o").replace(/uu/g, "u")
  return romaji.split(KEPT_APART).join("").split(" ").map(capitalize).join(" ")
}

function glossOf(spelling: string, { kind, reading, english }: Name): string {
  if (english) return english
  if (kind === "station") return `${signSpelling(spelling, reading)} Station`
  const ending = PLACE_ENDINGS.find(
    ([kinds, last, sound]) => kinds.test(kind) && spelling.endsWith(last) && sound.test(reading),
  )
  // The 山 of 高山 is a part of the name, unlike that of 高尾山.
  if (!ending || (kind === "place" && spelling.length <= 2)) return signSpelling(spelling, reading)
  return ending[3].replace(
    "_",
    signSpelling(spelling.slice(0, -ending[1].length), reading.replace(ending[2], "")),
  )
}

function isAtStation({ normalised }: SearchText, { start, end }: Match): boolean {
  return (
    AFTER_STATION.test(normalised.slice(end, end + CUE_REACH)) ||
    BEFORE_STATION.test(normalised.slice(Math.max(0, start - CUE_REACH), start))
  )
}

/**
 * What a name may be with this reading, the likeliest first. The lattice is trained on readings and
 * often cannot tell, so only a surname, a title or a word of the railway settles it: 宇治 of 宇治茶 is the town.
 */
export function likelyNames(
  text: SearchText,
  match: Match,
  chosen: Name,
  previous?: Match,
): Name[] {
  const alike = (match.form.namesakes ?? []).filter(({ reading }) => reading === chosen.reading)
  const ranked = sortBy(alike, [
    (name) => -name.commonness - (name === chosen && name.kind !== "station" ? 1 : 0),
    (name) => Number(name.kind === "station"),
  ])
  const followsSurname = previous?.form.name?.kind === "surname" && PERSONAL.includes(chosen.kind)
  const settled =
    (followsSurname && ranked.find(({ kind }) => kind === "given name")) ||
    (hasTitle(text, match) && ranked.find(({ kind }) => PERSONAL.includes(kind))) ||
    (isAtStation(text, match) && ranked.find(({ kind }) => kind === "station"))
  if (settled) return [settled]
  return ranked.filter(
    ({ kind, commonness }) => kind === "station" || commonness >= ranked[0].commonness - 1,
  )
}

function senseOf(printed: string, name: Name): Sense {
  const gloss = glossOf(printed, name)
  const saysItsKind = ["station", "town", "line"].includes(name.kind) || gloss.endsWith(")")
  return { gloss: [saysItsKind ? gloss : `${gloss} (${name.kind})`], pos: ["n-pr"] }
}

/** Names of one reading as an entry, spelt as printed, to be shown and saved like any word. */
export function entryOfName(id: number, printed: string, names: Name[]): WordEntry {
  const [{ katakana, reading }] = names
  return {
    id,
    headword: printed,
    readings: [katakana ? printed : reading.replace(" ", "")],
    senses: names.map((name) => senseOf(printed, name)),
    common: false,
  }
}
