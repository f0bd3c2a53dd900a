import { useId } from "react"
import {
  type GestureResponderEvent,
  // biome-ignore lint/style/noRestrictedImports: this is the one place that wraps it
  Pressable as Plain,
  type PressableProps as PlainProps,
} from "react-native"
import { isSlip, type Tap } from "@/lib/double-tap"

export type PressableProps = PlainProps & {
  /** A quick second tap on this same control means something, as on a zoom button. */
  repeatable?: boolean
}

/**
 * By the touch's own clock, since drawing a new screen can hold the second tap up. A press from a
 * keyboard or a screen reader has no place.
 */
function tapOf(event: GestureResponderEvent | undefined, target: string): Tap | undefined {
  if (!event?.nativeEvent.pageX) return undefined
  const { pageX: x, pageY: y, timestamp } = event.nativeEvent
  return { x, y, at: timestamp ?? event.timeStamp, target }
}

/** Everything that can be pressed. It ignores the second tap of a double tap. */
export function Pressable({ onPress, repeatable = false, ...props }: PressableProps) {
  const id = useId()
  return (
    <Plain
      {...props}
      onPress={(event) => {
        const tap = tapOf(event, id)
        if (!tap || !isSlip(tap, { repeatable })) onPress?.(event)
      }}
    />
  )
}
