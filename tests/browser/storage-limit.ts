/** Gives a function that sets the site's quota in bytes, or lifts it when given nothing. */
export async function storageLimiter(page) {
  const { origin } = new URL(page.url())
  const devtools = await page.context().newCDPSession(page)
  return (quotaSize) => devtools.send("Storage.overrideQuotaForOrigin", { origin, quotaSize })
}
