import { acceptanceFrame, expect, test } from "./app"

const CHOICES = {
  "Default mode": "Kanji",
  "Default direction": "Vertical",
  "Live refresh": "Battery saver",
}

test("settings survive a restart, and the camera starts with the defaults", async ({ openApp }) => {
  const page = await openApp({ cameraFrames: [acceptanceFrame("blank-wall")] })
  const romaji = page.getByRole("switch", { name: "Romaji shown" })
  const online = page.getByRole("switch", { name: "Online phrase translation" })
  await page.getByRole("button", { name: "Settings", exact: true }).click()

  for (const [setting, choice] of Object.entries(CHOICES)) {
    await page.getByRole("button", { name: setting }).click()
    await page.getByRole("dialog").getByRole("radio", { name: choice }).click()
  }
  await romaji.click()
  await online.click()
  await expect(page.getByRole("dialog")).toContainText("will leave the device")
  await page.getByRole("button", { name: "Turn on" }).click()

  await page.goto(new URL("/", page.url()).href)
  await expect(page.getByRole("radio", { name: "Kanji" })).toBeChecked()
  await expect(page.getByRole("radio", { name: "Vertical" })).toBeChecked()
  await page.getByRole("button", { name: "Settings", exact: true }).click()
  for (const [setting, choice] of Object.entries(CHOICES)) {
    await expect(page.getByRole("button", { name: setting })).toContainText(choice)
  }
  await expect(romaji).not.toBeChecked()
  await expect(online).toBeChecked()
})
