import { router } from "expo-router"
import Bookmark from "lucide-react-native/icons/bookmark"
import Images from "lucide-react-native/icons/images"
import { ActivityIndicator, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Icon, type IconDrawing } from "@/components/ui/icon"
import { Pressable } from "@/components/ui/pressable"
import { Text } from "@/components/ui/text"
import { usePalette } from "@/hooks/usePalette"
import { cn } from "@/lib/theme/cn"
import { importFromGallery } from "@/stores/capture"

type Shutter = { ready: boolean; busy: boolean; press(): void }

function ShutterButton({ ready, busy, press }: Shutter) {
  const color = usePalette()["on-main"]
  return (
    <Pressable
      role="button"
      aria-label="Shutter"
      aria-busy={busy}
      disabled={!ready}
      onPress={press}
      className={cn(
        "h-[60px] w-[60px] rounded-full border-[3px] border-main p-[3px] active:opacity-60",
        !ready && "opacity-25",
      )}
    >
      <View className="flex-1 items-center justify-center rounded-full bg-main">
        {busy && <ActivityIndicator color={color} aria-hidden />}
      </View>
    </Pressable>
  )
}

type SideProps = { label: string; icon: IconDrawing; onPress(): void }

function SideButton({ label, icon, onPress }: SideProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-14 flex-1 items-center justify-center gap-0.5 active:opacity-60"
    >
      <Icon icon={icon} size={24} />
      <Text maxFontSizeMultiplier={1.6} className="font-medium text-muted text-xs">
        {label}
      </Text>
    </Pressable>
  )
}

const NO_SHUTTER: Shutter = { ready: false, busy: false, press() {} }

/** Gallery, Shutter and Saved, along the bottom edge. */
export function ActionRow({ shutter = NO_SHUTTER }: { shutter?: Shutter }) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 8)
  return (
    <View
      className="w-full max-w-md flex-row items-center gap-4 self-center px-3 pt-1.5"
      style={{ paddingBottom }}
    >
      <SideButton label="Gallery" icon={Images} onPress={importFromGallery} />
      <ShutterButton {...shutter} />
      <SideButton label="Saved" icon={Bookmark} onPress={() => router.navigate("/saved")} />
    </View>
  )
}
