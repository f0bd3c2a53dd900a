import { useEffect, useImperativeHandle, useRef } from "react"
import { Platform, View } from "react-native"
import sharp from "sharp"
import { bitmapOf, editing } from "./bitmaps"
import { imageRef } from "./expo-image-manipulator"
import { Accelerometer, feel } from "./expo-sensors"

export const PREVIEW = { width: 390, height: 480 }

/** Where the sky is along the phone's axes, and how far the world seems turned in its preview. */
const HOLDS = {
  portrait: { sky: { x: 0, y: 0.8, z: 0.6 }, turn: 0 },
  landscapeLeft: { sky: { x: 0.8, y: 0, z: 0.6 }, turn: 90 },
  portraitUpsideDown: { sky: { x: 0, y: -0.8, z: 0.6 }, turn: 180 },
  landscapeRight: { sky: { x: -0.8, y: 0, z: 0.6 }, turn: 270 },
}
export const ORIENTATIONS = Object.keys(HOLDS)

const AT_FIRST = {
  /** An encoded picture of the world, upright. The camera sees the middle of it. */
  scene: null,
  /** Whether `patches/expo-camera` is in the build. */
  patched: true,
  maxZoom: 10,
  /** How many frames are asked for in vain after the camera is ready. */
  framesLate: 0,
  /** "busy" refuses to start, "dead" never starts, and "hung" starts but never returns a picture. */
  trouble: null,
  hasTorch: true,
  permission: { granted: true, canAskAgain: true },
  /** What the user answers when asked. */
  answer: { granted: true, canAskAgain: true },
  /** The last tilt that the system noticed. */
  orientation: "portrait",
  /** How far the scene is turned in the preview. */
  sceneTurn: 0,
  /** How far the screen has turned with the device, where Android ignores the portrait lock. */
  screenTurn: 0,
}

/** Tests set these before they render. `shots` lists the photos, and `frames` counts the rest. */
export const phoneCamera = { ...AT_FIRST, shots: [], frames: 0 }
export const resetPhoneCamera = () => Object.assign(phoneCamera, AT_FIRST, { shots: [], frames: 0 })

/** Holds the phone up to a sign. The print does not turn with it, unless the screen does. */
export function holdPhone(orientation, { screenTurns = false } = {}) {
  const { sky, turn } = HOLDS[orientation]
  const screenTurn = screenTurns ? turn : 0
  Object.assign(phoneCamera, { orientation, screenTurn, sceneTurn: turn - screenTurn })
  feel(sky)
}

/** Lays the phone over a book, in line with the print. The system keeps the last tilt. */
export function layPhoneFlat() {
  phoneCamera.sceneTurn = 0
  feel({ x: 0, y: 0, z: 1 })
}

/** The middle of a picture, in the shape of `frame` and smaller by `zoom`. */
function middleOf(bitmap, frame, zoom = 1) {
  const scale = Math.min(bitmap.width / frame.width, bitmap.height / frame.height) / zoom
  const [width, height] = [frame.width, frame.height].map((side) => Math.round(side * scale))
  const [left, top] = [(bitmap.width - width) >> 1, (bitmap.height - height) >> 1]
  return editing(bitmap).extract({ left, top, width, height })
}

/** What the sensor sees, the way up that the preview shows it. */
async function sensed({ zoom }) {
  const { scene, sceneTurn, screenTurn, patched, maxZoom } = phoneCamera
  const world = await bitmapOf(sharp(scene).rotate(sceneTurn))
  const sensor = screenTurn % 180 === 0 ? { width: 3, height: 4 } : { width: 4, height: 3 }
  const { width, height } = await bitmapOf(middleOf(world, sensor))
  // Without the patch, `zoom` is a share of the maximum.
  const factor = Math.max(1, Math.min(maxZoom, patched ? zoom : zoom * maxZoom))
  return bitmapOf(middleOf(world, sensor, factor).resize(width, height, { fit: "fill" }))
}

/** iOS crops a photo to the preview. It follows the tilt, except on Android with the patch. */
async function photograph(props) {
  const { orientation, patched, screenTurn } = phoneCamera
  const followsTilt = Platform.OS === "ios" || !patched
  const whole = await sensed(props)
  const seen = Platform.OS === "ios" ? await bitmapOf(middleOf(whole, PREVIEW)) : whole
  const turn = followsTilt ? screenTurn - HOLDS[orientation].turn : 0
  return imageRef(await bitmapOf(editing(seen).rotate(turn)))
}

const never = () => new Promise(() => {})

/** Android copies the preview, and iOS gives the whole frame. */
function patchedView(latest) {
  return {
    getMaxZoom: async () => phoneCamera.maxZoom,
    async grabFrame() {
      if (phoneCamera.trouble === "hung") return never()
      if (phoneCamera.framesLate-- > 0) throw new Error("Camera is not ready yet")
      phoneCamera.frames++
      const whole = await sensed(latest.current)
      return imageRef(Platform.OS === "ios" ? whole : await bitmapOf(middleOf(whole, PREVIEW)))
    },
  }
}

export function CameraView({ ref, ...props }) {
  const latest = useRef(props)
  latest.current = props
  useImperativeHandle(ref, () => {
    let capturing = false
    return {
      _cameraRef: { current: phoneCamera.patched ? patchedView(latest) : {} },
      async takePictureAsync(options) {
        if (capturing && Platform.OS === "ios") throw new Error("Camera is not ready yet")
        capturing = true
        phoneCamera.shots.push({ ...options, pictureSize: latest.current.pictureSize })
        const taking = phoneCamera.trouble === "hung" ? never() : photograph(latest.current)
        return taking.finally(() => {
          capturing = false
        })
      },
    }
  }, [])

  useEffect(() => {
    if (phoneCamera.trouble === "busy") latest.current.onMountError({ message: "In use" })
    else if (phoneCamera.trouble !== "dead") latest.current.onCameraReady()
    if (Platform.OS !== "ios" || !latest.current.responsiveOrientationWhenOrientationLocked) return
    const report = () =>
      latest.current.onResponsiveOrientationChanged({ orientation: phoneCamera.orientation })
    const { remove } = Accelerometer.addListener(report)
    return remove
  }, [])

  return <View testID="camera-view" {...props} />
}

export const Camera = {
  getCameraPermissionsAsync: async () => phoneCamera.permission,
  async requestCameraPermissionsAsync() {
    phoneCamera.permission = phoneCamera.answer
    return phoneCamera.permission
  },
}
