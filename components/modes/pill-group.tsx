import { View } from "react-native"
import { Pressable } from "@/components/ui/pressable"
import { Text } from "@/components/ui/text"
import { cn } from "@/lib/theme/cn"

/** A row of pills has no room for more; it wraps before that. */
const LARGEST_TEXT_SCALE = 1.6

export type Pill<Value> = {
  value: Value
  label: string
  /** Its colour when chosen, in place of the main one. */
  accent?: string
}

type Props<Value> = {
  label: string
  pills: Pill<Value>[]
  chosen: Value
  onChoose: (value: Value) => void
}

/** A segmented control. Its track is slimmer than its 44-point targets. */
export function PillGroup<Value extends string>({ label, pills, chosen, onChoose }: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="grow flex-row px-0.5">
      <View className="absolute inset-x-0 inset-y-1 rounded-full bg-quiet" />
      {pills.map(({ value, label, accent }) => {
        const checked = value === chosen
        return (
          <Pressable
            key={value}
            role="radio"
            aria-checked={checked}
            onPress={() => onChoose(value)}
            className="min-h-11 min-w-11 grow py-1.5 active:opacity-60"
          >
            <View
              className={cn(
                "grow items-center justify-center rounded-full px-1.5 py-1",
                checked && (accent ?? "bg-main"),
              )}
            >
              <Text
                maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
                className={cn(
                  "font-medium text-muted text-sm",
                  checked && (accent ? "text-white" : "text-on-main"),
                )}
              >
                {label}
              </Text>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}
