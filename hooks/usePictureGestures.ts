import type { RefObject } from "react"
import type { View } from "react-native"
import { Gesture } from "react-native-gesture-handler"
import { useSharedValue } from "react-native-reanimated"
import { panned, zoomed } from "@/lib/editor/viewport"
import type { Point } from "@/lib/geometry/rect"
import type { ViewportControl } from "./useViewport"
import { useWheel } from "./useWheel"

/** In points. A finger that moves further is dragging. */
const TAP_WOBBLE = 8

type Touches = { onTap(at: Point): void; onHold(at: Point): void }

/** Pinch, wheel, tap and hold on a picture, and the worklet that pans it. */
export function usePictureGestures(
  surface: RefObject<View | null>,
  { stage, viewport }: ViewportControl,
  { onTap, onHold }: Touches,
) {
  const focus = useSharedValue<Point>({ x: 0, y: 0 })

  useWheel(surface, (factor, at) => viewport.set(zoomed(stage, viewport.get(), factor, at, at)))

  const pinch = Gesture.Pinch()
    .withTestId("picture-pinch")
    .onStart(({ focalX, focalY }) => focus.set({ x: focalX, y: focalY }))
    .onChange(({ focalX, focalY, scaleChange, numberOfPointers }) => {
      // As one finger lifts, the focus jumps to the other.
      if (numberOfPointers < 2) return
      const to = { x: focalX, y: focalY }
      viewport.set(zoomed(stage, viewport.get(), scaleChange, focus.get(), to))
      focus.set(to)
    })
  const tap = Gesture.Tap()
    .withTestId("picture-tap")
    .runOnJS(true)
    .maxDistance(TAP_WOBBLE)
    .onEnd((touch, finished) => finished && onTap(touch))
  const hold = Gesture.LongPress()
    .withTestId("picture-hold")
    .runOnJS(true)
    .maxDistance(TAP_WOBBLE)
    .onStart(onHold)

  function pan(step: Point) {
    "worklet"
    viewport.set(panned(stage, viewport.get(), step))
  }

  return { gestures: Gesture.Race(pinch, hold, tap), pan }
}
