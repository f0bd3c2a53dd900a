import type { Locator, Page } from "@playwright/test"
import type { Point, Rect, Size } from "@/lib/geometry/rect"
import { moveFingers } from "./touch"

export const detectionBox = (page: Page) => page.getByLabel("Detection box")
export const liveResults = (page: Page) => page.getByTestId("live-results")
export const liveText = (page: Page) => liveResults(page).getByTestId("recognised-text")
/** Without a camera, this takes the Live screen's place a moment after launch. */
export const noCameraNotice = (page: Page) => page.getByText("No camera found")

/** Where an element stands in the window, in points. */
export async function placeOf(element: Locator): Promise<Rect> {
  const found = await element.boundingBox()
  if (!found) throw new Error(`${element} is not on the screen.`)
  return { x: found.x, y: found.y, w: found.width, h: found.height }
}

export const centreOf = ({ x, y, w, h }: Rect): Point => ({ x: x + w / 2, y: y + h / 2 })

/**
 * Where the preview shows a part of the camera's frame, given in that frame's pixels. It is worked
 * out from the video element as the browser has laid it out, and not with the app's geometry.
 */
export async function whereShown(page: Page, part: Rect, frame: Size): Promise<Rect> {
  const video = await placeOf(page.locator("video"))
  const scale = Math.max(video.w / frame.width, video.h / frame.height)
  const centre = centreOf(video)
  return {
    x: centre.x + (part.x - frame.width / 2) * scale,
    y: centre.y + (part.y - frame.height / 2) * scale,
    w: part.w * scale,
    h: part.h * scale,
  }
}

/** Slides the box with a finger until its centre is on a point. */
export async function slideBoxTo(page: Page, to: Point): Promise<void> {
  await moveFingers(page, { from: centreOf(await placeOf(detectionBox(page))), to })
}

/** Gives the box a place and a size with a finger: its corner is pulled, then the box is slid. */
export async function fitBoxTo(page: Page, wanted: Rect): Promise<void> {
  // The first pull may be stopped by the panel.
  for (let attempt = 0; attempt < 2; attempt++) {
    const { x, y, w, h } = await placeOf(detectionBox(page))
    if (attempt > 0 && Math.hypot(w - wanted.w, h - wanted.h) < 2) return
    await moveFingers(page, {
      from: { x: x + w, y: y + h },
      to: { x: x + wanted.w, y: y + wanted.h },
    })
    await slideBoxTo(page, centreOf(wanted))
  }
}

type Activity = { frames: number; framesRead: number; panelChanges: string[] }

/**
 * Counts, from outside the app, the frames that it copies from the camera, those of them that it
 * sends on to the models' worker, and each change of the panel's text.
 */
export async function watchActivity(page: Page): Promise<() => Promise<Activity>> {
  const activity = await liveResults(page).evaluateHandle((panel) => {
    const seen: Activity = { frames: 0, framesRead: 0, panelChanges: [] }
    let frameIsNew = false
    const canvas = OffscreenCanvasRenderingContext2D.prototype
    canvas.getImageData = new Proxy(canvas.getImageData, {
      apply(copy, context, area) {
        seen.frames++
        frameIsNew = true
        return Reflect.apply(copy, context, area)
      },
    })
    Worker.prototype.postMessage = new Proxy(Worker.prototype.postMessage, {
      apply(post, worker, message) {
        if (message[0]?.type === "run" && frameIsNew) {
          seen.framesRead++
          frameIsNew = false
        }
        return Reflect.apply(post, worker, message)
      },
    })
    const label = "[data-testid=recognised-text]"
    let shown = panel.querySelector(label)?.ariaLabel ?? ""
    new MutationObserver(() => {
      const text = panel.querySelector(label)?.ariaLabel ?? ""
      if (text !== shown) seen.panelChanges.push(text)
      shown = text
    }).observe(panel, { subtree: true, childList: true, attributes: true })
    return seen
  })
  return () => activity.jsonValue()
}
