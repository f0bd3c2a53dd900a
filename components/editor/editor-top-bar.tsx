import ChevronLeft from "lucide-react-native/icons/chevron-left"
import { View } from "react-native"
import { useDerivedValue, withTiming } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Icon } from "@/components/ui/icon"
import { Pressable } from "@/components/ui/pressable"
import { Text } from "@/components/ui/text"
import { ZoomButton } from "@/components/ui/zoom-button"
import type { ViewportControl } from "@/hooks/useViewport"
import { centredOn } from "@/lib/editor/viewport"
import { goBack } from "@/lib/navigation"

type Props = { fromCamera: boolean; control: ViewportControl }

export function EditorTopBar({ fromCamera, control }: Props) {
  const { top } = useSafeAreaInsets()
  const { stage, viewport, cropInView } = control
  const zoom = useDerivedValue(() => viewport.get().zoom)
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
      <ZoomButton
        zoom={zoom}
        onZoom={(stop) => viewport.set(withTiming(centredOn(stage, cropInView(), stop)))}
      />
    </View>
  )
}
