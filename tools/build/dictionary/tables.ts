import { getTableColumns, getTableName } from "drizzle-orm"
import type { SQLiteTable } from "drizzle-orm/sqlite-core"
import type Sqlite from "libsql"
import { createStatements } from "@/db/create-table"

/** Creates a table that is its own index, and gives a function that adds one row to it. */
export function createTable<Table extends SQLiteTable>(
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
