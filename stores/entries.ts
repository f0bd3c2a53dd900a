import { router } from "expo-router"
import { create } from "zustand"
import { newId } from "@/lib/ids"
import { LOOKUP_FAILED } from "@/lib/results/lookup-state"
import type { LookupResult } from "@/lib/saved/item"
import { showToast } from "@/lib/toast"
import { findKanji } from "./lookup"

/** Far more than anyone goes back through. */
const VISITS_KEPT = 100

/** One opening of Entry detail. The result's span lies in `sourceText`. */
export type Visit = { id: string; result: LookupResult; sourceText: string }

/** The route carries only an id, so that nothing a user reads gets into a URL or the history. */
export const useVisits = create<{ visits: Visit[] }>(() => ({ visits: [] }))

export function openEntry(result: LookupResult, sourceText: string): void {
  const { visits } = useVisits.getState()
  const visit = { id: newId(), result, sourceText }
  useVisits.setState({ visits: [...visits, visit].slice(-VISITS_KEPT) })
  router.push({ pathname: "/entry", params: { visit: visit.id } })
}

/** Opens a kanji that belongs to no word. */
export async function openKanjiAt(start: number, sourceText: string): Promise<void> {
  const rows = await findKanji(sourceText.slice(start, start + 2)).catch(() => null)
  if (rows) openEntry({ ...rows[0], start, end: start + rows[0].end }, sourceText)
  else showToast(LOOKUP_FAILED)
}
