import { useEffect, useEffectEvent, useRef, useState } from "react"
import {
  browserCapture,
  closeBrowserCamera,
  controlsOf,
  faultOf,
  openBrowserCamera,
  type TrackControls,
} from "@/lib/camera/browser-capture"
import type { CameraFeedProps } from "@/lib/camera/camera-device"

const FILL = { position: "absolute", width: "100%", height: "100%", objectFit: "cover" } as const

/**
 * A plain video element. expo-camera's has no say over the resolution, mirrors a laptop's
 * picture, and leaves the camera on if it is unmounted while starting.
 */
export function CameraFeed({ torch, onReady, onFault }: CameraFeedProps) {
  const video = useRef<HTMLVideoElement>(null)
  const track = useRef<MediaStreamTrack>(null)
  const [controls, setControls] = useState<TrackControls>()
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
        track.current = opened
      },
      (error: unknown) => wanted && fail(faultOf(error)),
    )
    return () => {
      wanted = false
      opening.then(closeBrowserCamera, () => {})
    }
  }, [])

  useEffect(() => {
    controls?.setTorch(torch)
  }, [controls, torch])

  // Chrome on Android learns what a camera can do only once it is running.
  function announce(playing: HTMLVideoElement) {
    if (!track.current) return
    const found = controlsOf(track.current)
    setControls(found)
    onReady(browserCapture(playing, found))
  }

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      style={FILL}
      onLoadedData={({ currentTarget }) => announce(currentTarget)}
    />
  )
}
