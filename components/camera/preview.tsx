import { useKeepAwake } from "expo-keep-awake"
import { StatusBar } from "expo-status-bar"
import { StyleSheet } from "react-native"
import Animated, { type DerivedValue, useAnimatedStyle } from "react-native-reanimated"
import type { Camera } from "@/hooks/useCamera"
import { CameraFeed } from "./camera-feed"

type Props = { camera: Camera; torch: boolean; zoom: DerivedValue<number> }

/** The running camera's picture. It is enlarged only where the camera cannot zoom. */
export function Preview({ camera, torch, zoom }: Props) {
  // A browser may refuse the wake lock, and then objects to its release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  const enlarges = camera.source?.zoom === null
  const enlarged = useAnimatedStyle(() => ({ transform: [{ scale: enlarges ? zoom.get() : 1 }] }))
  return (
    <Animated.View testID="preview" style={[StyleSheet.absoluteFill, enlarged]}>
      <StatusBar style="light" />
      <CameraFeed torch={torch} onReady={camera.onReady} onFault={camera.onFault} />
    </Animated.View>
  )
}
