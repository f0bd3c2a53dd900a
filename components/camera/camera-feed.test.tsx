import { act, render, waitFor } from "@testing-library/react-native"
import sharp from "sharp"
import { discardFile } from "@/lib/pictures/files"
import { openPicture } from "@/lib/pictures/open-picture"
import {
  holdPhone,
  ORIENTATIONS,
  PREVIEW,
  phoneCamera,
  resetPhoneCamera,
} from "@/tests/support/native/expo-camera"
import { leftBehind } from "@/tests/support/native/phone"
import { CameraFeed } from "./camera-feed"

/** The preview shows rows 100 to 580 of this scene, and at 2× the box is on the two squares. */
const SCENE = `<svg width="390" height="680"><rect width="390" height="680" fill="white"/>
  <rect x="117" y="244" width="39" height="48" fill="red"/>
  <rect x="156" y="244" width="39" height="48" fill="blue"/></svg>`
const FRAMING = { preview: PREVIEW, zoom: 2, box: { x: 0.1, y: 0.1, w: 0.4, h: 0.2 } }

async function cameraHeld(orientation) {
  resetPhoneCamera()
  phoneCamera.scene = await sharp(Buffer.from(SCENE)).png().toBuffer()
  const onReady = jest.fn()
  render(<CameraFeed torch={false} onReady={onReady} onFault={jest.fn()} />)
  await waitFor(() => expect(onReady).toHaveBeenCalled())
  act(() => holdPhone(orientation))
  return onReady.mock.calls[0][0]
}

function expectRedThenBlue({ width, height, data }) {
  const colourAt = (x, y) => {
    const at = (y * width + x) * 4
    return [...data.subarray(at, at + 3)].map((channel) => Math.round(channel / 255)).join("")
  }
  expect({ width, height }).toEqual({ width: 78, height: 48 })
  const corners = [colourAt(3, 3), colourAt(74, 3), colourAt(3, 44), colourAt(74, 44)]
  expect(corners).toEqual(["100", "001", "100", "001"])
}

describe.each(ORIENTATIONS)("laid flat after being held %s", (orientation) => {
  test("a live frame is what the box shows, and leaves nothing behind", async () => {
    const camera = await cameraHeld(orientation)
    expectRedThenBlue(await camera.grabBox(FRAMING))
    expect(leftBehind()).toEqual([])
  })

  test("the shutter's photo stands as the preview did, with the box as its crop", async () => {
    const camera = await cameraHeld(orientation)
    const { imageUri, cropRect } = await camera.takePhoto(FRAMING)
    const picture = await openPicture(imageUri)
    expectRedThenBlue(await picture.crop(cropRect))
    picture.release()
    discardFile(imageUri)
    expect(leftBehind()).toEqual([])
  })
})
