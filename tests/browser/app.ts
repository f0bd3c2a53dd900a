import { readFileSync } from "node:fs"
import path from "node:path"
import { test as base, expect } from "@playwright/test"
import { noCameraNotice } from "@/tests/browser/pages/live-screen"
import { launchPhoneBrowser } from "@/tests/browser/pages/phone-browser"
import { spaceTapsOut } from "@/tests/browser/pages/touch"
import { serveSite } from "@/tools/browser/site"
import { FIXTURES } from "@/tools/node/paths"

export { expect }

export const acceptancePath = (id) => path.join(FIXTURES, "acceptance", "images", `${id}.jpg`)
export const acceptanceFrame = (id) => readFileSync(acceptancePath(id))

/**
 * `openApp(options)` gives the page of a fresh install, and `launchApp` the same while it is still
 * starting. Every test also fails on an uncaught error, and on any request that leaves the site.
 */
export const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
  launchApp: async ({}, use) => {
    const site = await serveSite()
    const browsers = []
    const faults = []

    await use(async (options) => {
      const browser = await launchPhoneBrowser(options)
      browsers.push(browser)
      browser.page.on("pageerror", (error) => faults.push(`uncaught: ${error.message}`))
      browser.page.context().on("request", (request) => {
        const url = request.url()
        if (/^https?:/.test(url) && !url.startsWith(site.address)) faults.push(`request: ${url}`)
      })
      await spaceTapsOut(browser.page)
      await browser.page.goto(site.address)
      return browser.page
    })

    await Promise.all(browsers.map((browser) => browser.close()))
    site.close()
    expect(faults).toEqual([])
  },
  openApp: ({ launchApp }, use) =>
    use(async (options) => {
      const page = await launchApp(options)
      // A tap is lost if the screen is replaced under the finger.
      if (!options?.cameraFrames) await noCameraNotice(page).waitFor()
      return page
    }),
})
