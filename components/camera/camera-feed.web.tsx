import { useEffect, useEffectEvent, useRef, useState } from "react"
import {
  browserCapture,
  closeBrowserCamera,
  faultOf,
  hasTorch,
  openBrowserCamera,
  setTorch,
} from "@/lib/camera/browser-capture"
import type { CameraFeedProps } from "@/lib/camera/camera-device"

const FILL = { position: "absolute", width: "100%", height: "100%", objectFit: "cover" } as const

/**
 * A plain video element. expo-camera's has no say over the resolution, mirrors a laptop's
 * picture, and leaves the camera on if it is unmounted while starting.
 */
export function CameraFeed({ torch, onReady, onFault }: CameraFeedProps) {
  const video = useRef<HTMLVideoElement>(null)
  const [track, setTrack] = useState<MediaStreamTrack>()
  const fail = useEffectEvent(onFault)

  useEffect(() => {
    let wanted = true
    const opening = openBrowserCamera()
    opening.then(
      (stream) => {
        if (!wanted || !video.current) return
        const [opened] = stream.getVideoTracks()
        opened.onended = () => fail("silent")
        video.current.srcObject = stream
        setTrack(opened)
      },
      (error: unknown) => wanted && fail(faultOf(error)),
    )
    return () => {
      wanted = false
      opening.then(closeBrowserCamera, () => {})
    }
  }, [])

  useEffect(() => {
    // A torch that will not switch is plain to see, and no reason to stop reading.
    if (track && hasTorch(track)) setTorch(track, torch).catch(() => {})
  }, [track, torch])

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      style={FILL}
      onLoadedData={({ currentTarget }) => track && onReady(browserCapture(currentTarget, track))}
    />
  )
}
