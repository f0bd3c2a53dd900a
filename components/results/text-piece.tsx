import { View } from "react-native"
import { Pressable } from "@/components/ui/pressable"
import { Text } from "@/components/ui/text"
import { isKanji } from "@/lib/japanese/characters"
import { isKanjiRow } from "@/lib/results/findings"
import { emsOf, type Piece } from "@/lib/results/text-lines"
import { cn } from "@/lib/theme/cn"

/** In points. Lines are wrapped before they are drawn, so drawing and wrapping share these. */
export const TYPE = {
  size: 18,
  line: 30,
  markPadding: 2,
  markGap: 1,
  doubtPadding: 4,
  maxScale: 1.5,
}

/** Brings a character up to a thumb's size, as far as its neighbours allow. */
const REACH = 9

export type PieceActions = {
  /** Places in the text of the characters that may have been misread. */
  doubtful?: ReadonlySet<number>
  onCorrect?(offset: number): void
  onPress(piece: Piece): void
}

type Run = { start: number; text: string; inDoubt: boolean }

/** Splits a piece so that each doubtful character stands alone. */
function runsOf(piece: Piece, doubtful?: ReadonlySet<number>): Run[] {
  const runs: Run[] = []
  let start = piece.start
  for (const text of piece.text) {
    const inDoubt = doubtful?.has(start) ?? false
    const last = runs.at(-1)
    if (last && !last.inDoubt && !inDoubt) last.text += text
    else runs.push({ start, text, inDoubt })
    start += text.length
  }
  return runs
}

export function widthOf(piece: Piece, fontScale: number, doubtful?: ReadonlySet<number>): number {
  const doubts = runsOf(piece, doubtful).filter((run) => run.inDoubt).length
  const padding = doubts * TYPE.doubtPadding + (piece.row ? TYPE.markPadding + TYPE.markGap : 0)
  return emsOf(piece.text) * TYPE.size * fontScale + 2 * padding
}

function coloursOf({ row }: Piece, picked: boolean) {
  if (!row) return { mark: "", ink: "text-muted" }
  if (picked) return { mark: isKanjiRow(row) ? "bg-kanji" : "bg-word", ink: "text-white" }
  if (isKanjiRow(row)) return { mark: "bg-kanji-mark", ink: "text-ink" }
  return { mark: row.grammatical ? "bg-quiet" : "bg-word-mark", ink: "text-ink" }
}

function Characters({ text, className }: { text: string; className: string }) {
  return (
    <Text
      japanese
      maxFontSizeMultiplier={TYPE.maxScale}
      className={className}
      style={{ fontSize: TYPE.size, lineHeight: TYPE.line - 4 }}
    >
      {text.replaceAll("\n", "")}
    </Text>
  )
}

type Props = PieceActions & { piece: Piece; picked: boolean }

export function TextPiece({ piece, picked, doubtful, onCorrect, onPress }: Props) {
  const { mark, ink } = coloursOf(piece, picked)
  const looseKanji = !piece.row && isKanji(piece.text)

  function draw({ start, text, inDoubt }: Run) {
    if (inDoubt) {
      return (
        <Pressable
          repeatable
          key={start}
          role="button"
          aria-label={`Correct ${text}`}
          hitSlop={REACH}
          className="rounded bg-page active:opacity-60"
          style={{ paddingHorizontal: TYPE.doubtPadding }}
          onPress={() => onCorrect?.(start)}
        >
          <Characters text={text} className="text-caution" />
          <View className="absolute inset-0 rounded border border-caution border-dashed" />
        </Pressable>
      )
    }
    if (!piece.row && !looseKanji) return <Characters key={start} text={text} className={ink} />
    return (
      // A word's row is its full-size button, for thumbs and screen readers alike.
      <Pressable
        repeatable
        key={start}
        accessible={looseKanji}
        tabIndex={looseKanji ? 0 : -1}
        role={looseKanji ? "button" : undefined}
        aria-label={looseKanji ? `Look up ${text}` : undefined}
        hitSlop={looseKanji ? REACH : undefined}
        className="shrink active:opacity-60"
        onPress={() => onPress(piece)}
      >
        <Characters text={text} className={cn(ink, looseKanji && "underline")} />
      </Pressable>
    )
  }

  return (
    <View
      className={cn("my-0.5 max-w-full flex-row rounded", mark)}
      style={piece.row && { paddingHorizontal: TYPE.markPadding, marginHorizontal: TYPE.markGap }}
    >
      {runsOf(piece, doubtful).map(draw)}
    </View>
  )
}
