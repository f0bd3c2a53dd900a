import { useId } from "react"
import { View } from "react-native"
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg"
import { usePalette } from "@/hooks/usePalette"

/** Fades the foot of its parent into the page, to show that the content goes on. */
export function BottomFade({ height }: { height: number }) {
  const { page } = usePalette()
  const id = useId()
  return (
    <View aria-hidden className="pointer-events-none absolute inset-x-0 bottom-0">
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={page} stopOpacity={0.3} />
            <Stop offset="1" stopColor={page} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${id})`} />
      </Svg>
    </View>
  )
}
