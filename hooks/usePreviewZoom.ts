import { type RefObject, useRef, useState } from "react"
import type { View } from "react-native"
import { Gesture } from "react-native-gesture-handler"
import { useSharedValue, withTiming } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"
import { clampZoom } from "@/lib/geometry/zoom"
import { useWheel } from "./useWheel"

/** A wheel has no end to its gesture, only a rest. */
const WHEEL_REST_MS = 150
const STEP = { duration: 150 }

export type PreviewZoom = ReturnType<typeof usePreviewZoom>

/** The preview's zoom: `shown` follows the fingers, and `settled` is null until they lift. */
export function usePreviewZoom(view: RefObject<View | null>) {
  const shown = useSharedValue(1)
  const [settled, setSettled] = useState<number | null>(1)
  const wheelRest = useRef<ReturnType<typeof setTimeout>>(undefined)

  const pinch = Gesture.Pinch()
    .withTestId("preview-pinch")
    .onStart(() => scheduleOnRN(setSettled, null))
    .onChange(({ scaleChange }) => shown.set(clampZoom(shown.get() * scaleChange)))
    .onEnd(() => scheduleOnRN(setSettled, shown.get()))

  useWheel(view, (factor) => {
    shown.set(clampZoom(shown.get() * factor))
    setSettled(null)
    clearTimeout(wheelRest.current)
    wheelRest.current = setTimeout(() => setSettled(shown.get()), WHEEL_REST_MS)
  })

  function zoomTo(zoom: number) {
    shown.set(withTiming(zoom, STEP))
    setSettled(zoom)
  }

  return { shown, settled, pinch, zoomTo }
}
