import { useEffect, useRef, useState } from "react"
import type { FrameSource } from "@/lib/camera/frame-source"
import type { Framing } from "@/lib/geometry/preview"
import { tapFeedback } from "@/lib/haptics"
import { discardFile } from "@/lib/pictures/files"
import { showToast } from "@/lib/toast"
import { openInEditor } from "@/stores/capture"

export function useShutter(source: FrameSource | null, framing: Framing | null) {
  const [busy, setBusy] = useState(false)
  const latestSource = useRef(source)
  useEffect(() => {
    latestSource.current = source
    setBusy(false)
  }, [source])

  async function press() {
    if (!source || !framing || busy) return
    tapFeedback()
    setBusy(true)
    const photo = await source.takePhoto(framing).catch(() => null)
    // The camera has been released, so the user is elsewhere by now.
    if (latestSource.current !== source) return photo && discardFile(photo.imageUri)
    setBusy(false)
    if (photo) openInEditor({ ...photo, source: "photo", zoom: framing.zoom })
    else showToast("The photo could not be taken. Try again.")
  }

  return { ready: source !== null, busy, press }
}
