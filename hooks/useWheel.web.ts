import { type RefObject, useEffect, useEffectEvent } from "react"
import type { View } from "react-native"
import type { Point } from "@/lib/geometry/rect"

/** How far a wheel turns, in pixels, to double the zoom. */
const WHEEL_PER_DOUBLING = 400
/** A trackpad's pinch arrives as small turns of the wheel with Ctrl held. */
const PINCH_PER_DOUBLING = 70

/** Turns the wheel over `view` into a factor to zoom by, at a point of that view. */
export function useWheel(
  view: RefObject<View | null>,
  onZoom: (factor: number, at: Point) => void,
): void {
  const zoom = useEffectEvent(onZoom)
  useEffect(() => {
    const element = view.current
    if (!(element instanceof HTMLElement)) return
    const turn = (event: WheelEvent) => {
      event.preventDefault()
      const { left, top } = element.getBoundingClientRect()
      const perDoubling = event.ctrlKey ? PINCH_PER_DOUBLING : WHEEL_PER_DOUBLING
      zoom(2 ** (-event.deltaY / perDoubling), { x: event.clientX - left, y: event.clientY - top })
    }
    // React's own wheel listener is passive, so it cannot keep the page from zooming.
    element.addEventListener("wheel", turn, { passive: false })
    return () => element.removeEventListener("wheel", turn)
  }, [view])
}
