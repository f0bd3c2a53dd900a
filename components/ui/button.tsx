import { ActivityIndicator, Pressable, type PressableProps } from "react-native"
import { usePalette } from "@/hooks/usePalette"
import { classes } from "@/lib/theme/cn"
import { type Glyph, Icon } from "./icon"
import { Text } from "./text"

const KINDS = {
  solid: { surface: "bg-main", content: "on-main" },
  outline: { surface: "border border-rule bg-page", content: "ink" },
  quiet: { surface: "bg-quiet", content: "ink" },
  borderless: { surface: "", content: "ink" },
  danger: { surface: "bg-danger", content: "white" },
} as const

type Props = Omit<PressableProps, "children"> & {
  label: string
  kind?: keyof typeof KINDS
  glyph?: Glyph
  busy?: boolean
}

export function Button({ label, kind = "solid", glyph, busy, className, ...props }: Props) {
  const { surface, content } = KINDS[kind]
  const color = usePalette()[content]
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      className={classes(
        "min-h-12 flex-row items-center justify-center gap-2 rounded-md px-5 py-2 active:opacity-70",
        surface,
        props.disabled && "opacity-50",
        className,
      )}
      {...props}
    >
      {busy && <ActivityIndicator color={color} aria-hidden />}
      {!busy && glyph && <Icon glyph={glyph} size={18} colour={content} />}
      <Text className="shrink text-center font-medium" style={{ color }}>
        {label}
      </Text>
    </Pressable>
  )
}
