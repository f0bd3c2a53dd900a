import { useEffect, useState } from "react"
import type { ViewProps } from "react-native"

/** A scrolling list takes the touch over on Android, and does not say when the finger lifts. */
const AFTER_SCROLL_MS = 4000

/** Whether a finger or a mouse button is down on the view that is given `handlers`. */
export function useFingerDown() {
  const [touch, setTouch] = useState<"down" | "lost" | "up">("up")

  useEffect(() => {
    if (touch !== "lost") return
    const timer = setTimeout(() => setTouch("up"), AFTER_SCROLL_MS)
    return () => clearTimeout(timer)
  }, [touch])

  const handlers: ViewProps = {
    onTouchStart: () => setTouch("down"),
    onTouchEnd: () => setTouch("up"),
    onTouchCancel: () => setTouch("lost"),
    onPointerDown: () => setTouch("down"),
    onPointerUp: () => setTouch("up"),
    onPointerLeave: ({ nativeEvent }) => nativeEvent.pointerType === "mouse" && setTouch("up"),
  }
  return { down: touch !== "up", handlers }
}
