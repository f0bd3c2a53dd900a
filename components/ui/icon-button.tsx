import { Pressable, type PressableProps } from "react-native"
import { classes } from "@/lib/theme/cn"
import { type Glyph, Icon } from "./icon"

const KINDS = {
  plain: { surface: "", content: "ink" },
  quiet: { surface: "bg-quiet", content: "ink" },
  /** Over a picture or a banner. */
  floating: { surface: "bg-black/50", content: "white" },
  chosen: { surface: "bg-main", content: "on-main" },
} as const

type Props = Omit<PressableProps, "children"> & {
  /** What a screen reader says. */
  label: string
  glyph: Glyph
  kind?: keyof typeof KINDS
}

export function IconButton({ label, glyph, kind = "plain", className, ...props }: Props) {
  const { surface, content } = KINDS[kind]
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={classes(
        "h-11 w-11 items-center justify-center rounded-full active:opacity-60",
        surface,
        props.disabled && "opacity-40",
        className,
      )}
      {...props}
    >
      <Icon glyph={glyph} colour={content} />
    </Pressable>
  )
}
