import type { Page } from "@playwright/test"
import type { Point } from "@/lib/geometry/rect"

/** Runs in the page. Written as text, since tsx adds helpers that the page does not have. */
const cameraOver = (jpeg: Buffer) => `{
  globalThis.cameraShift = { x: 0, y: 0 }
  navigator.mediaDevices.getUserMedia = async () => {
    const scene = new Image()
    scene.src = "data:image/jpeg;base64,${jpeg.toString("base64")}"
    await scene.decode()
    const canvas = Object.assign(document.createElement("canvas"), { width: scene.width, height: scene.height })
    const paint = canvas.getContext("2d")
    paint.drawImage(scene, 0, 0)
    const stream = canvas.captureStream()
    const timer = setInterval(() => {
      if (stream.active) paint.drawImage(scene, cameraShift.x, cameraShift.y)
      else clearInterval(timer)
    }, 100)
    return stream
  }
}`

/**
 * Launches the app again with a camera that the test moves, which a looping clip cannot offer.
 * Gives the function that slides the scene, in its own pixels from where it began.
 */
export async function steerCamera(page: Page, scene: Buffer) {
  await page.addInitScript(cameraOver(scene))
  await page.reload()
  return (cameraShift: Point) =>
    page.evaluate((cameraShift) => void Object.assign(globalThis, { cameraShift }), cameraShift)
}
