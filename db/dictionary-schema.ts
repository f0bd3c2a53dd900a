import { customType, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core"

/** Drizzle's own blob needs Node's Buffer. The copy also aligns the bytes for wider views. */
const bytes = customType<{ data: Uint8Array; driverData: Uint8Array }>({
  dataType: () => "blob",
  fromDriver: (value) => new Uint8Array(value),
})

/** Every JMdict entry, by its sequence number. `stored-word.ts` packs and unpacks the lists. */
export const words = sqliteTable("words", {
  id: integer("id").primaryKey(),
  common: integer("common", { mode: "boolean" }).notNull(),
  spellings: text("spellings").notNull(),
  readings: text("readings").notNull(),
  senses: text("senses").notNull(),
})

/** The index: each spelling and reading, with all that choosing between matches needs. */
export const forms = sqliteTable(
  "forms",
  {
    key: text("key").notNull(),
    wordId: integer("word_id").notNull(),
    features: integer("features").notNull(),
    classes: integer("classes").notNull(),
    reading: text("reading").notNull(),
  },
  (table) => [primaryKey({ columns: [table.key, table.wordId, table.features, table.reading] })],
)

/** The names under each key. `names.ts` packs and unpacks them. */
export const names = sqliteTable("names", {
  key: text("key").primaryKey(),
  entries: text("entries").notNull(),
})

export const kanji = sqliteTable("kanji", {
  literal: text("literal").primaryKey(),
  meanings: text("meanings", { mode: "json" }).$type<string[]>().notNull(),
  onyomi: text("onyomi", { mode: "json" }).$type<string[]>().notNull(),
  kunyomi: text("kunyomi", { mode: "json" }).$type<string[]>().notNull(),
  strokes: integer("strokes").notNull(),
  grade: integer("grade"),
})

/** The ids of the rows of `lookup_weights`. */
export const TRAINED_ROW = { lattice: 1, senses: 2 }

/** A row for each trained model, which is used without being parsed. */
export const lookupWeights = sqliteTable("lookup_weights", {
  id: integer("id").primaryKey(),
  slots: bytes("slots").notNull(),
})
