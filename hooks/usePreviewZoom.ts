import { type RefObject, useEffect, useRef, useState } from "react"
import type { View } from "react-native"
import { Gesture } from "react-native-gesture-handler"
import { useAnimatedReaction, useSharedValue, withTiming } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"
import type { CameraZoom } from "@/lib/camera/camera-device"
import { clampZoom, MOST_ZOOM } from "@/lib/geometry/zoom"
import { useWheel } from "./useWheel"

/** A wheel has no end to its gesture, only a rest. */
const WHEEL_REST_MS = 150
const STEP = { duration: 150 }

export type PreviewZoom = ReturnType<typeof usePreviewZoom>

/** The preview's zoom: `shown` follows the fingers, and `settled` is null until they lift. */
export function usePreviewZoom(view: RefObject<View | null>, camera?: CameraZoom | null) {
  const max = Math.min(camera?.max ?? MOST_ZOOM, MOST_ZOOM)
  const shown = useSharedValue(1)
  const [settled, setSettled] = useState<number | null>(1)
  const wheelRest = useRef<ReturnType<typeof setTimeout>>(undefined)

  const zoomCamera = camera?.set
  useAnimatedReaction(
    () => shown.get(),
    (factor) => zoomCamera && scheduleOnRN(zoomCamera, factor),
  )
  // A camera starts without zoom, and its maximum was unknown while it started.
  useEffect(() => {
    const factor = Math.min(max, shown.get())
    if (factor < shown.get()) {
      shown.set(factor)
      setSettled(factor)
    }
    zoomCamera?.(factor)
  }, [zoomCamera, shown, max])

  const pinch = Gesture.Pinch()
    .withTestId("preview-pinch")
    .onStart(() => scheduleOnRN(setSettled, null))
    .onChange(({ scaleChange }) => shown.set(Math.min(max, clampZoom(shown.get() * scaleChange))))
    .onEnd(() => scheduleOnRN(setSettled, shown.get()))

  useWheel(view, (factor) => {
    shown.set(Math.min(max, clampZoom(shown.get() * factor)))
    setSettled(null)
    clearTimeout(wheelRest.current)
    wheelRest.current = setTimeout(() => setSettled(shown.get()), WHEEL_REST_MS)
  })

  function zoomTo(zoom: number) {
    shown.set(withTiming(zoom, STEP))
    setSettled(zoom)
  }

  return { max, shown, settled, pinch, zoomTo }
}
