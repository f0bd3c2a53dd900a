import { useState } from "react"
import { type DerivedValue, useAnimatedReaction } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"
import { MOST_ZOOM } from "@/lib/geometry/zoom"
import { Pressable } from "./pressable"
import { Text } from "./text"

const STOPS = [2, 4]

/** After the most that there is, zooming starts over. */
function nextStop(factor: number, max: number): number {
  if (factor >= Math.floor(max * 10) / 10) return 1
  return Math.min(max, STOPS.find((stop) => stop > factor) ?? max)
}

type Props = { zoom: DerivedValue<number>; max?: number; onZoom: (zoom: number) => void }

/** Shows the zoom factor over a picture. A tap goes to the next stop, for those who cannot pinch. */
export function ZoomButton({ zoom, max = MOST_ZOOM, onZoom }: Props) {
  const [factor, setFactor] = useState(1)
  useAnimatedReaction(
    () => Math.round(zoom.get() * 10) / 10,
    (now, before) => {
      if (now !== before) scheduleOnRN(setFactor, now)
    },
  )
  return (
    <Pressable
      repeatable
      role="button"
      aria-label={`Zoom, ${factor}×`}
      onPress={() => onZoom(nextStop(factor, max))}
      className="h-11 min-w-11 items-center justify-center rounded-full bg-black/60 px-2 active:opacity-60"
    >
      <Text maxFontSizeMultiplier={1.6} className="font-semibold text-sm text-white">
        {factor}×
      </Text>
    </Pressable>
  )
}
