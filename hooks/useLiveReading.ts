import { useEffect, useState } from "react"
import type { FrameSource } from "@/lib/camera/frame-source"
import type { Framing } from "@/lib/geometry/preview"
import type { Rect } from "@/lib/geometry/rect"
import { createLiveReader } from "@/lib/live/live-reader"
import { FRAME_INTERVAL_MS } from "@/lib/live/tuning"
import { TooMuchText } from "@/lib/ocr/core/too-much-text"
import { recognisePixels } from "@/lib/ocr/recogniser"
import { useLiveLookup } from "@/stores/lookup"
import { useReadingChoices } from "@/stores/reading-choices"
import { useSettings } from "@/stores/settings"

/**
 * Reads the box into the Live panel for as long as it has a source and a framing.
 * Returns the lines that were found, in fractions of the box.
 */
export function useLiveReading(source: FrameSource | null, framing: Framing | null): Rect[] {
  const [read] = useState(createLiveReader)
  const [found, setFound] = useState<{ framing: Framing; lines: Rect[] }>()
  const choices = useReadingChoices()
  const intervalMs = useSettings(({ liveRate }) => FRAME_INTERVAL_MS[liveRate])

  useEffect(() => {
    if (!source || !framing) return
    const lookup = useLiveLookup.getState()
    const run = new AbortController()
    const { signal } = run
    lookup.beginRecognising()
    read({
      intervalMs,
      signal,
      grab: () => source.grabBox(framing),
      recognise(pixels) {
        lookup.beginRecognising()
        return recognisePixels(pixels, choices.direction, { signal })
      },
      onRead({ text, blocks }, verdict) {
        if (verdict === "new") lookup.show(text)
        else lookup.dismissFailure()
        if (verdict !== "other") setFound({ framing, lines: blocks.map(({ box }) => box) })
      },
      onFailure: (error) => lookup.fail(error instanceof TooMuchText ? error.message : undefined),
    })
    return () => {
      run.abort()
      lookup.settle()
    }
  }, [read, source, framing, choices, intervalMs])

  return found?.framing === framing ? found.lines : []
}
