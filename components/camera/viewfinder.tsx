import { useKeepAwake } from "expo-keep-awake"
import { StatusBar } from "expo-status-bar"
import Flashlight from "lucide-react-native/icons/flashlight"
import FlashlightOff from "lucide-react-native/icons/flashlight-off"
import { type ReactNode, useRef, useState } from "react"
import { type LayoutChangeEvent, StyleSheet, View } from "react-native"
import Animated, { type DerivedValue, useAnimatedStyle } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { IconButton } from "@/components/ui/icon-button"
import { ZoomButton } from "@/components/ui/zoom-button"
import type { Camera } from "@/hooks/useCamera"
import { usePreviewZoom } from "@/hooks/usePreviewZoom"
import type { Framing } from "@/lib/geometry/preview"
import type { Size } from "@/lib/geometry/rect"
import { AimingLayer } from "./aiming-layer"
import { CameraFeed } from "./camera-feed"
import { TOP_BAR_HEIGHT, TopBar } from "./top-bar"

type PreviewProps = { camera: Camera; torch: boolean; zoom: DerivedValue<number> }

/** The running camera's picture. It is enlarged only where the camera cannot zoom. */
function Preview({ camera, torch, zoom }: PreviewProps) {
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

type Props = {
  camera: Camera
  /** How much of its lower edge the panel lies over, in points. */
  underPanel: number
  onFraming: (framing: Framing | null) => void
  onSize: (size: Size) => void
  preview: Size | null
  /** Drawn over the box and under the buttons. */
  children?: ReactNode
}

/** The preview with its box and buttons. */
export function Viewfinder({ camera, preview, underPanel, onSize, children, ...aiming }: Props) {
  const view = useRef<View>(null)
  const zoom = usePreviewZoom(view, camera.source?.zoom)
  const [torch, setTorch] = useState(false)
  const covered = { top: useSafeAreaInsets().top + TOP_BAR_HEIGHT, bottom: underPanel }

  function measure({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout
    // In a browser, a screen under another has no size.
    if (width > 0 && height > 0) onSize({ width, height })
  }

  return (
    <View
      ref={view}
      testID="viewfinder"
      onLayout={measure}
      className="flex-1 overflow-hidden bg-black"
    >
      {camera.running && <Preview camera={camera} torch={torch} zoom={zoom.shown} />}
      {preview && <AimingLayer preview={preview} covered={covered} zoom={zoom} {...aiming} />}
      {children}
      <TopBar variant="floating">
        <ZoomButton zoom={zoom.shown} max={zoom.max} onZoom={zoom.zoomTo} />
        {camera.source?.hasTorch && (
          <IconButton
            label={torch ? "Turn the torch off" : "Turn the torch on"}
            icon={torch ? Flashlight : FlashlightOff}
            variant="floating"
            className={torch ? "bg-word" : undefined}
            onPress={() => setTorch(!torch)}
          />
        )}
      </TopBar>
    </View>
  )
}
