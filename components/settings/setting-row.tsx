import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactNode } from "react"
import { useState } from "react"
import { type PressableProps, View } from "react-native"
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated"
import { ChoiceSheet, type ChoiceSheetProps } from "@/components/ui/choice-sheet"
import { Icon, type IconDrawing } from "@/components/ui/icon"
import { Pressable } from "@/components/ui/pressable"
import { Text } from "@/components/ui/text"
import { cn } from "@/lib/theme/cn"

export function SettingGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View>
      <Text role="heading" className="px-4 pt-6 pb-1 font-semibold text-muted text-xs uppercase">
        {title}
      </Text>
      {children}
    </View>
  )
}

type Props = Omit<PressableProps, "children"> & {
  icon: IconDrawing
  label: string
  description?: string
  destructive?: boolean
  trailing?: ReactNode
}

export function SettingRow({ icon, label, description, destructive, trailing, ...props }: Props) {
  return (
    <Pressable
      role="button"
      className="min-h-14 flex-row items-center gap-3 border-rule border-b px-4 py-3 active:opacity-60"
      {...props}
    >
      <Icon icon={icon} colour={destructive ? "danger-ink" : "ink"} />
      <View className="flex-1">
        <Text className={cn("font-medium", destructive && "text-danger-ink")}>{label}</Text>
        {description && <Text className="text-muted text-sm">{description}</Text>}
      </View>
      {trailing}
    </Pressable>
  )
}

type SwitchProps = Pick<Props, "icon" | "label" | "description"> & {
  on: boolean
  onChange: (on: boolean) => void
}

export function SwitchRow({ on, onChange, ...row }: SwitchProps) {
  return (
    <SettingRow
      role="switch"
      aria-checked={on}
      trailing={<SwitchMark on={on} />}
      onPress={() => onChange(!on)}
      {...row}
    />
  )
}

const TRAVEL = 20

/** How a switch looks. The row that holds it is the control, which makes a far larger target. */
function SwitchMark({ on }: { on: boolean }) {
  const slide = useAnimatedStyle(
    () => ({ transform: [{ translateX: withTiming(on ? TRAVEL : 0, { duration: 200 }) }] }),
    [on],
  )
  return (
    <View className={cn("w-12 rounded-full p-0.5", on ? "bg-main" : "bg-muted/70")}>
      <Animated.View style={slide}>
        <View className="h-6 w-6 rounded-full bg-page" />
      </Animated.View>
    </View>
  )
}

type ChoiceRowProps<Value> = Omit<ChoiceSheetProps<Value>, "onClose"> & { icon: IconDrawing }

export function ChoiceRow<Value extends string>({ icon, ...sheet }: ChoiceRowProps<Value>) {
  const [open, setOpen] = useState(false)
  const chosen = sheet.choices.find(({ value }) => value === sheet.chosen)
  return (
    <>
      <SettingRow
        icon={icon}
        label={sheet.title}
        onPress={() => setOpen(true)}
        trailing={
          <>
            <Text className="max-w-[40%] text-right text-muted">{chosen?.label}</Text>
            <Icon icon={ChevronRight} size={18} colour="muted" />
          </>
        }
      />
      {open && <ChoiceSheet {...sheet} onClose={() => setOpen(false)} />}
    </>
  )
}
