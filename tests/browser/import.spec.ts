import {
  buttonNamed,
  cropBox,
  importPicture,
  pickFile,
  recognisedText,
} from "@/tests/browser/pages/editor"
import { FILE_CASES, pngClaiming } from "../support/picture-files"
import { acceptanceFrame, expect, test } from "./app"

const REFUSAL = "This image could not be opened."
/** Chromium has no HEIC decoder. */
const isRefused = ({ error, id }) => error || id === "heic"

test("every kind of picture file gives its text", async ({ openApp }) => {
  const page = await openApp()
  for (const { id, file, text } of FILE_CASES.filter((one) => !isRefused(one))) {
    await test.step(id, async () => {
      await importPicture(page, file)
      await buttonNamed(page, "Recognise").tap()
      await expect(recognisedText(page)).toHaveAccessibleName(new RegExp(text))
      await buttonNamed(page, "Back").tap()
    })
  }

  await test.step("a file's name and stated type do not matter", async () => {
    const buffer = acceptanceFrame("nihongo")
    await importPicture(page, { name: "写真 #1", mimeType: "application/octet-stream", buffer })
    await buttonNamed(page, "Recognise").tap()
    await expect(recognisedText(page)).toHaveAccessibleName("日本語")
  })
})

test("a broken or oversized file is refused, and another can be chosen", async ({ openApp }) => {
  const page = await openApp()
  const notAPicture = { name: "notes.txt", mimeType: "text/plain", buffer: Buffer.from("本") }
  for (const file of [...FILE_CASES.filter(isRefused).map((one) => one.file), notAPicture]) {
    await pickFile(page, file)
    await expect(page.getByText(REFUSAL, { exact: true })).toBeVisible()
    await buttonNamed(page, "Back").tap()
  }

  const buffer = pngClaiming(20_000, 20_000)
  await pickFile(page, { name: "map.png", mimeType: "image/png", buffer })
  await expect(
    page.getByText(`${REFUSAL} It is larger than the limit of 250 megapixels.`),
  ).toBeVisible()
  await pickFile(page, FILE_CASES[0].file, "Choose another")
  await expect(cropBox(page)).toBeVisible()
  await buttonNamed(page, "Back").tap()

  await test.step("cancelling the picker changes nothing", async () => {
    await pickFile(page, [])
    await expect(page.locator("input[type=file]")).toHaveCount(0)
    expect(new URL(page.url()).pathname).toBe("/")
  })
})
