import { readFileSync } from "node:fs"
import path from "node:path"
import Sqlite from "libsql"
import { toHiragana } from "wanakana"

export type Listed = { spelling: string; reading: string }
export type JmnedictName = Listed & { types: string[]; gloss: string }

function hiragana(kana: string): string {
  return toHiragana(kana, { passRomaji: true, convertLongVowelMark: false })
}

function rowsOf<Row>(file: string, query: string): Row[] {
  const connection = new Sqlite(file)
  try {
    return connection.prepare(query).raw().all() as Row[]
  } finally {
    connection.close()
  }
}

export function readJmnedict(file: string): JmnedictName[] {
  const query = `
    select coalesce(kanji.text, kana.text), kana.text,
      (select group_concat(text) from NETransType where tid = sense.ID),
      (select text from NETransGloss where tid = sense.ID order by rowid limit 1)
    from NETranslation as sense
    join NEKana as kana using (idseq) left join NEKanji as kanji using (idseq)
    order by sense.ID, kanji.ID, kana.ID`
  return rowsOf<[string, string, string | null, string]>(file, query).map(
    ([spelling, kana, types, gloss]) => ({
      spelling,
      reading: hiragana(kana),
      types: types?.split(",") ?? [],
      gloss,
    }),
  )
}

export const COMPANIES = path.join(__dirname, "companies.txt")

export function readCompanies(): (Listed & { english: string })[] {
  const lines = readFileSync(COMPANIES, "utf8").matchAll(/^([^#\s]+) (\S+) (.+)$/gm)
  return Array.from(lines, ([, spelling, reading, english]) => ({ spelling, reading, english }))
}

/** The package has the JMdict of its day too. */
export function readJmdictSpellings(file: string): string[] {
  return rowsOf<[string]>(file, "select text from Kanji").flat()
}

/** Japan Post writes a town after its county, and a ward after its city: 上川郡愛別町. The
 * readings that are spelt out here hold an earlier ぐん or し than the one to cut at. */
const TWO_LEVELS: [spelling: RegExp, reading: RegExp][] = [
  [/^(.+?郡)(.+[町村])$/, /^(きたぐんまぐん|.+?ぐん)(.+)$/],
  [/^(.+市)(.+区)$/, /^(ひろしまし|きたきゅうしゅうし|.+?し)(.+)$/],
  [/^(.+島)(.+[町村])$/, /^(みやけじま|はちじょうじま)(.+)$/],
]

function levelsOf({ spelling, reading }: Listed): Listed[] {
  for (const [inSpelling, inReading] of TWO_LEVELS) {
    const [spellings, readings] = [inSpelling.exec(spelling), inReading.exec(reading)]
    if (spellings && readings) {
      return [1, 2].map((part) => ({ spelling: spellings[part], reading: readings[part] }))
    }
  }
  return [{ spelling, reading }]
}

/** For each postcode, its prefecture and town, and its district. */
export function readAddresses(file: string): { towns: Listed[]; district: Listed }[] {
  return rowsOf<[string]>(file, "select data from postal_data order by rowid").map(([json]) => {
    const address = JSON.parse(json)
    const part = (name: string) => ({
      spelling: address[name],
      reading: hiragana(address[`${name}_kana`]),
    })
    return {
      towns: [part("prefecture"), ...levelsOf(part("city"))],
      district: part("neighborhood"),
    }
  })
}
