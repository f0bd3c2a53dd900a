import sharp from "sharp"

export const editing = ({ data, width, height }) =>
  sharp(data, { raw: { width, height, channels: 4 } })

export async function bitmapOf(image) {
  const raw = image.toColourspace("srgb").ensureAlpha().raw({ depth: "uchar" })
  const { data, info } = await raw.toBuffer({ resolveWithObject: true })
  return { data, width: info.width, height: info.height }
}
