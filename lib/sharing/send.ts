import { showToast } from "@/lib/toast"
import { copyText } from "./copy"
import { hasShareSheet, openShareSheet } from "./share-sheet"

let sheetIsOpen = false

export async function sendText(text: string): Promise<void> {
  if (!hasShareSheet()) return copyText(text, "Copied instead — this browser has no share sheet.")
  // Android and browsers refuse a second sheet while the first is open.
  if (sheetIsOpen) return
  sheetIsOpen = true
  try {
    await openShareSheet(text)
  } catch {
    showToast("The text could not be sent.")
  } finally {
    sheetIsOpen = false
  }
}
