import { type ReactNode, useEffect } from "react"
import { View } from "react-native"
import {
  type ComposedGesture,
  Gesture,
  GestureDetector,
  type GestureType,
} from "react-native-gesture-handler"
import { type DerivedValue, useDerivedValue, useSharedValue } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"
import { type BoxLimits, dragBox, fitBox, type Grip, gripAt } from "@/lib/geometry/box"
import { overlapOf, type Point, placeInside, type Rect } from "@/lib/geometry/rect"
import { BoxDrawing } from "./box-drawing"
import { BoxTarget } from "./box-target"

/** Less than this is a tap, or the first finger of a pinch. */
const DRAG_STARTS_AFTER = 4

type Props = {
  /** What a screen reader calls it. */
  label: string
  /** Where the picture stands in this view, in points. It may move and grow. */
  frame: DerivedValue<Rect>
  /** In fractions of the frame, as are the limits. Only its part within the bounds is current. */
  box: Rect
  limits: DerivedValue<BoxLimits>
  /** Called when the finger lifts. Until then the box moves on the UI thread alone. */
  onChange: (box: Rect) => void
  onDragging?: (dragging: boolean) => void
  /** A worklet that may change what a touch has taken hold of; null leaves the box alone. */
  chooseGrip?: (touched: Grip | null) => Grip | null
  /** A worklet for a drag that holds no part of the box, given each step in points. */
  onDragElsewhere?: (step: Point) => void
  /** Gestures on the same surface, such as a pinch. */
  alongside: GestureType | ComposedGesture
  /** Drawn under the dimming. */
  children?: ReactNode
}

/** Fills its parent with a box that one finger moves, or resizes by a corner or an edge. */
export function AdjustableBox(props: Props) {
  const { frame, box, limits, onChange, onDragging, chooseGrip, onDragElsewhere } = props
  const current = useSharedValue(box)
  const inView = useDerivedValue(() => {
    const { bounds } = limits.get()
    return overlapOf(current.get(), bounds) ?? bounds
  })
  const onScreen = useDerivedValue(() => placeInside(frame.get(), inView.get()))
  const held = useSharedValue<{ grip: Grip | null; from: Rect; touch: Point } | null>(null)
  useEffect(() => current.set(box), [current, box])

  const drag = Gesture.Pan()
    .withTestId("box-drag")
    .maxPointers(1)
    .minDistance(DRAG_STARTS_AFTER)
    .onBegin(({ x, y }) => {
      const touched = gripAt({ x, y }, onScreen.get())
      const grip = chooseGrip ? chooseGrip(touched) : touched
      held.set({ grip, from: inView.get(), touch: { x, y } })
    })
    .onStart(() => {
      if (held.get()?.grip && onDragging) scheduleOnRN(onDragging, true)
    })
    .onChange(({ x, y, changeX, changeY }) => {
      const hold = held.get()
      if (!hold?.grip) return onDragElsewhere?.({ x: changeX, y: changeY })
      const { w, h } = frame.get()
      const shift = { x: (x - hold.touch.x) / w, y: (y - hold.touch.y) / h }
      current.set(dragBox(hold.from, hold.grip, shift, limits.get()))
    })
    .onEnd((_, finished) => {
      const hold = held.get()
      if (!hold?.grip) return
      // A second finger cancels the drag: it was the start of a pinch.
      if (finished) scheduleOnRN(onChange, current.get())
      else current.set(box)
      if (onDragging) scheduleOnRN(onDragging, false)
    })

  const nudge = ({ x = 0, y = 0, w = 0, h = 0 }) => {
    const from = inView.get()
    onChange(fitBox({ x: from.x + x, y: from.y + y, w: from.w + w, h: from.h + h }, limits.get()))
  }

  return (
    <GestureDetector gesture={Gesture.Simultaneous(drag, props.alongside)}>
      <View collapsable={false} className="absolute inset-0 overflow-hidden">
        {props.children}
        <BoxDrawing box={onScreen} />
        <BoxTarget label={props.label} box={onScreen} onNudge={nudge} />
      </View>
    </GestureDetector>
  )
}
