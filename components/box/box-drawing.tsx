import { StyleSheet, View, type ViewStyle } from "react-native"
import Animated, { type DerivedValue, useAnimatedStyle } from "react-native-reanimated"
import Svg, { Path } from "react-native-svg"
import type { Rect } from "@/lib/geometry/rect"

const RADIUS = 6
const HANDLE_LENGTH = 16
/** How far a handle's stroke reaches from the box's edge. */
const HALF_STROKE = 3
const CORNER_SIZE = HANDLE_LENGTH + 2 * HALF_STROKE
/** Larger than any screen. */
const FAR = 4000
/** A dark edge keeps the handles visible on white paper. */
const EDGE_COLOUR = "#0005"

const BRACKET = `M0 ${HANDLE_LENGTH}V${RADIUS}Q0 0 ${RADIUS} 0H${HANDLE_LENGTH}`

/** Above, below and to each side of the box. */
const SHADES: ViewStyle[] = [
  { bottom: "100%", height: FAR, left: -FAR, right: -FAR },
  { top: "100%", height: FAR, left: -FAR, right: -FAR },
  { right: "100%", width: FAR, top: 0, bottom: 0 },
  { left: "100%", width: FAR, top: 0, bottom: 0 },
]

/** The top left corner, and its mirror images. */
const CORNERS: ViewStyle[] = [
  { left: 0, top: 0 },
  { right: 0, top: 0, transform: [{ scaleX: -1 }] },
  { left: 0, bottom: 0, transform: [{ scaleY: -1 }] },
  { right: 0, bottom: 0, transform: [{ scale: -1 }] },
]

function Bracket() {
  const line = { d: BRACKET, fill: "none", strokeLinecap: "round" } as const
  const viewBox = `${-HALF_STROKE} ${-HALF_STROKE} ${CORNER_SIZE} ${CORNER_SIZE}`
  return (
    <Svg width={CORNER_SIZE} height={CORNER_SIZE} viewBox={viewBox} style={styles.place}>
      <Path {...line} stroke={EDGE_COLOUR} strokeWidth={2 * HALF_STROKE} />
      <Path {...line} stroke="white" strokeWidth={2 * HALF_STROKE - 2} />
    </Svg>
  )
}

type Props = {
  /** In points. */
  box: DerivedValue<Rect>
}

/** A bar on each of the two edges that have this length, if they have room for one. */
function Bars({ box, along }: Props & { along: "w" | "h" }) {
  const shown = useAnimatedStyle(() => ({ opacity: box.get()[along] > 5 * HANDLE_LENGTH ? 1 : 0 }))
  const size = along === "w" ? { width: CORNER_SIZE } : { height: CORNER_SIZE }
  const flexDirection = along === "w" ? "column" : "row"
  return (
    <Animated.View style={[styles.handles, styles.bars, { flexDirection }, shown]}>
      <View style={[styles.bar, size]} />
      <View style={[styles.bar, size]} />
    </Animated.View>
  )
}

/**
 * The box's outline and handles, with everything outside it dimmed. Only the corners are SVG, and
 * they never change: Android redraws an SVG into a bitmap of its whole size.
 */
export function BoxDrawing({ box }: Props) {
  const place = useAnimatedStyle(() => {
    const { x, y, w, h } = box.get()
    // Between whole points a browser would show seams in the shade.
    const [left, top] = [Math.round(x), Math.round(y)]
    return { left, top, width: Math.round(x + w) - left, height: Math.round(y + h) - top }
  })
  return (
    <Animated.View aria-hidden style={[styles.place, place]}>
      {SHADES.map((shade) => (
        <View key={Object.keys(shade).join()} style={[styles.shade, shade]} />
      ))}
      <View style={styles.outline} />
      <View style={styles.handles}>
        {CORNERS.map((corner) => (
          <View key={Object.keys(corner).join()} style={[styles.corner, corner]}>
            <Bracket />
          </View>
        ))}
      </View>
      <Bars box={box} along="w" />
      <Bars box={box} along="h" />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  place: { position: "absolute", pointerEvents: "none" },
  shade: { position: "absolute", backgroundColor: "#00000073" },
  outline: {
    position: "absolute",
    inset: -1,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: "#fffc",
  },
  handles: { position: "absolute", inset: -HALF_STROKE },
  // On a small box the brackets are cut short, so that they do not meet.
  corner: {
    position: "absolute",
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    maxWidth: "40%",
    maxHeight: "40%",
    overflow: "hidden",
  },
  bars: { alignItems: "center", justifyContent: "space-between" },
  bar: {
    width: 2 * HALF_STROKE,
    height: 2 * HALF_STROKE,
    borderWidth: 1,
    borderRadius: HALF_STROKE,
    borderColor: EDGE_COLOUR,
    backgroundColor: "white",
  },
})
