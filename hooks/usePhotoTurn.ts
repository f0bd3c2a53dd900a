import type { ResponsiveOrientationChanged } from "expo-camera"
import { Accelerometer } from "expo-sensors"
import { useEffect, useRef } from "react"
import { Dimensions, Platform } from "react-native"
import {
  guessTurnToPreview,
  NO_TILT,
  nextTilt,
  type Sky,
  type Stance,
  TURN_FOR_ORIENTATION,
  turnsWithDevice,
  turnToUpright,
} from "@/lib/camera/photo-turn"
import { TILT_SAMPLE_MS } from "@/lib/camera/tuning"
import type { Turn } from "@/lib/geometry/turn"

/** Follows how a phone's photos must turn to match its preview, and to stand upright. */
export function usePhotoTurn() {
  const sky = useRef<Sky>({ x: 0, y: 0, z: 1 })
  const tilt = useRef(NO_TILT)
  const reported = useRef<Turn>(0)

  useEffect(() => {
    Accelerometer.setUpdateInterval(TILT_SAMPLE_MS)
    const subscription = Accelerometer.addListener(({ x, y, z }) => {
      // iOS gives the way to the ground.
      sky.current = Platform.OS === "ios" ? { x: -x, y: -y, z: -z } : { x, y, z }
      tilt.current = nextTilt(tilt.current, sky.current)
    })
    return () => subscription.remove()
  }, [])

  /** It keeps its answers, since the phone may be turned back before the photo arrives. */
  function stanceNow(patched: boolean): Stance {
    const [turn, tilted] = [reported.current, tilt.current]
    const byGravity = turnToUpright(sky.current)
    if (Platform.OS === "ios") return { photoToPreview: () => turn, previewToUpright: byGravity }
    const screen = Dimensions.get("screen")
    return {
      photoToPreview: (photo) => (patched ? 0 : guessTurnToPreview(photo, screen, tilted)),
      previewToUpright: turnsWithDevice(screen) ? 0 : byGravity,
    }
  }

  function onOrientation({ orientation }: ResponsiveOrientationChanged) {
    reported.current = TURN_FOR_ORIENTATION[orientation] ?? 0
  }

  return { stanceNow, onOrientation }
}
