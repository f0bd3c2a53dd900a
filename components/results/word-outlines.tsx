import { memo } from "react"
import { StyleSheet, View } from "react-native"
import Animated, { type DerivedValue, useAnimatedStyle } from "react-native-reanimated"
import { placeInside, type Rect, type Size } from "@/lib/geometry/rect"
import type { Mode } from "@/lib/lookup/core/types"
import type { Outline } from "@/lib/results/outlines"
import { cn } from "@/lib/theme/cn"

/** In shares of the print's size, so that outlines look the same at every zoom. */
const SHAPE = { gapBetweenWords: 0.04, margin: 0.1, radius: 0.18, stroke: 0.035 }
/** In points: the picked word's stroke and its white edge, which lie outside the print. */
const PICKED_STROKE = 2
const PICKED_EDGE = 1
/** Words are laid out once on a sheet this wide, and scaled down, so that they stay sharp. */
const SHEET_WIDTH = 4000

const INKS = {
  word: { found: "border-word/75 bg-word/10", picked: "border-word bg-word/20" },
  kanji: { found: "border-kanji/75 bg-kanji/10", picked: "border-kanji bg-kanji/20" },
}

function shapeOf({ box, vertical }: Outline, frame: Rect, spread = 0) {
  "worklet"
  const { x, y, w, h } = placeInside(frame, box)
  const size = Math.min(w, h)
  const growX = spread + size * (vertical ? SHAPE.margin : -SHAPE.gapBetweenWords)
  const growY = spread + size * (vertical ? -SHAPE.gapBetweenWords : SHAPE.margin)
  const place = { left: x - growX, top: y - growY, width: w + 2 * growX, height: h + 2 * growY }
  return { place, size }
}

type OutlineProps = {
  mode: Mode
  /** Where the picture stands on screen, in points. */
  frame: DerivedValue<Rect>
}

/** Drawn in screen space, to keep its stroke at any zoom. Its white edge shows on a dark sign. */
function PickedOutline({ outline, mode, frame }: OutlineProps & { outline: Outline }) {
  const place = useAnimatedStyle(
    () => shapeOf(outline, frame.get(), PICKED_STROKE + PICKED_EDGE).place,
    [outline],
  )
  return (
    <Animated.View testID="lit-word" aria-hidden style={[styles.picked, place]}>
      <View
        className={cn("flex-1 rounded-[5px]", INKS[mode].picked)}
        style={{ borderWidth: PICKED_STROKE }}
      />
    </Animated.View>
  )
}

export function PickedOutlines({ lit, ...props }: OutlineProps & { lit: Outline[] }) {
  // By their order, so that a view follows its word from frame to frame.
  const ordered = lit.map((outline, order) => ({ outline, order }))
  return ordered.map(({ outline, order }) => (
    <PickedOutline key={order} outline={outline} {...props} />
  ))
}

type SheetProps = OutlineProps & { all: Outline[]; picture: Size }

/** Plain views under one transform: Android would draw an SVG afresh at every move. */
const OutlineSheet = memo(function OutlineSheet({ all, mode, picture, frame }: SheetProps) {
  const sheet = { x: 0, y: 0, w: SHEET_WIDTH, h: (SHEET_WIDTH * picture.height) / picture.width }
  const placement = useAnimatedStyle(() => {
    const { x, y, w } = frame.get()
    return { transform: [{ translateX: x }, { translateY: y }, { scale: w / SHEET_WIDTH }] }
  })
  return (
    <Animated.View
      aria-hidden
      style={[styles.sheet, { width: sheet.w, height: sheet.h }, placement]}
    >
      {all.map((outline) => {
        const { place, size } = shapeOf(outline, sheet)
        const border = { borderRadius: size * SHAPE.radius, borderWidth: size * SHAPE.stroke }
        return (
          <View
            key={`${place.left} ${place.top}`}
            className={cn("absolute", INKS[mode].found)}
            style={[place, border]}
          />
        )
      })}
    </Animated.View>
  )
})

/** Every word of a picture, with the picked one lit. */
export function WordOutlines({ lit, ...sheet }: SheetProps & { lit: Outline[] }) {
  return (
    <>
      <OutlineSheet {...sheet} />
      <PickedOutlines lit={lit} mode={sheet.mode} frame={sheet.frame} />
    </>
  )
}

const styles = StyleSheet.create({
  sheet: { position: "absolute", pointerEvents: "none", transformOrigin: "left top" },
  picked: {
    position: "absolute",
    pointerEvents: "none",
    borderColor: "white",
    borderWidth: PICKED_EDGE,
    borderRadius: 6,
  },
})
