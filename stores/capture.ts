import { router } from "expo-router"
import { create } from "zustand"
import type { Rect } from "@/lib/geometry/rect"
import { WHOLE } from "@/lib/geometry/rect"
import { newId } from "@/lib/ids"
import type { Direction } from "@/lib/ocr/core/types"
import { discardFile } from "@/lib/pictures/files"
import { pickFromGallery } from "@/lib/pictures/gallery"
import { takeSharedPicture } from "@/lib/pictures/inbound-share"
import { openPicture } from "@/lib/pictures/open-picture"
import type { Picture } from "@/lib/pictures/picture"
import { PictureRefused } from "@/lib/pictures/refusal"
import { useModes } from "./modes"

/** One picture to be read. It lives in memory only. */
type Capture = {
  id: string
  source: "live" | "photo" | "import"
  /** A live frame has no file. */
  imageUri: string | null
  /** In fractions of the upright picture. */
  cropRect: Rect
  direction: Direction
  /** 1–8. */
  zoom: number
}

export type StillCapture = Capture & { imageUri: string }
type NewCapture = Omit<StillCapture, "id" | "direction">

/** What the Still editor shows. */
export type Still =
  | { status: "opening"; id: string }
  | { status: "open"; id: string; capture: StillCapture; picture: Picture }
  | { status: "refused"; id: string; message: string }

export const useCapture = create<{ still: Still | null }>(() => ({ still: null }))

function free(still: Still | null): void {
  if (still?.status !== "open") return
  still.picture.release()
  discardFile(still.capture.imageUri)
}

function replaceStill(still: Still | null): void {
  const before = useCapture.getState().still
  useCapture.setState({ still })
  free(before)
}

function refused(id: string, error: unknown): Still {
  const { message } = error instanceof PictureRefused ? error : new PictureRefused()
  return { status: "refused", id, message }
}

async function open(details: NewCapture): Promise<void> {
  const id = newId()
  const capture = { ...details, id, direction: useModes.getState().direction }
  replaceStill({ status: "opening", id })
  const outcome = await openPicture(capture.imageUri).then(
    (picture): Still => ({ status: "open", id, capture, picture }),
    (error: unknown) => {
      discardFile(capture.imageUri)
      return refused(id, error)
    },
  )
  // The user may have left, or brought another picture, while this one was decoded.
  if (useCapture.getState().still?.id === id) replaceStill(outcome)
  else free(outcome)
}

/** Resolves to whether the editor has something new to show, be it only a refusal. */
async function importFrom(choose: () => Promise<string | null>): Promise<boolean> {
  try {
    const imageUri = await choose()
    if (imageUri === null) return false
    open({ source: "import", imageUri, cropRect: WHOLE, zoom: 1 })
  } catch (error) {
    replaceStill(refused(newId(), error))
  }
  return true
}

/** The editor takes over the file, and deletes it when it is done. */
export function openInEditor(capture: NewCapture): void {
  open(capture)
  router.navigate("/editor")
}

export async function importFromGallery(): Promise<void> {
  if (await importFrom(pickFromGallery)) router.navigate("/editor")
}

/** Takes the place of the route that received the share. An editor already open is reused. */
export async function importFromShare(): Promise<void> {
  router.dismissTo((await importFrom(takeSharedPicture)) ? "/editor" : "/")
}

/** Frees the picture and its files, unless another has taken its place. */
export function closeStill(id: string): void {
  if (useCapture.getState().still?.id === id) replaceStill(null)
}
