import type { ReactNode } from "react"
import { Pressable, type PressableProps, View } from "react-native"
import { Text } from "@/components/ui/text"
import { classes } from "@/lib/theme/classes"

/** `quiet` is for particles and endings, and for a kanji that has no entry. */
const TILES = {
  word: { surface: "min-h-11 bg-word", text: "font-bold text-white" },
  kanji: { surface: "min-h-11 bg-kanji", text: "font-bold text-white" },
  quiet: { surface: "min-h-8 bg-quiet", text: "text-base" },
}

type TileProps = { kind: keyof typeof TILES; text: string }

function sizeFor({ length }: string): string {
  if (length === 1) return "text-2xl"
  if (length <= 3) return "text-xl"
  return length <= 6 ? "text-base" : "text-sm"
}

/** Widens for a long word, and wraps rather than crowd out its meaning. */
export function EntryTile({ kind, text }: TileProps) {
  const tile = TILES[kind]
  return (
    <View
      className={classes(
        "min-w-11 max-w-[42%] items-center justify-center rounded-lg px-2 py-0.5",
        tile.surface,
      )}
    >
      <Text japanese className={classes("text-center", sizeFor(text), tile.text)}>
        {text}
      </Text>
    </View>
  )
}

export type RowButton = Omit<PressableProps, "children"> & { trailing?: ReactNode }

type FrameProps = RowButton & { kind: TileProps["kind"]; headword: string; children: ReactNode }

/** A tile with some lines beside it, as one button. */
export function EntryFrame({
  kind,
  headword,
  children,
  trailing,
  className,
  ...props
}: FrameProps) {
  return (
    <Pressable
      role="button"
      className={classes(
        "min-h-11 flex-row items-center gap-3 px-4 py-1.5 active:opacity-60",
        className,
      )}
      {...props}
    >
      <EntryTile kind={kind} text={headword} />
      <View className="flex-1">{children}</View>
      {trailing}
    </Pressable>
  )
}

type Props = Omit<FrameProps, "children"> & {
  reading?: string
  romaji?: string
  meaning: string
  meaningLines?: number
  /** A smaller line under the meaning. */
  remark?: string
}

export function EntryRow({ reading, romaji, meaning, meaningLines = 1, remark, ...frame }: Props) {
  return (
    <EntryFrame {...frame}>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        {reading ? <Text className="shrink leading-[22px]">{reading}</Text> : null}
        {romaji ? <Text className="shrink text-muted text-sm">{romaji}</Text> : null}
      </View>
      <Text numberOfLines={meaningLines} className="text-sm">
        {meaning}
      </Text>
      {remark ? (
        <Text numberOfLines={3} className="text-muted text-xs">
          {remark}
        </Text>
      ) : null}
    </EntryFrame>
  )
}
