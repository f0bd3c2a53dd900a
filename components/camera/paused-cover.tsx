import Pause from "lucide-react-native/icons/pause"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Icon } from "@/components/ui/icon"
import { Pressable } from "@/components/ui/pressable"
import { Text } from "@/components/ui/text"

/** Covers the preview while the panel is raised. */
export function PausedCover({ onResume }: { onResume(): void }) {
  return (
    <Pressable
      role="button"
      aria-label="Paused. Resume reading"
      onPress={onResume}
      className="absolute inset-0 items-center bg-black/60 active:bg-black/40"
      style={{ paddingTop: useSafeAreaInsets().top + 8 }}
    >
      <View className="h-11 flex-row items-center gap-1.5">
        <Icon icon={Pause} size={16} colour="white" />
        <Text maxFontSizeMultiplier={1.4} className="font-medium text-sm text-white">
          Paused
        </Text>
      </View>
    </Pressable>
  )
}
