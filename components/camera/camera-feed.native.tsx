import { CameraView } from "expo-camera"
import { hasPlatformFeatureAsync } from "expo-device"
import { useLayoutEffect, useRef, useState } from "react"
import { Platform, StyleSheet } from "react-native"
import { usePhotoTurn } from "@/hooks/usePhotoTurn"
import type { CameraFeedProps } from "@/lib/camera/camera-device"
import { patchOf, phoneCapture } from "@/lib/camera/phone-capture"
import { UNPATCHED_PICTURE_SIZE } from "@/lib/camera/tuning"

async function hasTorch(): Promise<boolean> {
  if (Platform.OS === "ios") return !Platform.isPad
  return hasPlatformFeatureAsync("android.hardware.camera.flash")
}

export function CameraFeed({ torch, onReady, onFault }: CameraFeedProps) {
  const camera = useRef<CameraView>(null)
  const announced = useRef(false)
  // Unset, photos have the camera's largest size. A new size restarts it, so it is set only once.
  const [pictureSize, setPictureSize] = useState<string>()
  // Zero is no zoom, with the patch or without.
  const [zoom, setZoom] = useState(0)
  const { stanceNow, onOrientation } = usePhotoTurn()

  useLayoutEffect(() => {
    if (camera.current && !patchOf(camera.current)) setPictureSize(UNPATCHED_PICTURE_SIZE)
  }, [])

  async function announce() {
    // Android is ready anew each time that its camera opens.
    if (announced.current || !camera.current) return
    announced.current = true
    const [torchFitted, max = 1] = await Promise.all([
      hasTorch(),
      // It rejects if the view has gone meanwhile.
      patchOf(camera.current)
        ?.getMaxZoom()
        .catch(() => 1),
    ])
    if (!camera.current) return
    onReady({
      ...phoneCapture(camera.current, stanceNow),
      hasTorch: torchFitted,
      zoom: max > 1 ? { max, set: setZoom } : null,
    })
  }

  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      pictureSize={pictureSize}
      zoom={zoom}
      animateShutter={false}
      enableTorch={torch}
      responsiveOrientationWhenOrientationLocked
      onResponsiveOrientationChanged={onOrientation}
      onCameraReady={announce}
      onMountError={() => onFault("busy")}
    />
  )
}
