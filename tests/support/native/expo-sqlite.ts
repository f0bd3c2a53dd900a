/** The native half only, over libsql. The package's own JavaScript runs on top of it. */
import fs from "node:fs"
import path from "node:path"
import Sqlite from "libsql"
import { statementRunner } from "@/tools/node/database"
import { DOCUMENTS, nativeObject } from "./phone"

class NativeDatabase {
  constructor(file) {
    this.file = file
  }
  async initAsync() {
    this.connection = new Sqlite(this.file)
  }
  async prepareAsync(statement, sql) {
    statement.columns = this.connection.prepare(sql).columns()
    statement.handle = nativeObject("SQL statement", { sql })
  }
  async closeAsync() {
    // libsql keeps a file open until its statements are collected, so do what closing does.
    if (this.connection.inTransaction) this.connection.exec("ROLLBACK")
    this.connection.close()
  }
}

class NativeStatement {
  /** Takes the first step only. Blobs come back as `ArrayBuffer`, as they do from libsql. */
  async runAsync({ connection }, values, blobs) {
    const params = Object.values({ ...values, ...blobs })
    const [first = [], ...rest] = await statementRunner(connection)(this.handle.sql, params)
    this.rest = rest
    return { firstRowValues: first }
  }
  async getColumnNamesAsync() {
    return this.columns.map(({ name }) => name)
  }
  async getAllAsync() {
    return this.rest
  }
  async finalizeAsync() {
    this.handle.release()
  }
}

export default {
  defaultDatabaseDirectory: path.join(DOCUMENTS, "SQLite"),
  ensureDatabasePathExistsAsync: (file) =>
    fs.promises.mkdir(path.dirname(file), { recursive: true }),
  NativeDatabase,
  NativeStatement,
}
