import { useState } from "react"
import { type DerivedValue, useAnimatedReaction } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"
import { Pressable } from "./pressable"
import { Text } from "./text"

const STOPS = [1, 2, 4, 8]

type Props = { zoom: DerivedValue<number>; onZoom: (zoom: number) => void }

/** Shows the zoom factor over a picture. A tap goes to the next stop, for those who cannot pinch. */
export function ZoomButton({ zoom, onZoom }: Props) {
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
      onPress={() => onZoom(STOPS.find((stop) => stop > factor) ?? STOPS[0])}
      className="h-11 min-w-11 items-center justify-center rounded-full bg-black/60 px-2 active:opacity-60"
    >
      <Text maxFontSizeMultiplier={1.6} className="font-semibold text-sm text-white">
        {factor}×
      </Text>
    </Pressable>
  )
}
