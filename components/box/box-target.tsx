import { type AccessibilityActionEvent, View } from "react-native"
import Animated, { type DerivedValue, useAnimatedStyle } from "react-native-reanimated"
import type { Rect } from "@/lib/geometry/rect"

const STEP = 0.05

/** What a screen reader offers in place of dragging, as changes to the box in fractions. */
const ACTIONS = [
  { name: "left", label: "Move left", x: -STEP },
  { name: "right", label: "Move right", x: STEP },
  { name: "up", label: "Move up", y: -STEP },
  { name: "down", label: "Move down", y: STEP },
  { name: "wider", label: "Make wider", x: -STEP, w: 2 * STEP },
  { name: "narrower", label: "Make narrower", x: STEP, w: -2 * STEP },
  { name: "taller", label: "Make taller", y: -STEP, h: 2 * STEP },
  { name: "shorter", label: "Make shorter", y: STEP, h: -2 * STEP },
]

/** Tells a mouse what it would take hold of. Corners come last, to lie over the edges. */
const CURSOR_ZONES = [
  "inset-0 web:cursor-move",
  "-top-5 inset-x-0 h-8 web:cursor-ns-resize",
  "-bottom-5 inset-x-0 h-8 web:cursor-ns-resize",
  "-left-5 inset-y-0 w-8 web:cursor-ew-resize",
  "-right-5 inset-y-0 w-8 web:cursor-ew-resize",
  "-top-5 -left-5 h-8 w-8 web:cursor-nwse-resize",
  "-right-5 -bottom-5 h-8 w-8 web:cursor-nwse-resize",
  "-top-5 -right-5 h-8 w-8 web:cursor-nesw-resize",
  "-bottom-5 -left-5 h-8 w-8 web:cursor-nesw-resize",
]

type Props = {
  label: string
  /** In points. */
  box: DerivedValue<Rect>
  onNudge: (change: Partial<Rect>) => void
}

/** The box as screen readers and a mouse meet it. */
export function BoxTarget({ label, box, onNudge }: Props) {
  const place = useAnimatedStyle(() => {
    const { x, y, w, h } = box.get()
    return { position: "absolute", left: x, top: y, width: w, height: h }
  })
  const act = ({ nativeEvent }: AccessibilityActionEvent) =>
    onNudge(ACTIONS.find(({ name }) => name === nativeEvent.actionName) ?? {})
  return (
    <Animated.View
      accessible
      role="group"
      aria-label={label}
      accessibilityActions={ACTIONS.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={act}
      style={place}
    >
      {CURSOR_ZONES.map((zone) => (
        <View key={zone} className={`absolute ${zone}`} />
      ))}
    </Animated.View>
  )
}
