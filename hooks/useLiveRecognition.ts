import { isEqual } from "es-toolkit/predicate"
import { useEffect, useState } from "react"
import type { FrameSource } from "@/lib/camera/frame-source"
import type { Framing } from "@/lib/geometry/preview"
import { createLiveReader } from "@/lib/live/live-reader"
import { FRAME_INTERVAL_MS, SLOW_AFTER_MS } from "@/lib/live/tuning"
import { TooMuchText } from "@/lib/ocr/core/too-much-text"
import { recognisePixels } from "@/lib/ocr/recogniser"
import { NO_SLIDE, useLivePrint } from "@/stores/live-print"
import { useLiveLookup } from "@/stores/lookup"
import { useModes } from "@/stores/modes"
import { useSettings } from "@/stores/settings"

/** Recognises the box's text into the Live panel for as long as it has a source and a framing. */
export function useLiveRecognition(source: FrameSource | null, framing: Framing | null): void {
  const [read] = useState(createLiveReader)
  const choices = useModes()
  const intervalMs = useSettings(({ liveRate }) => FRAME_INTERVAL_MS[liveRate])

  useEffect(() => {
    if (!source || !framing) return
    const lookup = useLiveLookup.getState()
    const { getState: print, setState: setPrint } = useLivePrint
    const run = new AbortController()
    const { signal } = run

    let slowTimer: ReturnType<typeof setTimeout> | undefined
    function fallBehind() {
      slowTimer ??= setTimeout(() => setPrint({ slow: true }), SLOW_AFTER_MS)
    }
    function catchUp() {
      clearTimeout(slowTimer)
      slowTimer = undefined
      setPrint({ slow: false })
    }

    lookup.beginRecognising()
    if (!isEqual(print().framing, framing)) setPrint({ strayed: true })
    read({
      intervalMs,
      signal,
      grab: () => source.grabBox(framing),
      recognise(pixels, changed) {
        lookup.beginRecognising()
        if (changed) fallBehind()
        const likelyTurn = print().settled?.turn
        return recognisePixels(pixels, choices.direction, { signal, likelyTurn })
      },
      onSlide: (slide) => print().strayed || setPrint({ slide }),
      onRead({ settled, verdict, behind }) {
        if (verdict === "new") lookup.show(settled.text, settled.furigana)
        else lookup.dismissFailure()
        if (verdict === "other") setPrint({ strayed: true })
        else setPrint({ settled, framing, slide: NO_SLIDE, strayed: false })
        if (behind) fallBehind()
        else catchUp()
      },
      onFailure(error) {
        lookup.fail(error instanceof TooMuchText ? error.message : undefined)
        catchUp()
      },
    })
    return () => {
      run.abort()
      catchUp()
      lookup.settle()
    }
  }, [read, source, framing, choices, intervalMs])
}
