import type { CameraOrientation } from "expo-camera"
import type { Size } from "@/lib/geometry/rect"

/**
 * Degrees clockwise that bring a photo to the preview's way up. The preview is locked upright,
 * but a photo follows the phone's tilt, and over a book it keeps the last tilt that it noticed.
 */
export type Turn = 0 | 90 | 180 | 270

/** iOS says which way it will take the photo. */
export const TURN_FOR_ORIENTATION: Record<CameraOrientation, Turn> = {
  portrait: 0,
  landscapeLeft: 90,
  portraitUpsideDown: 180,
  landscapeRight: 270,
}

/** Android's accelerometer, in g: the axis that points to the sky reads 1. */
type Gravity = { x: number; y: number; z: number }

/** A lean to one side that is more than a shaking hand, in g. */
const CLEAR_LEAN = 0.2

/** Android does not say, so this follows the accelerometer by the rule that its camera uses. */
export function createTiltTracker() {
  let turn: Turn = 0
  let sideways: Turn = 90
  return {
    feel({ x, y, z }: Gravity): void {
      const flat = 4 * (x * x + y * y) < z * z
      const side = x > 0 ? 90 : 270
      if (!flat) turn = Math.abs(x) > Math.abs(y) ? side : y > 0 ? 0 : 180
      if (turn % 180 !== 0) sideways = turn
      else if (Math.abs(x) > CLEAR_LEAN) sideways = side
    },
    /** A camera that restarts forgets the tilt, and takes upright photos until the next one. */
    forget(): void {
      turn = 0
    },
    /** The photo's shape has the last word, since the camera may have noticed a tilt that we missed. */
    turnOf({ width, height }: Size): Turn {
      if (width > height) return sideways
      return turn === 180 ? 180 : 0
    },
  }
}
