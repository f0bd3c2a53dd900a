import { openDatabaseAsync, type SQLiteBindValue } from "expo-sqlite"
import type { Connection } from "./database-files"

export async function openExpoConnection(name: string): Promise<Connection> {
  const database = await openDatabaseAsync(name, { useNewConnection: true })
  return {
    async run(sql, params) {
      const statement = await database.prepareAsync(sql)
      try {
        const result = await statement.executeForRawResultAsync(params as SQLiteBindValue[])
        return (await result.getAllAsync()) as unknown[][]
      } finally {
        // After a failed statement this fails too, with a message that would hide the cause.
        await statement.finalizeAsync().catch(() => {})
      }
    },
    close: () => database.closeAsync(),
  }
}
