import { useCallback, useState } from "react"
import type { Database } from "@/db/database"
import { listItems } from "@/db/saved-queries"
import { useSavedQuery } from "./useSavedQuery"

const FIRST_PAGE = 50

/** The saved items that match a search: only the newest at first, however long the list. */
export function useSavedList() {
  const [request, setRequest] = useState({ search: "", limit: FIRST_PAGE })
  const query = useCallback(
    async (database: Database) => {
      const page = await listItems(database, request.search, request.limit)
      return { ...page, search: request.search.trim() }
    },
    [request],
  )
  const { data: page, failed } = useSavedQuery(query)

  return {
    page,
    failed,
    search: request.search,
    setSearch: (search: string) => setRequest({ search, limit: FIRST_PAGE }),
    retry: () => setRequest({ ...request }),
    showMore() {
      // Doubling keeps all the reading in proportion to how far the user scrolls.
      if (page?.items.length === request.limit) setRequest({ ...request, limit: request.limit * 2 })
    },
  }
}

export type SavedListState = ReturnType<typeof useSavedList>
