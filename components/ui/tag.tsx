import { View } from "react-native"
import { cn } from "@/lib/theme/cn"
import { Text } from "./text"

type Props = { label: string; onAccent?: boolean }

export function Tag({ label, onAccent }: Props) {
  return (
    <View
      className={cn("shrink rounded-full px-2.5 py-0.5", onAccent ? "bg-black/20" : "bg-quiet")}
    >
      <Text numberOfLines={1} className={cn("font-semibold text-xs", onAccent && "text-white")}>
        {label}
      </Text>
    </View>
  )
}
