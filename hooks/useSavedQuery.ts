import { useEffect, useState } from "react"
import { getDatabase } from "@/db/connection"
import type { Database } from "@/db/database"
import { useSaved } from "@/stores/saved"

type Answer<T> = { data?: T; failed: boolean }

/**
 * Runs a query, and again whenever it or the saved items change, so `query` must be memoised. The
 * last answer stays until the next arrives, and a slow one never replaces a newer one.
 */
export function useSavedQuery<T>(query: (database: Database) => Promise<T>): Answer<T> {
  const [answer, setAnswer] = useState<Answer<T>>({ failed: false })

  useEffect(() => {
    let latest = 0
    async function ask() {
      const mine = ++latest
      try {
        const data = await query(await getDatabase())
        if (mine === latest) setAnswer({ data, failed: false })
      } catch {
        if (mine === latest) setAnswer({ failed: true })
      }
    }
    ask()
    const unsubscribe = useSaved.subscribe((now, before) => {
      if (now.revision !== before.revision) ask()
    })
    return () => {
      latest++
      unsubscribe()
    }
  }, [query])

  return answer
}
