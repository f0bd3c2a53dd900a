import { StyleSheet } from "react-native"
import Animated, { type DerivedValue, useAnimatedProps } from "react-native-reanimated"
import Svg, { Path } from "react-native-svg"
import type { Rect } from "@/lib/geometry/rect"
import { roundedPath } from "@/lib/geometry/svg-path"

const AnimatedPath = Animated.createAnimatedComponent(Path)

const RADIUS = 6
const HANDLE_LENGTH = 16
/** Larger than any screen. */
const EVERYWHERE = "M0 0H9999V9999H0Z"

/** A bracket on each corner, and a bar on each edge that has room for one. */
function handlesOf({ x, y, w, h }: Rect): string {
  "worklet"
  const arm = Math.max(RADIUS, Math.min(HANDLE_LENGTH, w / 3, h / 3))
  const bar = HANDLE_LENGTH
  let path = ""
  for (const side of [0, 1]) {
    const edgeX = x + side * w
    const inwardX = 1 - 2 * side
    for (const end of [0, 1]) {
      const edgeY = y + end * h
      const inwardY = 1 - 2 * end
      path += `M${edgeX} ${edgeY + inwardY * arm}V${edgeY + inwardY * RADIUS}`
      path += `Q${edgeX} ${edgeY} ${edgeX + inwardX * RADIUS} ${edgeY}H${edgeX + inwardX * arm}`
    }
    if (w > 5 * bar) path += `M${x + (w - bar) / 2} ${y + side * h}h${bar}`
    if (h > 5 * bar) path += `M${edgeX} ${y + (h - bar) / 2}v${bar}`
  }
  return path
}

type Props = {
  /** In points. */
  box: DerivedValue<Rect>
}

/** The box's outline and handles, with everything outside it dimmed. */
export function BoxDrawing({ box }: Props) {
  const shade = useAnimatedProps(() => ({ d: EVERYWHERE + roundedPath(box.get(), RADIUS) }))
  const outline = useAnimatedProps(() => ({ d: roundedPath(box.get(), RADIUS) }))
  const handles = useAnimatedProps(() => ({ d: handlesOf(box.get()) }))
  const handleEdges = useAnimatedProps(() => ({ d: handlesOf(box.get()) }))
  const line = { fill: "none", strokeLinecap: "round" } as const
  return (
    <Svg width="100%" height="100%" style={styles.drawing} aria-hidden>
      <AnimatedPath animatedProps={shade} fill="black" fillOpacity={0.45} fillRule="evenodd" />
      <AnimatedPath animatedProps={outline} {...line} stroke="white" strokeOpacity={0.8} />
      {/* A dark edge keeps the handles visible on white paper. */}
      <AnimatedPath animatedProps={handleEdges} {...line} stroke="#0005" strokeWidth={6} />
      <AnimatedPath animatedProps={handles} {...line} stroke="white" strokeWidth={4} />
    </Svg>
  )
}

const styles = StyleSheet.create({ drawing: { position: "absolute", pointerEvents: "none" } })
