import { ActivityIndicator } from "react-native"
import { usePalette } from "@/hooks/usePalette"
import { cn } from "@/lib/theme/cn"
import { Icon, type IconDrawing } from "./icon"
import { Pressable, type PressableProps } from "./pressable"
import { Text } from "./text"

const VARIANTS = {
  solid: { surface: "bg-main", content: "on-main" },
  outline: { surface: "border border-rule bg-page", content: "ink" },
  quiet: { surface: "bg-quiet", content: "ink" },
  borderless: { surface: "", content: "ink" },
  danger: { surface: "bg-danger", content: "white" },
} as const

type Props = Omit<PressableProps, "children"> & {
  label: string
  variant?: keyof typeof VARIANTS
  icon?: IconDrawing
  busy?: boolean
}

export function Button({ label, variant = "solid", icon, busy, className, ...props }: Props) {
  const { surface, content } = VARIANTS[variant]
  const color = usePalette()[content]
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      className={cn(
        "min-h-12 flex-row items-center justify-center gap-2 rounded-md px-5 py-2 active:opacity-70",
        surface,
        props.disabled && "opacity-50",
        className,
      )}
      {...props}
    >
      {busy && <ActivityIndicator color={color} aria-hidden />}
      {!busy && icon && <Icon icon={icon} size={18} colour={content} />}
      <Text className="shrink text-center font-medium" style={{ color }}>
        {label}
      </Text>
    </Pressable>
  )
}
