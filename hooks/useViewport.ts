import { useEffect, useEffectEvent, useMemo, useState } from "react"
import type { LayoutChangeEvent } from "react-native"
import { useDerivedValue, useSharedValue } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { STAGE_MARGINS } from "@/lib/editor/tuning"
import { cropLimits, frameOf, framing, type Stage, type Viewport } from "@/lib/editor/viewport"
import { type Rect, type Size, WHOLE } from "@/lib/geometry/rect"

export type ViewportControl = ReturnType<typeof useViewport>

/** The zoom and pan of a picture, kept on the UI thread. It starts, and turns, zoomed to the crop. */
export function useViewport(picture: Size, crop: Rect) {
  const { top } = useSafeAreaInsets()
  const [area, setArea] = useState<Rect | null>(null)
  const stage: Stage = useMemo(() => ({ picture, area: area ?? WHOLE }), [picture, area])
  const viewport = useSharedValue<Viewport>({ zoom: 1, x: 0.5, y: 0.5 })
  const frame = useDerivedValue(() => frameOf(stage, viewport.get()), [stage])
  const limits = useDerivedValue(() => cropLimits(frame.get(), crop), [crop])

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const [x, y] = [STAGE_MARGINS.side, STAGE_MARGINS.top + top]
    const [w, h] = [layout.width - 2 * x, layout.height - y - STAGE_MARGINS.bottom]
    // A browser lays a screen out at no size while another covers it.
    if (w <= 0 || h <= 0) return
    const measured = { x, y, w, h }
    if (!area) viewport.set(framing({ picture, area: measured }, crop))
    setArea(measured)
  }

  const frameCrop = useEffectEvent((picture: Size) => {
    if (area) viewport.set(framing({ picture, area }, crop))
  })
  useEffect(() => frameCrop(picture), [picture])

  return { measured: area !== null, stage, viewport, frame, limits, onLayout }
}
