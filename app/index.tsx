import { useIsFocused } from "expo-router"
import { LiveView } from "@/components/camera/live-view"
import { CameraBlocked, CameraFailed, CameraRequest } from "@/components/camera/without-camera"
import { useCamera } from "@/hooks/useCamera"
import { useCameraPermission } from "@/hooks/useCameraPermission"
import { useInForeground } from "@/hooks/useInForeground"

export default function CameraScreen() {
  const focused = useIsFocused()
  const inView = useInForeground() && focused
  const { permission, ask } = useCameraPermission(inView)
  const camera = useCamera(inView && permission === "granted")

  if (permission === "askable") return <CameraRequest onAllow={ask} />
  if (permission === "blocked") return <CameraBlocked />
  if (camera.fault) return <CameraFailed fault={camera.fault} onRetry={camera.retry} />
  return <LiveView camera={camera} />
}
