import { View } from "react-native"
import { classes } from "@/lib/theme/cn"
import { Text } from "./text"

type Props = { label: string; onAccent?: boolean }

export function Tag({ label, onAccent }: Props) {
  return (
    <View
      className={classes(
        "shrink rounded-full px-2.5 py-0.5",
        onAccent ? "bg-black/20" : "bg-quiet",
      )}
    >
      <Text
        numberOfLines={1}
        className={classes("font-semibold text-xs", onAccent && "text-white")}
      >
        {label}
      </Text>
    </View>
  )
}
