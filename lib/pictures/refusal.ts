import type { Size } from "@/lib/geometry/rect"

const MOST_MEGAPIXELS = 250

/** A file that cannot be used as a picture. Its message is fit to show to the user. */
export class PictureRefused extends Error {
  constructor(reason = "", options?: ErrorOptions) {
    super(`This image could not be opened. ${reason}`.trim(), options)
  }
}

/** Call with the size from the file's header, before decoding it. */
export function refuseIfTooLarge({ width, height }: Size): void {
  if (width * height > MOST_MEGAPIXELS * 1e6) {
    throw new PictureRefused(`It is larger than the limit of ${MOST_MEGAPIXELS} megapixels.`)
  }
}
