import { StyleSheet } from "react-native"
import Animated, { type DerivedValue, useAnimatedProps } from "react-native-reanimated"
import Svg, { Path } from "react-native-svg"
import { usePalette } from "@/hooks/usePalette"
import type { Outline } from "@/lib/editor/outlines"
import { placeInside, type Rect } from "@/lib/geometry/rect"
import { roundedPath } from "@/lib/geometry/svg-path"
import type { Mode } from "@/lib/lookup/core/types"

const AnimatedPath = Animated.createAnimatedComponent(Path)

/** In shares of the print's size, so that outlines look the same at every zoom. */
const SHAPE = { gapBetweenWords: 0.04, margin: 0.1, radius: 0.18 }

function pathOf(outlines: Outline[], frame: Rect): string {
  "worklet"
  let path = ""
  for (const { box, vertical } of outlines) {
    const { x, y, w, h } = placeInside(frame, box)
    const size = Math.min(w, h)
    const growX = size * (vertical ? SHAPE.margin : -SHAPE.gapBetweenWords)
    const growY = size * (vertical ? -SHAPE.gapBetweenWords : SHAPE.margin)
    const drawn = { x: x - growX, y: y - growY, w: w + 2 * growX, h: h + 2 * growY }
    path += roundedPath(drawn, size * SHAPE.radius)
  }
  // Phones keep the old shape when given an empty path.
  return path || "M0 0"
}

type Props = { all: Outline[]; lit: Outline[]; mode: Mode; frame: DerivedValue<Rect> }

/** Drawn in screen space rather than scaled with the picture, to stay sharp and thin. */
export function WordOutlines({ all, lit, mode, frame }: Props) {
  const accent = usePalette()[mode]
  const allShapes = useAnimatedProps(() => ({ d: pathOf(all, frame.get()) }), [all])
  const litShapes = useAnimatedProps(() => ({ d: pathOf(lit, frame.get()) }), [lit])
  const litEdges = useAnimatedProps(() => ({ d: pathOf(lit, frame.get()) }), [lit])
  const ink = { fill: accent, stroke: accent }
  return (
    <Svg width="100%" height="100%" style={styles.drawing} aria-hidden>
      <AnimatedPath animatedProps={allShapes} {...ink} fillOpacity={0.08} strokeOpacity={0.75} />
      {/* A white edge keeps the lit word visible on a dark sign. */}
      <AnimatedPath animatedProps={litEdges} fill="none" stroke="white" strokeWidth={4.5} />
      <AnimatedPath
        testID="lit-word"
        animatedProps={litShapes}
        {...ink}
        fillOpacity={0.25}
        strokeWidth={2.5}
      />
    </Svg>
  )
}

const styles = StyleSheet.create({ drawing: { position: "absolute", pointerEvents: "none" } })
