import type { ReactNode } from "react"
import { type PressableProps, View } from "react-native"
import { Icon, type IconDrawing } from "@/components/ui/icon"
import { Pressable } from "@/components/ui/pressable"
import { SwitchMark } from "@/components/ui/switch-mark"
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
