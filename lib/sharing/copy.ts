import { setStringAsync } from "expo-clipboard"
import { tapFeedback } from "@/lib/haptics"
import { showToast } from "@/lib/toast"

export async function copyText(text: string, confirmation = "Copied"): Promise<void> {
  // A browser that refuses may reject, or answer false.
  const copied = await setStringAsync(text).catch(() => false)
  if (copied) tapFeedback()
  showToast(copied ? confirmation : "The text could not be copied.")
}
