import { Column, is } from "drizzle-orm"
import { getTableConfig, type SQLiteColumn, type SQLiteTable } from "drizzle-orm/sqlite-core"

function definitionOf(column: SQLiteColumn): string {
  const primary = column.primary ? " PRIMARY KEY" : ""
  return `"${column.name}" ${column.getSQLType()}${primary}${column.notNull ? " NOT NULL" : ""}`
}

/** Not `column.hasDefault`, which every integer key has. */
function hasDefault(column: SQLiteColumn): boolean {
  return column.default !== undefined || column.defaultFn !== undefined
}

/**
 * The SQL that creates a table and its indexes, so that the Drizzle schema is its one definition.
 * It refuses defaults, foreign keys and other constraints, which it would leave out.
 */
export function createStatements(table: SQLiteTable): string[] {
  const { name, columns, indexes, primaryKeys, ...constraints } = getTableConfig(table)
  const unsupported =
    Object.values(constraints).some((list) => list.length > 0) ||
    columns.some((column) => hasDefault(column) || column.isUnique || column.generated) ||
    indexes.some(({ config }) => config.where || !config.columns.every((part) => is(part, Column)))
  if (unsupported) {
    throw new Error(`${name} has more than columns, primary keys and plain indexes.`)
  }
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
