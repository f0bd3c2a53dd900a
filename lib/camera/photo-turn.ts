import type { CameraOrientation } from "expo-camera"
import type { Size } from "@/lib/geometry/rect"
import { oppositeOf, type Turn } from "@/lib/geometry/turn"
import { CLEAR_LEAN, HELD_UP } from "./tuning"

/** How the phone is held at the moment of a photo. */
export type Stance = {
  /** A photo follows the phone's tilt, and over a book keeps the last tilt that it noticed. */
  photoToPreview(photo: Size): Turn
  /** None while the phone lies flat, when gravity says nothing about the print. */
  previewToUpright: Turn
}

/** iOS says which way it will take the photo. */
export const TURN_FOR_ORIENTATION: Record<CameraOrientation, Turn> = {
  portrait: 0,
  landscapeLeft: 90,
  portraitUpsideDown: 180,
  landscapeRight: 270,
}

/** Where the sky is along the phone's axes, in g: y is 1 when it stands upright. */
export type Sky = { x: number; y: number; z: number }

/** The turn from the world's way up to the phone's. */
function tiltOf({ x, y }: Sky): Turn {
  if (Math.abs(x) > Math.abs(y)) return x > 0 ? 90 : 270
  return y > 0 ? 0 : 180
}

export function turnToUpright(sky: Sky): Turn {
  return Math.hypot(sky.x, sky.y) < HELD_UP ? 0 : oppositeOf(tiltOf(sky))
}

/** The tilt that Android's camera last noticed, and the side that the phone last leant to. */
export type Tilt = { turn: Turn; sideways: Turn }

export const NO_TILT: Tilt = { turn: 0, sideways: 90 }

/** Android does not say, so this follows the accelerometer by the rule that its camera uses. */
export function nextTilt(last: Tilt, sky: Sky): Tilt {
  const { x, y, z } = sky
  const turn = 4 * (x * x + y * y) < z * z ? last.turn : tiltOf(sky)
  if (turn % 180 !== 0) return { turn, sideways: turn }
  if (Math.abs(x) <= CLEAR_LEAN) return { turn, sideways: last.sideways }
  return { turn, sideways: x > 0 ? 90 : 270 }
}

/** Android 16 ignores the portrait lock on a screen this large: a tablet, or an open foldable. */
export function turnsWithDevice({ width, height }: Size): boolean {
  return Math.min(width, height) >= 600
}

/**
 * For Android without the patch. The photo's shape has the last word, since the camera may have
 * noticed a tilt that we missed.
 */
export function guessTurnToPreview(photo: Size, screen: Size, { turn, sideways }: Tilt): Turn {
  const isWide = ({ width, height }: Size) => width > height
  if (isWide(photo) !== isWide(screen)) return sideways
  return turn === 180 && !turnsWithDevice(screen) ? 180 : 0
}
