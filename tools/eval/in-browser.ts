import type { Page } from "@playwright/test"
import { rememberSuccess } from "@/lib/async/remember-success"
import { launchPhoneBrowser, type PhoneOptions } from "@/tests/browser/pages/phone-browser"
import { exportSite, serveSite, TEST_SITE } from "@/tools/browser/site"
import { runProgram } from "@/tools/node/run-program"

const exportOnce = rememberSuccess(async () => {
  runProgram("npm run -s setup")
  await exportSite(TEST_SITE)
})

/** Hands `measure` a blank page of a new browser, and the address of the app as it is now. */
export async function inBrowser(
  options: PhoneOptions,
  measure: (page: Page, address: string) => Promise<void>,
): Promise<void> {
  await exportOnce()
  const { page, close } = await launchPhoneBrowser(options)
  const site = await serveSite()
  try {
    await measure(page, site.address)
  } finally {
    await close()
    site.close()
  }
}
