import { useLayoutEffect } from "react"
import { useWindowDimensions } from "react-native"
import { Gesture } from "react-native-gesture-handler"
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"

/** Sideways movement, in points, that tells a swipe from a tap or a scroll. */
const SLOP = 12
const FAR_ENOUGH = 96
/** A flick counts as far as it would glide in this many seconds. */
const GLIDE = 0.05
const SLIDE = { duration: 160 }

/** Lets a row be swiped off to the left. It comes back if `remove` says that it failed. */
export function useSwipeAway(id: string, remove: () => Promise<boolean>) {
  const { width } = useWindowDimensions()
  const offset = useSharedValue(0)

  // biome-ignore lint/correctness/useExhaustiveDependencies: the list reuses a row that was swiped away for another item
  useLayoutEffect(() => offset.set(0), [offset, id])

  async function leave() {
    offset.set(withTiming(-width, SLIDE))
    if (!(await remove())) offset.set(withTiming(0, SLIDE))
  }

  const gesture = Gesture.Pan()
    .activeOffsetX(-SLOP)
    .failOffsetY([-SLOP, SLOP])
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX, velocityX }, released) => {
      if (released && translationX + velocityX * GLIDE < -FAR_ENOUGH) scheduleOnRN(leave)
      else offset.set(withTiming(0, SLIDE))
    })

  return {
    gesture,
    frontStyle: useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] })),
    behindStyle: useAnimatedStyle(() => ({ opacity: offset.get() < 0 ? 1 : 0 })),
    /** A browser follows a drag with the mouse by a click, which must not open the row. */
    isAtRest: () => offset.get() === 0,
  }
}
