/** From one lift of the finger to the next, and how far it may land from the first, in points. */
export const DOUBLE_TAP = { ms: 450, reach: 32 }

export type Tap = { x: number; y: number; at: number; target: string }

let last: Tap | undefined

/**
 * Whether a tap is the second of a double tap. That one would land on whatever the first brought
 * up: a dialog's Clear all, or the Back of the screen below.
 */
export function isSlip(tap: Tap, { repeatable }: { repeatable: boolean }): boolean {
  const slipped =
    last !== undefined &&
    Math.abs(tap.at - last.at) < DOUBLE_TAP.ms &&
    Math.hypot(tap.x - last.x, tap.y - last.y) < DOUBLE_TAP.reach &&
    !(repeatable && tap.target === last.target)
  if (!slipped) last = tap
  return slipped
}
