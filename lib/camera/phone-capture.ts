import type { CameraView, PictureRef } from "expo-camera"
import { type ImageRef, SaveFormat } from "expo-image-manipulator"
import { boxInPhoto } from "@/lib/geometry/preview"
import type { Size } from "@/lib/geometry/rect"
import { cropToPixels, renderImage } from "@/lib/pictures/bitmap.native"
import type { CameraDevice } from "./camera-device"
import type { Turn } from "./photo-turn"
import { LIVE_QUALITY, SHUTTER_QUALITY } from "./tuning"

/** Hands a native image to `work`, and frees it however that ends. */
async function borrow<Image extends PictureRef | ImageRef, T>(
  pending: Promise<Image>,
  work: (image: Image) => Promise<T>,
): Promise<T> {
  const image = await pending
  try {
    return await work(image)
  } finally {
    image.release()
  }
}

/** Takes pictures with expo-camera. `turnOf` says how each must turn to match the preview. */
export function phoneCapture(
  camera: CameraView,
  turnOf: (photo: Size) => Turn,
): Pick<CameraDevice, "grabBox" | "takePhoto"> {
  // `exif` and `skipProcessing` stay off: on Android one skips the rotation, the other hangs.
  const shoot = (quality: number) =>
    camera.takePictureAsync({ pictureRef: true, shutterSound: false, quality })
  const upright = (photo: PictureRef, turn: Turn) =>
    renderImage(photo, (context) => turn !== 0 && context.rotate(turn))

  return {
    grabBox: (framing) =>
      borrow(shoot(LIVE_QUALITY), (photo) => {
        const crop = (image: PictureRef | ImageRef) =>
          cropToPixels(image, boxInPhoto(framing, image))
        const turn = turnOf(photo)
        return turn === 0 ? crop(photo) : borrow(upright(photo, turn), crop)
      }),
    takePhoto: (framing) =>
      borrow(shoot(SHUTTER_QUALITY), (photo) =>
        borrow(upright(photo, turnOf(photo)), async (image) => {
          const file = await image.saveAsync({ format: SaveFormat.JPEG, compress: SHUTTER_QUALITY })
          return { imageUri: file.uri, cropRect: boxInPhoto(framing, image) }
        }),
      ),
  }
}
