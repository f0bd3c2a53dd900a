import { router } from "expo-router"
import Settings from "lucide-react-native/icons/settings"
import type { ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { IconButton } from "@/components/ui/icon-button"

/** From the safe area's top to the buttons' lower edge. */
export const TOP_BAR_HEIGHT = 52

type Props = { variant: "floating" | "quiet"; children?: ReactNode }

/** Round buttons in the top corners: `children` on the left, and Settings on the right. */
export function TopBar({ variant, children }: Props) {
  const top = useSafeAreaInsets().top + 8
  return (
    <>
      <View className="absolute left-3 flex-row gap-2" style={{ top }}>
        {children}
      </View>
      <View className="absolute right-3" style={{ top }}>
        <IconButton
          label="Settings"
          icon={Settings}
          variant={variant}
          onPress={() => router.navigate("/settings")}
        />
      </View>
    </>
  )
}
