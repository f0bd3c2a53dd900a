import { useEffect, useImperativeHandle, useRef } from "react"
import { Platform, View } from "react-native"
import sharp from "sharp"
import { bitmapOf } from "./bitmaps"
import { imageRef } from "./expo-image-manipulator"
import { Accelerometer, feel } from "./expo-sensors"

export const PREVIEW = { width: 390, height: 480 }

/** How the accelerometer reads, and how far the system turns a photo clockwise to stand it up. */
const HOLDS = {
  portrait: { gravity: { x: 0, y: 0.8, z: 0.6 }, turn: 0 },
  landscapeLeft: { gravity: { x: 0.8, y: 0, z: 0.6 }, turn: -90 },
  portraitUpsideDown: { gravity: { x: 0, y: -0.8, z: 0.6 }, turn: 180 },
  landscapeRight: { gravity: { x: -0.8, y: 0, z: 0.6 }, turn: 90 },
}
export const ORIENTATIONS = Object.keys(HOLDS)

const AT_FIRST = {
  /** An encoded portrait picture: what the sensor sees, the way up that the preview shows it. */
  scene: null,
  /** "busy" refuses to start, "dead" never starts, and "hung" starts but never returns a photo. */
  trouble: null,
  hasTorch: true,
  permission: { granted: true, canAskAgain: true },
  /** What the user answers when asked. */
  answer: { granted: true, canAskAgain: true },
  orientation: "portrait",
}

/** Tests set these before they render. */
export const phoneCamera = { ...AT_FIRST, shots: [] }
export const resetPhoneCamera = () => Object.assign(phoneCamera, AT_FIRST, { shots: [] })

/** Tilts the phone, then lays it flat over a book, where the last tilt still holds. */
export function holdPhone(orientation) {
  phoneCamera.orientation = orientation
  feel(HOLDS[orientation].gravity)
  feel({ x: 0, y: 0, z: 1 })
}

async function photograph() {
  let picture = sharp(phoneCamera.scene)
  if (Platform.OS === "ios") {
    const { width } = await picture.metadata()
    const height = Math.round((width * PREVIEW.height) / PREVIEW.width)
    picture = sharp(await picture.resize(width, height).toBuffer())
  }
  return imageRef(await bitmapOf(picture.rotate(HOLDS[phoneCamera.orientation].turn)))
}

export function CameraView({ ref, ...props }) {
  const latest = useRef(props)
  latest.current = props
  useImperativeHandle(ref, () => {
    let capturing = false
    return {
      async takePictureAsync(options) {
        if (capturing && Platform.OS === "ios") throw new Error("Camera is not ready yet")
        capturing = true
        phoneCamera.shots.push({ ...options, pictureSize: latest.current.pictureSize })
        if (phoneCamera.trouble === "hung") await new Promise(() => {})
        return photograph().finally(() => {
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
