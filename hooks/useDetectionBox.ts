import { useEffect, useMemo } from "react"
import { boxLimitsIn, type Covered, shapeBoxFor } from "@/lib/camera/detection-box"
import { fitBox } from "@/lib/geometry/box"
import type { Rect, Size } from "@/lib/geometry/rect"
import { useStoredBox } from "@/stores/detection-box"
import { useReadingChoices } from "@/stores/reading-choices"

const setBox = (box: Rect) => useStoredBox.setState({ box })

/** The remembered box, fitted to this preview and turned to suit the chosen direction. */
export function useDetectionBox(preview: Size, { top, bottom }: Covered) {
  const direction = useReadingChoices((choices) => choices.direction)
  const { box: stored, shapedFor } = useStoredBox()
  const limits = useMemo(() => boxLimitsIn(preview, { top, bottom }), [preview, top, bottom])
  const box = useMemo(
    () =>
      fitBox(direction === shapedFor ? stored : shapeBoxFor(direction, stored, preview), limits),
    [direction, shapedFor, stored, preview, limits],
  )
  useEffect(() => {
    if (direction !== shapedFor) useStoredBox.setState({ box, shapedFor: direction })
  }, [box, direction, shapedFor])
  return { box, limits, setBox }
}
