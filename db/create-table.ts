import { getTableConfig, type SQLiteColumn, type SQLiteTable } from "drizzle-orm/sqlite-core"

function definitionOf(column: SQLiteColumn): string {
  const primary = column.primary ? " PRIMARY KEY" : ""
  return `"${column.name}" ${column.getSQLType()}${primary}${column.notNull ? " NOT NULL" : ""}`
}

/** The SQL that creates a table and its indexes, so that the Drizzle schema is its one definition. */
export function createStatements(table: SQLiteTable): string[] {
  const { name, columns, indexes, primaryKeys } = getTableConfig(table)
  const indexStatements = indexes.map(({ config }) => {
    const names = config.columns.map((column) => `"${(column as SQLiteColumn).name}"`)
    const kind = config.unique ? "UNIQUE INDEX" : "INDEX"
    return `CREATE ${kind} "${config.name}" ON "${name}" (${names.join(", ")})`
  })
  const keys = primaryKeys.map(
    (key) => `PRIMARY KEY (${key.columns.map((part) => `"${part.name}"`)})`,
  )
  const definitions = [...columns.map(definitionOf), ...keys]
  return [`CREATE TABLE "${name}" (${definitions.join(", ")})`, ...indexStatements]
}
