import { ImpactFeedbackStyle, impactAsync } from "expo-haptics"
import { Platform } from "react-native"

/** A light tap for the shutter, saving, copying and deleting. */
export function tapFeedback(): void {
  if (Platform.OS === "web") return
  // A phone without a vibrator rejects, and the action has succeeded all the same.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {})
}
