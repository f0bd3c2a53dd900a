import { startActivityAsync } from "expo-intent-launcher"
import { Platform, Share } from "react-native"

export function hasShareSheet(): boolean {
  return true
}

/** Resolves when the sheet closes, whether or not the text was sent. */
export async function openShareSheet(text: string): Promise<void> {
  if (Platform.OS === "android") {
    await startActivityAsync("android.intent.action.SEND", {
      type: "text/plain",
      extra: { "android.intent.extra.TEXT": text },
    })
  } else {
    await Share.share({ message: text })
  }
}
