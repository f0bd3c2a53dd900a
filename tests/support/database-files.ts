import { copyFileSync, mkdtempSync, renameSync, rmSync, statSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"
import Sqlite from "libsql"
import { createStatements } from "@/db/create-table"
import { databaseOver } from "@/db/database"
import { savedItems } from "@/db/user-schema"
import { statementRunner } from "@/tools/node/database"

export function temporaryFolder() {
  return mkdtempSync(path.join(tmpdir(), "kanji-camera-"))
}

/** A small stand-in for the app's dictionary, whose one table says which edition it is. */
export function writeDictionary(folder, version) {
  const file = path.join(folder, `dictionary-${version}.db`)
  const database = new Sqlite(file)
  database.exec(`
    CREATE TABLE words (edition TEXT, filler BLOB);
    WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 40)
    INSERT INTO words SELECT '${version}', zeroblob(1000) FROM n`)
  database.close()
  return { file, version, bytes: statSync(file).size }
}

/** The `DatabaseFiles` of a device whose storage is `folder` and whose app carries `dictionary`. */
export function filesIn(folder, dictionary) {
  const at = (name) => path.join(folder, name)
  return {
    async claim() {},
    async open(name) {
      const database = new Sqlite(at(name))
      return {
        run: statementRunner(database),
        async close() {
          // libsql keeps a file open until its statements are collected, so do what closing does.
          if (database.inTransaction) database.exec("ROLLBACK")
          database.close()
        },
      }
    },
    async copyDictionary(name, onProgress) {
      copyFileSync(dictionary.file, at("partial"))
      renameSync(at("partial"), at(name))
      onProgress(1)
    },
    async remove(name) {
      for (const ending of ["", "-journal"]) rmSync(at(name + ending), { force: true })
    },
  }
}

/** An empty saved list in memory. `runThrough` can watch or break its statements. */
export function savedDatabase(runThrough = (run) => run) {
  const connection = new Sqlite(":memory:")
  connection.exec(createStatements(savedItems).join(";"))
  return databaseOver(runThrough(statementRunner(connection)))
}
