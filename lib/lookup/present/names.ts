import { capitalize } from "es-toolkit/string"
import type { Name } from "@/lib/dictionary/names"
import type { WordEntry } from "@/lib/dictionary/types"
import { toHepburn } from "@/lib/japanese/hepburn"

/** A last kanji that says what a place is, how it is read there, and the English around the rest. */
const PLACE_ENDINGS: [kinds: RegExp, spelling: string, reading: RegExp, english: string][] = [
  [/town/, "都", /と$/, "_ Metropolis"],
  [/town/, "府県", /(ふ|けん)$/, "_ Prefecture"],
  [/town/, "郡", /ぐん$/, "_ County"],
  [/town/, "市", /し$/, "_ City"],
  [/town/, "区", /く$/, "_ Ward"],
  [/town/, "町", /(ちょう|まち)$/, "_ Town"],
  [/town/, "村", /(むら|そん)$/, "_ Village"],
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
    ([kinds, last, sound]) =>
      kinds.test(kind) && last.includes(spelling.slice(-1)) && sound.test(reading),
  )
  // The 山 of 高山 is a part of the name, unlike that of 高尾山.
  if (!ending || (kind === "place" && spelling.length <= 2)) return signSpelling(spelling, reading)
  return ending[3].replace("_", signSpelling(spelling.slice(0, -1), reading.replace(ending[2], "")))
}

/** A name as an entry, spelt as it is printed, so that it is shown and saved like any word. */
export function entryOfName(id: number, printed: string, name: Name): WordEntry {
  const gloss = glossOf(printed, name)
  const saysItsKind = ["station", "town", "line"].includes(name.kind) || gloss.endsWith(")")
  return {
    id,
    headword: printed,
    readings: [name.katakana ? printed : name.reading.replace(" ", "")],
    senses: [{ gloss: [saysItsKind ? gloss : `${gloss} (${name.kind})`], pos: ["n-pr"] }],
    common: false,
  }
}
