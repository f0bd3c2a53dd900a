import type { ReactNode } from "react"
import { type PressableProps, useWindowDimensions, View } from "react-native"
import { Pressable } from "@/components/ui/pressable"
import { Text } from "@/components/ui/text"
import { emsOf } from "@/lib/results/text-lines"
import { cn } from "@/lib/theme/cn"

/** `quiet` is for particles and endings, and for a kanji that has no entry. */
const TILES = {
  word: { surface: "min-h-11 bg-word", text: "font-bold text-white" },
  kanji: { surface: "min-h-11 bg-kanji", text: "font-bold text-white" },
  quiet: { surface: "min-h-8 bg-quiet", text: "text-base" },
}

type TileProps = { variant: keyof typeof TILES; text: string }

/** Past this many characters a headword wraps, into lines of about equal length. */
const LONGEST_LINE = 7
const WRAPPED_SIZE = 14

function sizeFor(ems: number): string {
  if (ems <= 1) return "text-2xl"
  if (ems <= 3) return "text-xl"
  return ems <= 6 ? "text-base" : "text-sm"
}

/** Widens for a long word, and wraps rather than crowd out its meaning. */
export function EntryTile({ variant, text }: TileProps) {
  const { fontScale } = useWindowDimensions()
  const tile = TILES[variant]
  const ems = emsOf(text)
  const perLine = Math.ceil(ems / Math.ceil(ems / LONGEST_LINE))
  const width = (perLine + 0.5) * WRAPPED_SIZE * fontScale
  const wrapped = ems > LONGEST_LINE && { fontSize: WRAPPED_SIZE, width }
  return (
    <View
      className={cn(
        "min-w-11 max-w-[42%] items-center justify-center rounded-lg px-2 py-0.5",
        tile.surface,
      )}
    >
      <Text
        japanese
        className={cn("max-w-full text-center", sizeFor(ems), tile.text)}
        style={wrapped}
      >
        {text}
      </Text>
    </View>
  )
}

export type RowButton = Omit<PressableProps, "children"> & { trailing?: ReactNode }

type FrameProps = RowButton & {
  variant: TileProps["variant"]
  headword: string
  children: ReactNode
}

/** A tile with some lines beside it, as one button. */
export function EntryFrame({
  variant,
  headword,
  children,
  trailing,
  className,
  ...props
}: FrameProps) {
  return (
    <Pressable
      role="button"
      className={cn(
        "min-h-11 flex-row items-center gap-3 px-4 py-1.5 active:opacity-60",
        className,
      )}
      {...props}
    >
      <EntryTile variant={variant} text={headword} />
      <View className="flex-1">{children}</View>
      {trailing}
    </Pressable>
  )
}
