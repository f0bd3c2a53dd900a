import ChevronLeft from "lucide-react-native/icons/chevron-left"
import type { ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { goBack } from "@/lib/navigation"
import { IconButton } from "./icon-button"
import { Text } from "./text"

type Props = { title: string; children: ReactNode }

/** A page under a header with a way back, clear of the system's bars. */
export function Screen({ title, children }: Props) {
  const { top, bottom } = useSafeAreaInsets()
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: bottom }}>
      <View className="flex-row items-center gap-1 border-rule border-b px-2 py-1.5">
        <IconButton label="Back" icon={ChevronLeft} onPress={goBack} />
        <Text role="heading" className="flex-1 font-semibold text-lg">
          {title}
        </Text>
      </View>
      {children}
    </View>
  )
}
