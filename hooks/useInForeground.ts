import { useSyncExternalStore } from "react"
import { AppState } from "react-native"

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange)
  return () => subscription.remove()
}

/** An app under iOS's Control Centre or a system dialog is "inactive", but still on screen. */
export function useInForeground(): boolean {
  return useSyncExternalStore(subscribe, () => AppState.currentState !== "background")
}
