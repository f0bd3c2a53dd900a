import { useEffect, useMemo, useState } from "react"
import { useDerivedValue } from "react-native-reanimated"
import { AdjustableBox } from "@/components/box/adjustable-box"
import { useDetectionBox } from "@/hooks/useDetectionBox"
import type { PreviewZoom } from "@/hooks/usePreviewZoom"
import type { Covered } from "@/lib/camera/detection-box"
import { type Grip, MIDDLE } from "@/lib/geometry/box"
import type { Framing } from "@/lib/geometry/preview"
import { placeInside, type Rect, type Size } from "@/lib/geometry/rect"
import { FoundLines } from "./found-lines"

/** A drag outside the box moves it too, so that the finger need not cover the print. */
function moveFromAnywhere(touched: Grip | null): Grip {
  "worklet"
  return touched ?? MIDDLE
}

type Props = {
  preview: Size
  covered: Covered
  zoom: PreviewZoom
  lines: Rect[]
  /** Null while the box or the zoom is being changed. */
  onFraming: (framing: Framing | null) => void
}

/** The detection box over the preview, with the gestures that aim it. */
export function AimingLayer({ preview, covered, zoom, lines, onFraming }: Props) {
  const { box, limits, setBox } = useDetectionBox(preview, covered)
  const [dragging, setDragging] = useState(false)
  const { settled } = zoom
  useEffect(
    () => onFraming(dragging || settled === null ? null : { preview, box, zoom: settled }),
    [onFraming, dragging, settled, preview, box],
  )

  const frame = useMemo(() => ({ x: 0, y: 0, w: preview.width, h: preview.height }), [preview])
  return (
    <AdjustableBox
      label="Detection box"
      frame={useDerivedValue(() => frame)}
      limits={useDerivedValue(() => limits)}
      box={box}
      onChange={setBox}
      onDragging={setDragging}
      chooseGrip={moveFromAnywhere}
      alongside={zoom.pinch}
    >
      <FoundLines box={placeInside(frame, box)} lines={lines} />
    </AdjustableBox>
  )
}
