import { router } from "expo-router"
import { create } from "zustand"
import { getDatabase } from "@/db/connection"
import type { Database } from "@/db/database"
import { isFullDisk } from "@/db/failure"
import { annotateItem, putItem, removeAllItems, removeItem } from "@/db/saved-queries"
import { tapFeedback } from "@/lib/haptics"
import { newId } from "@/lib/ids"
import { sourceAround, summaryOf, trimGlosses } from "@/lib/saved/draft"
import type { Annotations, LookupResult, SavedItem } from "@/lib/saved/item"
import { LIMITS } from "@/lib/saved/limits"
import { lostMeanings } from "@/lib/saved/merge"
import { isStanding, type Offer, showOffer, showToast, withdrawOffer } from "@/lib/toast"

export type Editing = { item: SavedItem; start: Annotations }

type SavedState = {
  /** Goes up after every change, so that whatever shows saved items reads them again. */
  revision: number
  /** The item in Edit saved, and what its form starts with. */
  editing: Editing | null
}

export const useSaved = create<SavedState>(() => ({ revision: 0, editing: null }))

/** What the Undo on screen brings back: every item deleted while it stayed there. */
let undoable: { items: SavedItem[]; offer: Offer } | undefined

export function describeFailure(verb: string, error: unknown): string {
  return `Could not ${verb} — ${isFullDisk(error) ? "free some storage and " : ""}try again.`
}

async function change<T>(write: (database: Database) => Promise<T>): Promise<T> {
  try {
    const result = await write(await getDatabase())
    tapFeedback()
    return result
  } finally {
    useSaved.setState(({ revision }) => ({ revision: revision + 1 }))
  }
}

/** Says in a toast how it went, and never rejects. */
export async function saveEntry(result: LookupResult, text: string): Promise<void> {
  try {
    const now = Date.now()
    const sourceText = sourceAround(result, text)
    const summary = summaryOf(result)
    const glossSummary = trimGlosses(summary.glossSummary)
    const item = { ...summary, glossSummary, id: newId(), sourceText, note: "", tag: "" }
    const kept = await change((database) =>
      putItem(database, { ...item, createdAt: now, updatedAt: now }),
    )
    const warnings = [
      lostMeanings(kept, summary) &&
        `The meanings were trimmed to ${LIMITS.glossSummary} characters.`,
      sourceText !== text && `The source text was trimmed to ${LIMITS.sourceText} characters.`,
    ].filter(Boolean)
    showToast(warnings.length > 0 ? `Saved. ${warnings.join(" ")}` : "Saved")
  } catch (error) {
    showToast(describeFailure("save", error))
  }
}

export function editSaved(item: SavedItem, start: Annotations = item): void {
  useSaved.setState({ editing: { item, start } })
  router.navigate("/edit-saved")
}

/** Rejects on failure, so that the form can keep what was typed. */
export function annotateSaved(id: string, annotations: Annotations): Promise<void> {
  return change((database) => annotateItem(database, id, annotations))
}

/** Offers Undo, and tells whether the item is gone. */
export async function deleteSaved(id: string): Promise<boolean> {
  try {
    const removed = await change((database) => removeItem(database, id))
    if (removed.length > 0) offerUndo(removed)
    return true
  } catch (error) {
    showToast(describeFailure("delete", error))
    return false
  }
}

function offerUndo(removed: SavedItem[]): void {
  const items = undoable && isStanding(undoable.offer) ? [...undoable.items, ...removed] : removed
  const message = `Deleted ${items.length === 1 ? items[0].key : `${items.length} items`}`
  undoable = { items, offer: { message, label: "Undo", onPress: () => restore(items) } }
  showOffer(undoable.offer)
}

async function restore(items: SavedItem[]): Promise<void> {
  try {
    await change((database) => Promise.all(items.map((item) => putItem(database, item))))
  } catch (error) {
    showOffer({
      message: describeFailure("undo", error),
      label: "Retry",
      onPress: () => restore(items),
    })
  }
}

export async function clearSaved(): Promise<void> {
  try {
    await change(removeAllItems)
    withdrawOffer()
    showToast("All saved items cleared")
  } catch (error) {
    showToast(describeFailure("clear the list", error))
  }
}
