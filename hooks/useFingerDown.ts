import { useEffect, useState } from "react"
import type { ViewProps } from "react-native"

/** A scrolling list takes the touch over, and may never say when the finger lifts. */
const AFTER_SCROLL_MS = 2500
/** A shorter touch is a tap. */
const HELD_AFTER_MS = 400

/**
 * Whether a finger or a mouse button is `down` on the view that is given `handlers`, and whether
 * it has been `held` there for longer than a tap.
 */
export function useFingerDown() {
  const [touch, setTouch] = useState<"down" | "lost" | "up">("up")
  const [held, setHeld] = useState(false)
  const down = touch !== "up"

  useEffect(() => {
    if (touch !== "lost") return
    const timer = setTimeout(() => setTouch("up"), AFTER_SCROLL_MS)
    return () => clearTimeout(timer)
  }, [touch])

  useEffect(() => {
    if (!down) return setHeld(false)
    const timer = setTimeout(() => setHeld(true), HELD_AFTER_MS)
    return () => clearTimeout(timer)
  }, [down])

  const handlers: ViewProps = {
    onTouchStart: () => setTouch("down"),
    onTouchEnd: () => setTouch("up"),
    onTouchCancel: () => setTouch("lost"),
    onPointerDown: () => setTouch("down"),
    onPointerUp: () => setTouch("up"),
    // A browser sends a touch's end to the row where it began, which a long swipe has removed.
    onPointerCancel: () => setTouch("lost"),
    onPointerLeave: ({ nativeEvent }) => nativeEvent.pointerType === "mouse" && setTouch("up"),
  }
  return { down, held, handlers }
}
