import { readFileSync, writeFileSync } from "node:fs"
import { gunzipSync, gzipSync, strFromU8, strToU8 } from "fflate"
import { isKatakana } from "wanakana"
import type { names } from "@/db/dictionary-schema"
import { NAME_KINDS, type Name, type NameKind, packNames } from "@/lib/dictionary/names"
import { KANJI } from "@/lib/japanese/characters"
import { toSearchText } from "@/lib/japanese/search-text"
import { checkTrained } from "@/tools/build/manifest"
import { NAMES_TABLE } from "@/tools/node/paths"

/** A line of the names table. Its spelling is normalised: 佐佐木, 沢田. */
export type ListedName = Omit<Name, "katakana"> & { spelling: string }

/** Names of these kinds give way to JMdict's entry, whose gloss says more: 江戸, 気象庁. */
const YIELDING: NameKind[] = ["place", "person", "company", "organisation", "name"]
/** One sound, written three ways between kanji: 市ヶ谷, 市ケ谷, 自由が丘. */
const LINKING_GA = new RegExp(`(?<=[${KANJI}])[ゖけが](?=[${KANJI}])`, "gu")

export function writeNamesTable(listed: ListedName[]): void {
  const lines = listed.map(({ spelling, kind, rank, commonness, reading, english }) =>
    [spelling, NAME_KINDS.indexOf(kind), rank, commonness, reading, english].join("\t").trimEnd(),
  )
  writeFileSync(NAMES_TABLE, gzipSync(strToU8(lines.join("\n")), { level: 9, mtime: 0 }))
}

export function readNamesTable(): ListedName[] {
  checkTrained(NAMES_TABLE, NAME_KINDS)
  const lines = strFromU8(gunzipSync(readFileSync(NAMES_TABLE))).split("\n")
  return lines.map((line) => {
    const [spelling, kind, rank, commonness, reading, english = ""] = line.split("\t")
    return {
      spelling,
      kind: NAME_KINDS[Number(kind)],
      rank: Number(rank),
      commonness: Number(commonness),
      reading,
      english,
    }
  })
}

/** The database's rows. `words` holds each of JMdict's writings with each reading: "江戸 えど". */
export function nameRowsOf(
  listed: ListedName[],
  words: Set<string>,
): (typeof names.$inferInsert)[] {
  const byKey = new Map<string, Name[]>()
  const add = (key: string, name: Name) => {
    const others = byKey.get(key) ?? []
    const isRepeat = others.some(
      ({ kind, reading }) => kind === name.kind && reading === name.reading,
    )
    if (!isRepeat) byKey.set(key, [...others, name])
  }
  for (const { spelling, ...name } of listed) {
    const { key } = toSearchText(spelling)
    const katakana = isKatakana(spelling)
    const reading = katakana ? spelling : name.reading.replace(" ", "")
    if (YIELDING.includes(name.kind) && words.has(`${spelling} ${reading}`)) continue
    const links = name.reading.includes("が") ? Array.from("ゖけが") : []
    for (const each of new Set([key, ...links.map((link) => key.replace(LINKING_GA, link))])) {
      add(each, { ...name, katakana })
    }
  }
  return Array.from(byKey, ([key, entries]) => ({ key, entries: packNames(entries) }))
}
