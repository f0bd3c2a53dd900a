import { index, integer, sqliteTable, text, uniqueIndex } from "drizzle-orm/sqlite-core"
import { MODES } from "@/lib/lookup/core/types"

/** Goes up when `savedItems` changes shape; docs/storage.md says what else must be done. */
export const SAVED_FORMAT = 1

export const savedItems = sqliteTable(
  "saved_items",
  {
    id: text("id").primaryKey(),
    kind: text("kind", { enum: MODES }).notNull(),
    /** The headword or the kanji. */
    key: text("key").notNull(),
    reading: text("reading").notNull(),
    glossSummary: text("gloss_summary").notNull(),
    sourceText: text("source_text").notNull(),
    note: text("note").notNull(),
    tag: text("tag").notNull(),
    createdAt: integer("created_at").notNull(),
    updatedAt: integer("updated_at").notNull(),
  },
  (item) => [
    uniqueIndex("saved_items_by_key").on(item.kind, item.key),
    index("saved_items_by_age").on(item.updatedAt),
  ],
)

/** One row, committed together with the carried-over items: a file that has it is complete. */
export const installation = sqliteTable("installation", {
  /** One more than in the file that this one replaced. */
  generation: integer("generation").notNull(),
  /** The dictionary's version. */
  edition: text("edition").notNull(),
  format: integer("format").notNull(),
})

export type Installation = typeof installation.$inferSelect
