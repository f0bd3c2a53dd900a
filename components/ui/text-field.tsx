import { type TextInputProps, View } from "react-native"
import { cn } from "@/lib/theme/cn"
import { Text } from "./text"
import { TextInput } from "./text-input"

type Props = Omit<TextInputProps, "style" | "className"> & {
  label: string
  /** Stands opposite the label: "12 / 30". */
  counter: string
  warning?: string
}

/** The warning stands above the input, where the keyboard cannot cover it. */
export function TextField({ label, counter, warning, onLayout, ...props }: Props) {
  return (
    <View className="gap-1.5" onLayout={onLayout}>
      <View className="flex-row items-baseline justify-between gap-3">
        <Text className="font-medium text-sm">{label}</Text>
        <Text className={cn("text-xs", warning ? "text-caution" : "text-muted")}>{counter}</Text>
      </View>
      {warning && (
        <Text role="alert" className="text-caution text-sm">
          {warning}
        </Text>
      )}
      <TextInput
        aria-label={label}
        textAlignVertical={props.multiline ? "top" : "center"}
        className={cn(
          "rounded-md border px-3 py-2.5",
          props.multiline ? "max-h-48 min-h-28" : "min-h-12",
          warning ? "border-caution" : "border-muted/50",
        )}
        {...props}
      />
    </View>
  )
}
