import { View } from "react-native"
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated"
import { cn } from "@/lib/theme/cn"

const TRAVEL = 20

/** How a switch looks. The row that holds it is the control, which makes a far larger target. */
export function SwitchMark({ on }: { on: boolean }) {
  const slide = useAnimatedStyle(
    () => ({ transform: [{ translateX: withTiming(on ? TRAVEL : 0, { duration: 200 }) }] }),
    [on],
  )
  return (
    <View className={cn("w-12 rounded-full p-0.5", on ? "bg-main" : "bg-muted/70")}>
      <Animated.View style={slide}>
        <View className="h-6 w-6 rounded-full bg-page" />
      </Animated.View>
    </View>
  )
}
