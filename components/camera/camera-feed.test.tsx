import { act, render, waitFor } from "@testing-library/react-native"
import { Dimensions, Platform } from "react-native"
import sharp from "sharp"
import { createFrameSource } from "@/lib/camera/frame-source"
import { turnedRect } from "@/lib/geometry/turn"
import { discardFile } from "@/lib/pictures/files"
import { openPicture } from "@/lib/pictures/open-picture"
import {
  holdPhone,
  layPhoneFlat,
  ORIENTATIONS,
  PREVIEW,
  phoneCamera,
  resetPhoneCamera,
} from "@/tests/support/native/expo-camera"
import { leftBehind } from "@/tests/support/native/phone"
import { CameraFeed } from "./camera-feed"

/** Four colours meet in the middle of the world: red and green over blue and black. */
const SCENE = `<svg width="520" height="520"><rect width="520" height="520" fill="white"/>
  <path d="M220 220h40v40h-40z" fill="#f00"/><path d="M260 220h40v40h-40z" fill="#0f0"/>
  <path d="M220 260h40v40h-40z" fill="#00f"/><path d="M260 260h40v40h-40z"/></svg>`
/** At 2×, a box off the middle whose corners are just inside the four colours, at any turn. */
const FRAMING = { preview: PREVIEW, zoom: 2, box: { x: 0.44, y: 0.48, w: 0.24, h: 0.17 } }
const UPRIGHT = ["100", "010", "000", "001"]
const PHONE = { width: 390, height: 844 }

async function startCamera(setUp, screen = PHONE) {
  Object.assign(resetPhoneCamera(), setUp)
  phoneCamera.scene = await sharp(Buffer.from(SCENE)).png().toBuffer()
  Dimensions.set({
    screen: { ...screen, scale: 3, fontScale: 1 },
    window: Dimensions.get("window"),
  })
  const onReady = jest.fn()
  render(<CameraFeed torch={false} onReady={onReady} onFault={jest.fn()} />)
  await waitFor(() => expect(onReady).toHaveBeenCalled())
  const camera = createFrameSource(onReady.mock.calls[0][0], jest.fn())
  act(() => camera.zoom?.set(FRAMING.zoom))
  return camera
}

/** The colours of the corners, clockwise from the top left, and the share of each in the whole. */
function coloursOf({ width, height, data, blueFirst }) {
  const channels = blueFirst ? [2, 1, 0] : [0, 1, 2]
  const colourAt = (pixel) =>
    channels.map((channel) => Math.round(data[4 * pixel + channel] / 255)).join("")
  const all = Array.from({ length: width * height }, (_, pixel) => colourAt(pixel))
  const corners = [0, width - 1, all.length - 1, all.length - width].map(colourAt)
  const shares = corners.map((colour) => all.filter((one) => one === colour).length / all.length)
  return { corners, shares }
}

const turnedBy = (turn, corners) => corners.map((_, at) => corners.at((at - turn / 90) % 4))

/** `sceneTurn` is how the world lies in the picture, and `boxTurn` how the box does. */
function expectTheBox(pixels, sceneTurn = 0, boxTurn = 0) {
  const { x, y, w, h } = turnedRect(FRAMING.box, boxTurn)
  const [left, top] = [(0.5 - x) / w, (0.5 - y) / h]
  const shares = [left * top, (1 - left) * top, (1 - left) * (1 - top), left * (1 - top)]
  expect(coloursOf(pixels)).toEqual({
    corners: turnedBy(sceneTurn, UPRIGHT),
    shares: shares.map((share) => expect.closeTo(share, 1)),
  })
}

async function cropOf(taking) {
  const { imageUri, cropRect } = await taking
  const picture = await openPicture(imageUri)
  const pixels = await picture.crop(cropRect)
  picture.release()
  discardFile(imageUri)
  return pixels
}

afterEach(() => expect(leftBehind()).toEqual([]))

describe.each([true, false])("patched: %s", (patched) => {
  describe.each(ORIENTATIONS.map((name, at) => [name, 90 * at]))("%s", (orientation, turn) => {
    test("held up, a frame is what the box shows, and the photo stands upright", async () => {
      const camera = await startCamera({ patched })
      act(() => holdPhone(orientation))
      expectTheBox(await camera.grabBox(FRAMING), turn)
      expectTheBox(await cropOf(camera.takePhoto(FRAMING)), 0, (360 - turn) % 360)
    })

    test("then laid flat, both stand as the preview does", async () => {
      const camera = await startCamera({ patched })
      act(() => holdPhone(orientation))
      act(layPhoneFlat)
      expectTheBox(await camera.grabBox(FRAMING))
      expectTheBox(await cropOf(camera.takePhoto(FRAMING)))
    })

    if (Platform.OS !== "android") return
    test("on a tablet whose screen has turned too, both stand as the preview does", async () => {
      const [width, height] = turn % 180 === 0 ? [800, 1280] : [1280, 800]
      const camera = await startCamera({ patched }, { width, height })
      act(() => holdPhone(orientation, { screenTurns: true }))
      expectTheBox(await camera.grabBox(FRAMING))
      expectTheBox(await cropOf(camera.takePhoto(FRAMING)))
    })
  })

  test("a phone turned back before its photo arrives still has the box as its crop", async () => {
    const camera = await startCamera({ patched })
    act(() => holdPhone("landscapeRight"))
    const taking = camera.takePhoto(FRAMING)
    await new Promise(process.nextTick)
    act(() => holdPhone("portrait"))
    expectTheBox(await cropOf(taking), 0, 90)
  })

  test("Shutter works while a live frame is being taken", async () => {
    const camera = await startCamera({ patched })
    const both = [camera.grabBox(FRAMING), cropOf(camera.takePhoto(FRAMING))]
    for (const pixels of await Promise.all(both)) expectTheBox(pixels)
  })
})
