import { type SQL, sql } from "drizzle-orm"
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

/** A list of any length as one parameter, so that SQLite's limit on parameters is never met. */
export function jsonRows(values: (string | number)[]): SQL {
  return sql`json_each(${JSON.stringify(values)})`
}

/** The rows come as one value, since every row that crosses from SQLite has a price. */
export async function selectAsOne<Row>(db: Database, columns: SQL, source: SQL): Promise<Row[]> {
  const query = sql`select json_group_array(json_array(${columns})) from ${source}`
  const [[json]] = await db.values<[string]>(query)
  return JSON.parse(json)
}
