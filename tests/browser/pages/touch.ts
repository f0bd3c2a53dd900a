import type { Locator, Page } from "@playwright/test"
import { DOUBLE_TAP } from "@/lib/double-tap"
import type { Point } from "@/lib/geometry/rect"

const STEPS = 12
const STEP_MS = 16
/** Fingers that lift at speed start a fling, and Chromium spends the next tap on stopping it. */
const REST_MS = 120
const TAP_GAP_MS = 200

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

/**
 * A script taps faster than a finger, and the app would take two taps on one spot for a double tap.
 * So each click's clock runs ahead of the last one's, except within `doubleTap`.
 */
export async function spaceTapsOut(page: Page): Promise<void> {
  await page.addInitScript(`{
    let lead = 0
    addEventListener("click", (click) => {
      if (!globalThis.inDoubleTap) lead += ${DOUBLE_TAP.ms}
      Object.defineProperty(click, "timeStamp", { value: click.timeStamp + lead })
    }, { capture: true })
  }`)
}

/** Two quick taps on one spot, whatever appears there in between. `across` is 0–1 of its width. */
export async function doubleTap(control: Locator, across = 0.5): Promise<void> {
  const page = control.page()
  await page.waitForTimeout(DOUBLE_TAP.ms)
  await page.evaluate("globalThis.inDoubleTap = true")
  const box = await control.boundingBox()
  if (!box) throw new Error("There is nothing to tap.")
  const touchPoints = [{ x: box.x + box.width * across, y: box.y + box.height / 2 }]
  const devtools = await page.context().newCDPSession(page)
  const first = Date.now() / 1000
  // The taps carry their own times, as a finger's do, so a busy machine cannot part them.
  for (const timestamp of [first, first + TAP_GAP_MS / 1000]) {
    await devtools.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints, timestamp })
    await devtools.send("Input.dispatchTouchEvent", {
      type: "touchEnd",
      touchPoints: [],
      timestamp,
    })
    await page.waitForTimeout(TAP_GAP_MS)
  }
  await devtools.detach()
  await page.waitForTimeout(DOUBLE_TAP.ms)
  await page.evaluate("globalThis.inDoubleTap = false")
}
