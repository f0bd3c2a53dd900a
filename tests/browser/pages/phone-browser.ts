import { mkdtemp, rm, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import path from "node:path"
import { type BrowserContextOptions, chromium, type Page } from "@playwright/test"
import { findChromium } from "@/tools/browser/chromium"

const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
}

/** For one step, of which the longest is a first launch on a slow machine. */
const PATIENCE_MS = 60_000

export type PhoneOptions = BrowserContextOptions & {
  /** JPEG frames of one size, which the camera plays in a loop. Without them there is no camera. */
  cameraFrames?: Uint8Array[]
}

export type PhoneBrowser = { page: Page; close(): Promise<void> }

/** A phone-sized Chromium with touch input and an empty profile, for tests and benchmarks. */
export async function launchPhoneBrowser({
  cameraFrames,
  ...options
}: PhoneOptions = {}): Promise<PhoneBrowser> {
  const folder = await mkdtemp(path.join(tmpdir(), "kanji-camera-"))
  const args = []
  if (cameraFrames) {
    const clip = path.join(folder, "camera.mjpeg")
    await writeFile(clip, Buffer.concat(cameraFrames))
    args.push("--use-fake-device-for-media-stream", `--use-file-for-fake-video-capture=${clip}`)
  }
  const context = await chromium.launchPersistentContext(path.join(folder, "profile"), {
    executablePath: findChromium(),
    args,
    permissions: ["camera", "clipboard-read", "clipboard-write"],
    ...PHONE,
    ...options,
  })
  context.setDefaultTimeout(PATIENCE_MS)
  const [page] = context.pages()
  // Playwright catches file dialogues only some time after a listener is added, which a tap can beat.
  page.on("filechooser", () => {})
  return {
    page,
    async close() {
      await context.close()
      await rm(folder, { recursive: true, force: true })
    },
  }
}
