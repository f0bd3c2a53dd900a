import type { Page } from "@playwright/test"
import type { Point } from "@/lib/geometry/rect"

const STEPS = 12
const STEP_MS = 16
/** Fingers that lift at speed start a fling, and Chromium spends the next tap on stopping it. */
const REST_MS = 120

export type Stroke = { from: Point; to: Point }

/** Moves one finger for each stroke, all at once: one stroke drags, two pinch. */
export async function moveFingers(page: Page, ...strokes: Stroke[]): Promise<void> {
  const devtools = await page.context().newCDPSession(page)
  const fingersAt = (share: number) =>
    strokes.map(({ from, to }, id) => ({
      id,
      x: from.x + (to.x - from.x) * share,
      y: from.y + (to.y - from.y) * share,
    }))

  await devtools.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: fingersAt(0) })
  for (let step = 1; step <= STEPS; step++) {
    const touchPoints = fingersAt(step / STEPS)
    await devtools.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints })
    await page.waitForTimeout(STEP_MS)
  }
  await page.waitForTimeout(REST_MS)
  await devtools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] })
  await devtools.detach()
}
