import { dictionaryOver } from "@/db/dictionary-queries"
import { openNodeDatabase } from "@/tools/node/database"

/**
 * The real dictionary for component tests:
 *
 *   jest.mock("@/db/connection", () => require("@/tests/support/bundled-database"))
 */
const database = openNodeDatabase()
const dictionary = dictionaryOver(database)

export const getDatabase = jest.fn(async () => database)
export const getDictionary = jest.fn(async () => dictionary)
