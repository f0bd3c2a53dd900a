import { useEffect, useMemo } from "react"
import { boxLimitsIn, type Covered, shapeBoxFor } from "@/lib/camera/detection-box"
import { fitBox } from "@/lib/geometry/box"
import type { Rect, Size } from "@/lib/geometry/rect"
import { useStoredBox } from "@/stores/detection-box"
import { useLivePrint } from "@/stores/live-print"
import { useModes } from "@/stores/modes"

const setBox = (box: Rect) => useStoredBox.setState({ box })

/** The remembered box, fitted to this preview. It turns when another direction is chosen. */
export function useDetectionBox(preview: Size, { top, bottom }: Covered) {
  const stored = useStoredBox((state) => state.box)
  const limits = useMemo(() => boxLimitsIn(preview, { top, bottom }), [preview, top, bottom])
  const box = useMemo(() => fitBox(stored, limits), [stored, limits])
  useEffect(
    () =>
      useModes.subscribe(({ direction }, before) => {
        if (direction === before.direction) return
        const lines = useLivePrint.getState().settled?.blocks ?? []
        setBox(shapeBoxFor(direction, box, preview, lines))
      }),
    [box, preview],
  )
  return { box, limits, setBox }
}
