import { readFile } from "node:fs/promises"
import { getTableColumns, getTableName } from "drizzle-orm"
import type { SQLiteTable } from "drizzle-orm/sqlite-core"
import Sqlite from "libsql"
import { createStatements } from "@/db/create-table"
import { forms, kanji, lookupWeights, names, TRAINED_ROW, words } from "@/db/dictionary-schema"
import { packSenses, packWritings } from "@/lib/dictionary/stored-word"
import { report } from "@/tools/node/command"
import { SENSE_MODEL } from "@/tools/node/paths"
import { CompoundCounts } from "./compounds"
import { formRowsOf, type Lexicon } from "./forms"
import { readFrequencies } from "./frequencies"
import { factsOf } from "./furigana"
import { readJmdict, type SourceWord } from "./jmdict"
import { readKanjidic } from "./kanjidic"
import { nameRowsOf, readNamesTable } from "./names"
import { unlistedEntries } from "./unlisted-words"

/** Creates a table that is its own index, and gives a function that adds one row to it. */
function createTable<Table extends SQLiteTable>(
  connection: Sqlite.Database,
  table: Table,
): (row: Table["$inferSelect"]) => void {
  const columns = Object.entries(getTableColumns(table))
  const [create] = createStatements(table)
  // A key of text would otherwise be stored twice, in the table and in an index.
  connection.exec(columns[0][1].getSQLType() === "text" ? `${create} WITHOUT ROWID` : create)

  const marks = columns.map(() => "?")
  const insert = connection.prepare(`INSERT INTO ${getTableName(table)} VALUES (${marks})`)
  return (row: Record<string, unknown>) => {
    insert.run(columns.map(([property, column]) => column.mapToDriverValue(row[property])))
  }
}

export type DictionaryInputs = { jmdict: string; kanjidic: string; weights: string }

const ENTRIES_PER_REPORT = 100_000

async function writeKanji(connection: Sqlite.Database, kanjidic: string) {
  const addKanji = createTable(connection, kanji)
  const facts: Lexicon["kanji"] = new Map()
  await readKanjidic(kanjidic, (entry) => {
    addKanji(entry)
    facts.set(entry.literal, factsOf(entry))
  })
  if (facts.size === 0) throw new Error(`${kanjidic} holds no kanji.`)
  return facts
}

function wordRowOf({ id, common, spellings, readings, senses }: SourceWord) {
  return {
    id,
    common,
    spellings: packWritings(spellings),
    readings: packWritings(readings),
    senses: packSenses(senses),
  }
}

async function writeWords(connection: Sqlite.Database, jmdict: string, facts: Lexicon["kanji"]) {
  const addWord = createTable(connection, words)
  const addForm = createTable(connection, forms)
  const compounds = new CompoundCounts()
  const writings = new Set<string>()
  let entries = 0
  const date = await readJmdict(jmdict, (word) => {
    addWord(wordRowOf(word))
    compounds.add(word)
    for (const { text } of word.spellings) writings.add(text)
    for (const reading of word.readings) {
      for (const { text } of [...word.spellings, reading]) writings.add(`${text} ${reading.text}`)
    }
    if (++entries % ENTRIES_PER_REPORT === 0) report(`  ${entries} entries`)
  })
  if (entries === 0) throw new Error(`${jmdict} holds no entries.`)

  // A form's features depend on all the other entries, so the file is read a second time.
  report(`  indexing ${entries} entries`)
  compounds.count()
  const lexicon = { compounds, kanji: facts, writings, frequencies: readFrequencies() }
  await readJmdict(jmdict, (word) => formRowsOf(word, lexicon).forEach(addForm))
  for (const word of unlistedEntries(lexicon)) {
    addWord(wordRowOf(word))
    // Nobody writes these in kana.
    addForm(formRowsOf(word, lexicon)[0])
  }
  nameRowsOf(readNamesTable(), writings).forEach(createTable(connection, names))
  return date
}

/** Builds the database as `file`, and returns the date of its JMdict if that states one. */
export async function writeDictionary(
  { jmdict, kanjidic, weights }: DictionaryInputs,
  file: string,
): Promise<string | undefined> {
  const connection = new Sqlite(file)
  try {
    connection.exec("pragma synchronous = off; pragma cache_size = -65536; begin")
    const date = await writeWords(connection, jmdict, await writeKanji(connection, kanjidic))
    const addTrained = createTable(connection, lookupWeights)
    addTrained({ id: TRAINED_ROW.lattice, slots: await readFile(weights) })
    addTrained({ id: TRAINED_ROW.senses, slots: await readFile(SENSE_MODEL) })
    connection.exec("commit; vacuum")
    return date
  } finally {
    connection.close()
  }
}
