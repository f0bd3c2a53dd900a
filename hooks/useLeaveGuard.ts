import { useNavigation } from "expo-router"
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation"
import { useEffect, useRef, useState } from "react"
import { Platform } from "react-native"
import { goBack } from "@/lib/navigation"

/**
 * Holds up leaving the screen while something is unsaved, so that it can ask first. A browser's own
 * Back button cannot be held up, and then `onSlippedAway` is called.
 */
export function useLeaveGuard(unsaved: boolean, onSlippedAway: () => void) {
  const navigation = useNavigation()
  const [heldUp, setHeldUp] = useState<NavigationAction | null>(null)
  const [exit, setExit] = useState<{ go: () => void } | null>(null)
  const guarding = unsaved && !exit

  usePreventRemove(guarding, ({ data }) => setHeldUp(data.action))

  // An effect, so that the guard is down by the time the screen goes.
  useEffect(() => exit?.go(), [exit])

  const onUnmount = useRef<(() => void) | null>(null)
  useEffect(() => {
    onUnmount.current = guarding ? onSlippedAway : null
  })
  useEffect(() => () => onUnmount.current?.(), [])

  useEffect(() => {
    if (!guarding || Platform.OS !== "web") return
    const askFirst = (event: Event) => event.preventDefault()
    window.addEventListener("beforeunload", askFirst)
    return () => window.removeEventListener("beforeunload", askFirst)
  }, [guarding])

  return {
    asking: guarding && heldUp !== null,
    stay: () => setHeldUp(null),
    leave: () => heldUp && setExit({ go: () => navigation.dispatch(heldUp) }),
    /** Goes back without a question, once the work is saved or deleted. */
    finish: () => setExit({ go: goBack }),
  }
}
