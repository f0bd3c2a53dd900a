import { delay } from "es-toolkit/promise"
import { CameraView } from "expo-camera"
import { hasPlatformFeatureAsync } from "expo-device"
import { useRef, useState } from "react"
import { Platform, StyleSheet } from "react-native"
import { usePhotoTurn } from "@/hooks/usePhotoTurn"
import type { CameraFeedProps, Resolution } from "@/lib/camera/camera-device"
import { phoneCapture } from "@/lib/camera/phone-capture"
import { REFOCUS_MS } from "@/lib/camera/tuning"

const PICTURE_SIZES: Record<Resolution, string | undefined> = {
  standard: "1920x1080",
  high: "3840x2160",
  // iOS's photo size is barely finer than 4K and takes in a wider view, which would move the crop.
  full: Platform.OS === "ios" ? "3840x2160" : undefined,
}

async function hasTorch(): Promise<boolean> {
  if (Platform.OS === "ios") return !Platform.isPad
  return hasPlatformFeatureAsync("android.hardware.camera.flash")
}

export function CameraFeed({ torch, onReady, onFault }: CameraFeedProps) {
  const camera = useRef<CameraView>(null)
  const announced = useRef(false)
  const [resolution, setResolution] = useState<Resolution>("standard")
  const { turnOf, onOrientation, onRestart } = usePhotoTurn()

  async function announce() {
    // Android is ready anew after each change of picture size.
    if (announced.current) return
    announced.current = true
    const torchFitted = await hasTorch()
    if (!camera.current) return
    onReady({
      ...phoneCapture(camera.current, turnOf),
      hasTorch: torchFitted,
      setResolution(wanted) {
        setResolution(wanted)
        onRestart()
        return delay(REFOCUS_MS)
      },
    })
  }

  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      pictureSize={PICTURE_SIZES[resolution]}
      animateShutter={false}
      enableTorch={torch}
      responsiveOrientationWhenOrientationLocked
      onResponsiveOrientationChanged={onOrientation}
      onCameraReady={announce}
      onMountError={() => onFault("busy")}
    />
  )
}
