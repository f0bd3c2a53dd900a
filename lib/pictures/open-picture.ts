import { imageSize } from "image-size"
import { decodePicture } from "./bitmap"
import { readFileStart } from "./files"
import type { Picture } from "./picture"
import { PictureRefused, refuseIfTooLarge } from "./refusal"

/** A portrait-mode JPEG can carry megabytes of depth data ahead of its size. */
const HEADER_BYTES = 16 * 1024 * 1024
/** Formats that cameras write. Any other may have transparency. */
const PHOTO_FORMATS = ["jpg", "heic"]

async function checkAndDecode(uri: string): Promise<Picture> {
  try {
    const header = imageSize(await readFileStart(uri, HEADER_BYTES))
    refuseIfTooLarge(header)
    return await decodePicture(uri, { opaque: PHOTO_FORMATS.includes(header.type ?? "") })
  } catch (cause) {
    throw cause instanceof PictureRefused ? cause : new PictureRefused("", { cause })
  }
}

const inUse = new Map<string, { decoding: Promise<Picture>; users: number }>()

/**
 * Opens a file, or rejects with `PictureRefused`. Callers share one decoding until the last of
 * them releases it, so reading a crop of the picture on screen does not decode it again.
 */
export async function openPicture(uri: string): Promise<Picture> {
  const shared = inUse.get(uri) ?? { decoding: checkAndDecode(uri), users: 0 }
  inUse.set(uri, shared)
  shared.users++
  const picture = await shared.decoding.catch((error: unknown) => {
    inUse.delete(uri)
    throw error
  })
  return {
    ...picture,
    release() {
      if (--shared.users > 0) return
      inUse.delete(uri)
      picture.release()
    },
  }
}
