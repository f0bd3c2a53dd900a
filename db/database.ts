import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy"

export type Database = SqliteRemoteDatabase

/** Runs one statement and gives each row as an array of values. Each platform supplies its own. */
export type RunStatement = (sql: string, params: unknown[]) => Promise<unknown[][]>

/** Drizzle's own Expo driver is synchronous, which in a browser cuts results at 255 bytes. */
export function databaseOver(run: RunStatement): Database {
  return drizzle(async (sql, params, method) => {
    const rows = await run(sql, params)
    return { rows: method === "get" ? rows[0] : rows }
  })
}
