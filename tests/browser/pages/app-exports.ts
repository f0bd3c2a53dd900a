import type { Page } from "@playwright/test"

/**
 * Metro's bundle defines each module through the global `__d` and loads it through `__r`. Written
 * as text, since tsx adds helpers of its own to named functions, which the page does not have.
 */
const WATCH_MODULES = `{
  const factories = new Map()
  let define
  Object.defineProperty(globalThis, "__d", {
    set: (metroDefine) => { define = metroDefine },
    get: () => define && ((factory, id, needs) => {
      factories.set(id, factory)
      define(factory, id, needs)
    }),
  })
  globalThis.appExport = (name) => {
    for (const [id, factory] of factories) {
      if (String(factory).includes(name) && __r(id)[name]) return __r(id)[name]
    }
    throw new Error("The app exports nothing named " + name)
  }
}`

declare global {
  /** Only in a page that `exposeAppExports` has prepared. */
  function appExport<Export>(name: string): Export
}

/**
 * From the next load on, `appExport(name)` in the page gives what a module of the built app
 * exports, so that the app needs no hooks to be measured.
 */
export async function exposeAppExports(page: Page): Promise<void> {
  await page.addInitScript(WATCH_MODULES)
}
