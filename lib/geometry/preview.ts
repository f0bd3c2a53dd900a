import { placeInside, type Rect, type Size } from "./rect"

/** What the user has framed: a box, in fractions of a preview of some size that may be zoomed. */
export type Framing = { preview: Size; box: Rect; zoom: number }

/** The part of a photo that the preview shows: it fills the preview, and zooms about its centre. */
function partInView({ preview, zoom }: Framing, photo: Size): Rect {
  const scale = zoom * Math.max(preview.width / photo.width, preview.height / photo.height)
  const w = preview.width / scale / photo.width
  const h = preview.height / scale / photo.height
  return { x: (1 - w) / 2, y: (1 - h) / 2, w, h }
}

/** What the box holds, in fractions of a photo that stands the same way up as the preview. */
export function boxInPhoto(framing: Framing, photo: Size): Rect {
  return placeInside(partInView(framing, photo), framing.box)
}
