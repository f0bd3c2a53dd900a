import type { FileChooser, Locator, Page } from "@playwright/test"
import { delay } from "es-toolkit/promise"
import { type Point, placeInside, type Rect } from "@/lib/geometry/rect"
import { placeOf } from "./live-screen"
import { moveFingers } from "./touch"

const PICKER_WAIT_MS = 10_000

export type PictureFile = Parameters<FileChooser["setFiles"]>[0]

export const buttonNamed = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true })

export const cropBox = (page: Page) => page.getByRole("group", { name: "Crop" })

/** The camera's own panel stays in the page, hidden under the editor. */
export const recognisedText = (page: Page) =>
  page.getByTestId("recognised-text").filter({ visible: true })

export async function pickFile(page: Page, file: PictureFile, button = "Gallery"): Promise<void> {
  const opening = page.waitForEvent("filechooser")
  await buttonNamed(page, button).tap()
  // On a busy machine, a tap just after Back has now and then opened nothing.
  const opened = await Promise.race([opening, delay(PICKER_WAIT_MS)])
  if (!opened) await buttonNamed(page, button).tap()
  const chooser = await opening
  await chooser.setFiles(file)
}

/** Opens a picture in the Still editor, from the camera screen. */
export async function importPicture(page: Page, file: PictureFile): Promise<void> {
  await pickFile(page, file)
  await cropBox(page).waitFor()
}

/** Where an element stands on screen, once it has stopped moving. */
export async function restingPlaceOf(element: Locator): Promise<Rect> {
  await (await element.elementHandle())?.waitForElementState("stable")
  return placeOf(element)
}

/** Where a part of the picture, given in fractions, now stands on screen. */
export async function onScreen(page: Page, part: Rect): Promise<Rect> {
  return placeInside(await restingPlaceOf(page.getByTestId("picture").first()), part)
}

/** Drags two opposite corners of the crop onto `part`, given in fractions of the picture. */
export async function cropTo(page: Page, part: Rect): Promise<void> {
  const wanted = await onScreen(page, part)
  for (const end of [0, 1]) {
    const corner = ({ x, y, w, h }: Rect) => ({ x: x + end * w, y: y + end * h })
    await moveFingers(page, {
      from: corner(await restingPlaceOf(cropBox(page))),
      to: corner(wanted),
    })
  }
}

/** Spreads two fingers about a point, to `factor` times their distance. */
export function pinch(page: Page, { x, y }: Point, factor: number): Promise<void> {
  const widest = 130
  const [from, to] = factor > 1 ? [widest / factor, widest] : [widest, widest * factor]
  const finger = (side: number) => ({
    from: { x: x + side * from, y },
    to: { x: x + side * to, y },
  })
  return moveFingers(page, finger(-1), finger(1))
}
