import { Image, PixelRatio, StyleSheet } from "react-native"
import Animated, { type DerivedValue, useAnimatedStyle } from "react-native-reanimated"
import type { Rect } from "@/lib/geometry/rect"
import type { Turn } from "@/lib/geometry/turn"
import type { Picture } from "@/lib/pictures/picture"
import { sizeForRecognition } from "@/lib/pictures/pixels"

type Props = { picture: Picture; turn: Turn; frame: DerivedValue<Rect> }

/**
 * Laid out at the size of its pixels and scaled from there. Phones decode an image for the size
 * of its view, so one laid out to fit the screen would be a blur at 8×.
 */
export function ZoomedPicture({ picture, turn, frame }: Props) {
  const pixels = sizeForRecognition(picture.size)
  const width = pixels.width / PixelRatio.get()
  const height = pixels.height / PixelRatio.get()
  const placement = useAnimatedStyle(() => {
    const { x, y, w, h } = frame.get()
    const sideways = turn % 180 !== 0
    return {
      transform: [
        { translateX: x + (w - width) / 2 },
        { translateY: y + (h - height) / 2 },
        { rotate: `${turn}deg` },
        { scaleX: (sideways ? h : w) / width },
        { scaleY: (sideways ? w : h) / height },
      ],
    }
  })
  return (
    <Animated.View testID="picture" style={[styles.sheet, { width, height }, placement]}>
      <Image
        accessible
        aria-label="The picture to read"
        source={{ uri: picture.previewUri }}
        resizeMode="stretch"
        resizeMethod="none"
        fadeDuration={0}
        style={{ width, height }}
      />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  // Both black and white print show on grey, where a picture is transparent.
  sheet: { position: "absolute", backgroundColor: "#b4b4bb", pointerEvents: "none" },
})
