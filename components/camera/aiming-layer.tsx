import { useEffect, useMemo, useState } from "react"
import { Gesture } from "react-native-gesture-handler"
import { useDerivedValue } from "react-native-reanimated"
import { AdjustableBox } from "@/components/box/adjustable-box"
import { useDetectionBox } from "@/hooks/useDetectionBox"
import type { PreviewZoom } from "@/hooks/usePreviewZoom"
import type { Covered } from "@/lib/camera/detection-box"
import { type Grip, MIDDLE } from "@/lib/geometry/box"
import type { Framing } from "@/lib/geometry/preview"
import type { Size } from "@/lib/geometry/rect"
import { isOutdated, pickOnPrint, useLivePrint } from "@/stores/live-print"
import { FoundPrint } from "./found-print"

/** In points: a finger that slides further is dragging. */
const TAP_SLIP = 10

/** A drag outside the box moves it too, so that the finger need not cover the print. */
function moveFromAnywhere(touched: Grip | null): Grip {
  "worklet"
  return touched ?? MIDDLE
}

type Props = {
  preview: Size
  covered: Covered
  zoom: PreviewZoom
  /** Null while the box or the zoom is being changed. */
  onFraming: (framing: Framing | null) => void
}

/** The detection box over the preview, with the gestures that aim it. */
export function AimingLayer({ preview, covered, zoom, onFraming }: Props) {
  const { box, limits, setBox } = useDetectionBox(preview, covered)
  const [dragging, setDragging] = useState(false)
  const { settled } = zoom
  useEffect(
    () => onFraming(dragging || settled === null ? null : { preview, box, zoom: settled }),
    [onFraming, dragging, settled, preview, box],
  )

  // What was found stays where it is while the box moves, but not while the zoom changes.
  const current = useLivePrint((print) => print.framing?.zoom === settled && !isOutdated(print))
  const tap = Gesture.Tap()
    .withTestId("preview-tap")
    .maxDistance(TAP_SLIP)
    .enabled(current)
    .runOnJS(true)
    .onEnd(({ x, y }, finished) => finished && pickOnPrint({ x, y }))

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
      alongside={Gesture.Simultaneous(zoom.pinch, tap)}
    >
      {current && <FoundPrint />}
    </AdjustableBox>
  )
}
