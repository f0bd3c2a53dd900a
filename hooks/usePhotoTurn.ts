import type { ResponsiveOrientationChanged } from "expo-camera"
import { Accelerometer } from "expo-sensors"
import { useEffect, useRef, useState } from "react"
import { Platform } from "react-native"
import { createTiltTracker, TURN_FOR_ORIENTATION, type Turn } from "@/lib/camera/photo-turn"
import type { Size } from "@/lib/geometry/rect"

const SAMPLE_MS = 100

/** Follows how a phone's photos must turn to match its preview. */
export function usePhotoTurn() {
  const [tilt] = useState(createTiltTracker)
  const reported = useRef<Turn>(0)

  useEffect(() => {
    if (Platform.OS !== "android") return
    Accelerometer.setUpdateInterval(SAMPLE_MS)
    const subscription = Accelerometer.addListener(tilt.feel)
    return () => subscription.remove()
  }, [tilt])

  return {
    turnOf: (photo: Size) => (Platform.OS === "android" ? tilt.turnOf(photo) : reported.current),
    onRestart: tilt.forget,
    onOrientation({ orientation }: ResponsiveOrientationChanged) {
      reported.current = TURN_FOR_ORIENTATION[orientation] ?? 0
    },
  }
}
