import { memoize } from "es-toolkit/function"
import Sqlite from "libsql"
import { type Database, databaseOver, type RunStatement } from "@/db/database"
import { dictionaryOver } from "@/db/dictionary-queries"
import type { Dictionary } from "@/lib/dictionary/dictionary"
import { DICTIONARY_FILE } from "./paths"

const MAPPED_BYTES = 2 ** 26

export function statementRunner(connection: Sqlite.Database): RunStatement {
  // Values come as parameters, so there are only a few different statements.
  const prepared = memoize((sql: string) => {
    const statement = connection.prepare(sql)
    return { statement, givesRows: statement.columns().length > 0 }
  })
  return async (sql, params) => {
    const { statement, givesRows } = prepared(sql)
    if (givesRows) return statement.raw(true).all(params) as unknown[][]
    statement.run(params)
    return []
  }
}

/** The file is mapped, since a sentence asks for hundreds of keys from all over it. */
export function connectTo(file: string): RunStatement {
  const connection = new Sqlite(file)
  connection.exec(`PRAGMA mmap_size = ${MAPPED_BYTES}`)
  return statementRunner(connection)
}

export function openNodeDatabase(file = DICTIONARY_FILE): Database {
  return databaseOver(connectTo(file))
}

export function openNodeDictionary(file = DICTIONARY_FILE): Dictionary {
  return dictionaryOver(openNodeDatabase(file))
}
