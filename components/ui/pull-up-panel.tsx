import { type ReactNode, useEffect } from "react"
import { View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"
import { useBackButton } from "@/hooks/useBackButton"
import { clamp } from "@/lib/numbers"
import { Pressable } from "./pressable"

/** The panel's rounded top, which lies over whatever is above it. */
export const PANEL_LIP = 20
/** How far above the panel's content its handle's target reaches. */
export const PANEL_REACH = PANEL_LIP + 20
/** A flick counts as the distance that it would cover in this many seconds. */
const FLICK_SECONDS = 0.2

type Props = {
  /** Beside its picture it fills its column, and has nowhere to rise. */
  beside: boolean
  /** The room that its content takes in the layout. */
  height: number
  /** How much further it rises, over whatever is above it. */
  rise: number
  raised: boolean
  onRaised: (raised: boolean) => void
  children: ReactNode
}

/** A results panel whose handle is dragged or tapped to raise it. */
export function PullUpPanel({ beside, height, rise, raised, onRaised, children }: Props) {
  const lift = useSharedValue(0)
  useEffect(() => lift.set(withTiming(raised ? rise : 0)), [lift, raised, rise])
  useBackButton(raised && !beside, () => onRaised(false))

  const pull = Gesture.Pan()
    .activeOffsetY([-6, 6])
    .onChange(({ changeY }) => lift.set(clamp(lift.get() - changeY, 0, rise)))
    .onEnd(({ velocityY }) => {
      const up = lift.get() - velocityY * FLICK_SECONDS > rise / 2
      lift.set(withTiming(up ? rise : 0))
      scheduleOnRN(onRaised, up)
    })
  const place = useAnimatedStyle(() => ({ height: height + lift.get(), marginTop: -lift.get() }))

  if (beside) return <View className="flex-1 pt-3">{children}</View>
  return (
    <Animated.View style={place}>
      <View className="flex-1 bg-page">{children}</View>
      <GestureDetector gesture={pull}>
        <View
          collapsable={false}
          className="absolute inset-x-0 items-center rounded-t-2xl bg-page"
          style={{ top: -PANEL_LIP, height: PANEL_LIP + 1 }}
        >
          <Pressable
            role="button"
            aria-label={raised ? "Lower the results" : "Raise the results"}
            aria-expanded={raised}
            onPress={() => onRaised(!raised)}
            className="-top-5 h-11 w-28 items-center justify-end pb-3 active:opacity-60"
          >
            <View className="h-1 w-10 rounded-full bg-muted/60" />
          </Pressable>
        </View>
      </GestureDetector>
    </Animated.View>
  )
}
