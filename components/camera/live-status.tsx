import Pause from "lucide-react-native/icons/pause"
import { ActivityIndicator, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Icon } from "@/components/ui/icon"
import { Pressable } from "@/components/ui/pressable"
import { Text } from "@/components/ui/text"
import { useLivePrint } from "@/stores/live-print"

/** Between the buttons at the preview's top. */
function Sign({ paused }: { paused: boolean }) {
  return (
    <View
      testID="live-status"
      className="pointer-events-none absolute inset-x-0 h-11 items-center justify-center"
      style={{ top: useSafeAreaInsets().top + 8 }}
    >
      <View className="min-h-8 flex-row items-center gap-1.5 rounded-full bg-black/80 px-3">
        {paused ? (
          <Icon icon={Pause} size={16} colour="white" />
        ) : (
          <ActivityIndicator size={16} color="white" aria-hidden />
        )}
        <Text maxFontSizeMultiplier={1.2} className="font-medium text-sm text-white">
          {paused ? "Paused" : "Reading"}
        </Text>
      </View>
    </View>
  )
}

type Props = {
  /** The panel is raised over the preview, and a tap on what is left of it lowers the panel. */
  raised: boolean
  /** A finger holds the results. */
  held: boolean
  onLower(): void
}

/** Says why the panel does not follow the print, whenever it does not. */
export function LiveStatus({ raised, held, onLower }: Props) {
  const slow = useLivePrint((print) => print.slow)
  if (!raised) return (held || slow) && <Sign paused={held} />
  return (
    <Pressable
      role="button"
      aria-label="Paused. Resume reading"
      onPress={onLower}
      className="absolute inset-0 bg-black/60 active:bg-black/40"
    >
      <Sign paused />
    </Pressable>
  )
}
