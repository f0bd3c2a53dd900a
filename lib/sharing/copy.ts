import { setStringAsync } from "expo-clipboard"
import { showToast } from "@/components/ui/toast"
import { tapFeedback } from "@/lib/haptics"

export async function copyText(text: string, confirmation = "Copied"): Promise<void> {
  // A browser that refuses may reject, or answer false.
  const copied = await setStringAsync(text).catch(() => false)
  if (copied) tapFeedback()
  showToast(copied ? confirmation : "The text could not be copied.")
}
