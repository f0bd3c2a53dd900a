import Sqlite from "libsql"
import { type Database, databaseOver, type RunStatement } from "@/db/database"
import { dictionaryOver } from "@/db/dictionary-queries"
import type { Dictionary } from "@/lib/dictionary/dictionary"
import { DICTIONARY_FILE } from "./paths"

export function statementRunner(connection: Sqlite.Database): RunStatement {
  return async (sql, params) => {
    const statement = connection.prepare(sql)
    if (statement.columns().length > 0) return statement.raw(true).all(params) as unknown[][]
    statement.run(params)
    return []
  }
}

export function openNodeDatabase(file = DICTIONARY_FILE): Database {
  return databaseOver(statementRunner(new Sqlite(file)))
}

export function openNodeDictionary(file = DICTIONARY_FILE): Dictionary {
  return dictionaryOver(openNodeDatabase(file))
}
