import { openNodeDatabase } from "@/tools/node/database"

/**
 * The real dictionary for component tests:
 *
 *   jest.mock("@/db/connection", () => require("@/tests/support/bundled-database"))
 */
const database = openNodeDatabase()

export const getDatabase = jest.fn(async () => database)
