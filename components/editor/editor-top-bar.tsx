import ChevronLeft from "lucide-react-native/icons/chevron-left"
import Crop from "lucide-react-native/icons/crop"
import RotateCwSquare from "lucide-react-native/icons/rotate-cw-square"
import { View } from "react-native"
import { useDerivedValue, withTiming } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Icon } from "@/components/ui/icon"
import { IconButton } from "@/components/ui/icon-button"
import { Pressable } from "@/components/ui/pressable"
import { Text } from "@/components/ui/text"
import { ZoomButton } from "@/components/ui/zoom-button"
import type { ViewportControl } from "@/hooks/useViewport"
import { centredOn, partInView } from "@/lib/editor/viewport"
import { overlapOf, type Rect } from "@/lib/geometry/rect"
import { goBack } from "@/lib/navigation"
import { rotatePicture } from "@/stores/editor"

type Props = { fromCamera: boolean; control: ViewportControl; crop: Rect; onCrop(crop: Rect): void }

export function EditorTopBar({ fromCamera, control, crop, onCrop }: Props) {
  const { top } = useSafeAreaInsets()
  const { stage, viewport } = control
  const zoom = useDerivedValue(() => viewport.get().zoom)

  function zoomTo(stop: number) {
    const view = partInView(stage, viewport.get())
    viewport.set(withTiming(centredOn(stage, overlapOf(crop, view) ?? view, stop)))
  }

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-3 flex-row justify-between"
      style={{ top: top + 6 }}
    >
      <Pressable
        role="button"
        onPress={goBack}
        className="h-11 flex-row items-center gap-0.5 rounded-full bg-black/60 pr-4 pl-2 active:opacity-60"
      >
        <Icon icon={ChevronLeft} colour="white" />
        <Text maxFontSizeMultiplier={1.6} className="font-medium text-white">
          {fromCamera ? "Retake" : "Back"}
        </Text>
      </Pressable>
      <View className="flex-row gap-2">
        <IconButton
          label="Crop to view"
          icon={Crop}
          variant="floating"
          className="bg-black/60"
          onPress={() => onCrop(partInView(stage, viewport.get()))}
        />
        <IconButton
          repeatable
          label="Rotate"
          icon={RotateCwSquare}
          variant="floating"
          className="bg-black/60"
          onPress={rotatePicture}
        />
        <ZoomButton zoom={zoom} onZoom={zoomTo} />
      </View>
    </View>
  )
}
