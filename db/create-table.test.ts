import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core"
import { createStatements } from "./create-table"
import { savedItems } from "./user-schema"

test.each([
  ["a default", integer("size").default(1)],
  ["a foreign key", text("item").references(() => savedItems.id)],
  ["a unique column", text("name").unique()],
])("a table with %s is refused, not created without it", (_, column) => {
  expect(() => createStatements(sqliteTable("extra", { column }))).toThrow("extra has more than")
})
