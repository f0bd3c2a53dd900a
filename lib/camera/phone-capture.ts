import { retry } from "es-toolkit/function"
import type { CameraView, PictureRef } from "expo-camera"
import { type ImageRef, SaveFormat } from "expo-image-manipulator"
import { oneAtATime } from "@/lib/async/one-at-a-time"
import { boxInPhoto } from "@/lib/geometry/preview"
import { turnedRect } from "@/lib/geometry/turn"
import { cropToPixels, renderImage } from "@/lib/pictures/bitmap.native"
import type { CameraDevice } from "./camera-device"
import type { Stance } from "./photo-turn"
import { FIRST_FRAME, LIVE_QUALITY, SHUTTER_QUALITY } from "./tuning"

/** What `patches/expo-camera` adds to the native view, whose `zoom` is then a factor. */
type PatchedView = {
  /** What the preview shows now, the same way up. Rejects until there is a new frame. */
  grabFrame(): Promise<PictureRef>
  getMaxZoom(): Promise<number>
}

/** Asks the native view itself, since a build may have linked the prebuilt library instead. */
export function patchOf(camera: CameraView): PatchedView | null {
  const view: object | null = camera._cameraRef.current
  return view && "grabFrame" in view ? (view as PatchedView) : null
}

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

function turned(photo: PictureRef, degrees: number): Promise<ImageRef> {
  return renderImage(photo, (context) => degrees !== 0 && context.rotate(degrees))
}

/** Takes pictures with expo-camera. Without the patch, a live frame is a photograph too. */
export function phoneCapture(
  camera: CameraView,
  stanceNow: (patched: boolean) => Stance,
): Pick<CameraDevice, "grabBox" | "takePhoto"> {
  const patch = patchOf(camera)
  // iOS rejects a photo that overlaps another.
  const inTurn = oneAtATime()

  function photograph<T>(quality: number, work: (photo: PictureRef, stance: Stance) => Promise<T>) {
    return inTurn(() => {
      const stance = stanceNow(patch !== null)
      // `exif` and `skipProcessing` stay off: on Android one skips the rotation, the other hangs.
      const taking = camera.takePictureAsync({ pictureRef: true, shutterSound: false, quality })
      return borrow(taking, (photo) => work(photo, stance))
    })
  }

  return {
    grabBox(framing) {
      const crop = (image: PictureRef | ImageRef) => cropToPixels(image, boxInPhoto(framing, image))
      if (patch)
        return borrow(
          retry(() => patch.grabFrame(), FIRST_FRAME),
          crop,
        )
      return photograph(LIVE_QUALITY, (photo, stance) => {
        const turn = stance.photoToPreview(photo)
        return turn === 0 ? crop(photo) : borrow(turned(photo, turn), crop)
      })
    },
    takePhoto: (framing) =>
      photograph(SHUTTER_QUALITY, (photo, { photoToPreview, previewToUpright }) => {
        const turn = photoToPreview(photo)
        const asPreviewed = turn % 180 === 0 ? photo : { width: photo.height, height: photo.width }
        const cropRect = turnedRect(boxInPhoto(framing, asPreviewed), previewToUpright)
        return borrow(turned(photo, (turn + previewToUpright) % 360), async (image) => {
          const file = await image.saveAsync({ format: SaveFormat.JPEG, compress: SHUTTER_QUALITY })
          return { imageUri: file.uri, cropRect }
        })
      }),
  }
}
