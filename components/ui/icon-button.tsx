import { cn } from "@/lib/theme/cn"
import { Icon, type IconDrawing } from "./icon"
import { Pressable, type PressableProps } from "./pressable"

const VARIANTS = {
  plain: { surface: "", content: "ink" },
  quiet: { surface: "bg-quiet", content: "ink" },
  /** Over a picture or a banner. */
  floating: { surface: "bg-black/50", content: "white" },
  chosen: { surface: "bg-main", content: "on-main" },
} as const

type Props = Omit<PressableProps, "children"> & {
  /** What a screen reader says. */
  label: string
  icon: IconDrawing
  variant?: keyof typeof VARIANTS
}

export function IconButton({ label, icon, variant = "plain", className, ...props }: Props) {
  const { surface, content } = VARIANTS[variant]
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={cn(
        "h-11 w-11 items-center justify-center rounded-full active:opacity-60",
        surface,
        props.disabled && "opacity-40",
        className,
      )}
      {...props}
    >
      <Icon icon={icon} colour={content} />
    </Pressable>
  )
}
