import { useEffect, useRef, useState } from "react"
import type { CameraDevice, CameraFault } from "@/lib/camera/camera-device"
import { createFrameSource, type FrameSource } from "@/lib/camera/frame-source"
import { CAMERA_PATIENCE_MS } from "@/lib/camera/tuning"

export type Camera = ReturnType<typeof useCamera>

/** The state of a `CameraFeed`, which is to be mounted only while `running`. */
export function useCamera(wanted: boolean) {
  const [fault, setFault] = useState<CameraFault | null>(null)
  const [source, setSource] = useState<FrameSource | null>(null)
  const device = useRef<CameraDevice | null>(null)
  const running = wanted && fault === null
  const starting = running && source === null

  useEffect(() => {
    if (running) return
    device.current = null
    setSource(null)
    // Coming back is a retry: the other app may have let go of the camera by now.
    if (!wanted) setFault(null)
  }, [running, wanted])

  useEffect(() => {
    if (!starting) return
    const timer = setTimeout(() => setFault("silent"), CAMERA_PATIENCE_MS)
    return () => clearTimeout(timer)
  }, [starting])

  function onReady(started: CameraDevice) {
    device.current = started
    // A capture that was cut off by releasing the camera says nothing about the next one.
    setSource(createFrameSource(started, () => device.current === started && setFault("silent")))
  }

  return {
    running,
    source: running ? source : null,
    fault,
    onReady,
    onFault: setFault,
    retry: () => setFault(null),
  }
}
