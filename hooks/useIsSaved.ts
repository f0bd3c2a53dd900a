import { useCallback } from "react"
import type { Database } from "@/db/database"
import { findItem } from "@/db/saved-queries"
import { summaryOf } from "@/lib/saved/draft"
import type { LookupResult } from "@/lib/saved/item"
import { holds } from "@/lib/saved/merge"
import { useSavedQuery } from "./useSavedQuery"

/** With 方 saved as かた, 方 read as ほう is not saved yet. */
export function useIsSaved(result: LookupResult): boolean {
  const summary = summaryOf(result)
  const { kind, key } = summary
  const query = useCallback((database: Database) => findItem(database, { kind, key }), [kind, key])
  const item = useSavedQuery(query).data
  return item !== undefined && holds(item, summary)
}
