import { sumBy } from "es-toolkit/math"
import { View } from "react-native"
import { Pressable } from "@/components/ui/pressable"
import { Text } from "@/components/ui/text"
import type { Mode } from "@/lib/lookup/core/types"
import { covers, isKanjiRow, type LookupRow } from "@/lib/results/findings"
import { type Cell, emsOf, type Piece, type RubyGroup } from "@/lib/results/text-lines"
import { cn } from "@/lib/theme/cn"

/** In points. Lines are wrapped before they are drawn, so drawing and wrapping share these. */
const TYPE = { size: 20, line: 28, rubySize: 11, rubyLine: 16, padding: 3 }
/** A line is a thumb high and a word a thumb wide. A particle takes less, to keep a sentence in view. */
const TARGET = { word: 44, particle: 28 }

export const LINE_HEIGHT = TYPE.line + TYPE.rubyLine
export const LARGEST_SCALE = 1.5

/** `scale` is the system's text size, as far as the text follows it. */
export type TextSetting = { mode: Mode; scale: number }

export type PieceActions = {
  /** Each is given a place in the text. */
  onPress(offset: number): void
  onCorrect?(offset: number): void
}

/** A close call between two readings is shown as one. */
function rubyOver({ word }: Piece, { kana = "" }: RubyGroup) {
  const unsure =
    !!kana && word?.closeCall && word.alternatives[0]?.surfaceReading !== word.surfaceReading
  return { text: unsure ? `${kana}?` : kana, unsure }
}

function frameOf({ word }: Piece, mode: Mode) {
  if (!word || mode === "kanji") return { minWidth: 0, paddingHorizontal: 0 }
  const minWidth = word.grammatical ? TARGET.particle : TARGET.word
  return { minWidth, paddingHorizontal: TYPE.padding }
}

export function widthOf(piece: Piece, { mode, scale }: TextSetting): number {
  const cellWidth = ({ text, alone }: Cell) =>
    alone ? TARGET.word : emsOf(text) * TYPE.size * scale
  const groupWidth = (group: RubyGroup) =>
    Math.max(
      sumBy(group.cells, cellWidth),
      emsOf(rubyOver(piece, group).text) * TYPE.rubySize * scale,
    )
  const { minWidth, paddingHorizontal } = frameOf(piece, mode)
  return Math.max(minWidth, sumBy(piece.groups, groupWidth) + 2 * paddingHorizontal)
}

/** The fill behind the characters, under their furigana. */
function Mark({ scale, className }: { scale: number; className: string }) {
  const top = TYPE.rubyLine * scale - 1
  return (
    <View className={cn("absolute inset-x-px bottom-0.5 rounded-md", className)} style={{ top }} />
  )
}

type Props = PieceActions & TextSetting & { piece: Piece; picked: LookupRow | null }

export function TextPiece({ piece, picked, mode, scale, onPress, onCorrect }: Props) {
  const word = mode === "word" ? piece.word : null
  const isPicked = word !== null && picked !== null && covers(piece, picked.start)

  // Sized here, since a system that enlarges small text more would undo the wrapping.
  function characters(text: string, ink: string) {
    const style = {
      fontSize: TYPE.size * scale,
      lineHeight: (TYPE.line - 2) * scale,
      marginTop: (TYPE.rubyLine - 1) * scale,
    }
    return (
      <Text
        japanese
        allowFontScaling={false}
        className={cn("shrink text-center", ink)}
        style={style}
      >
        {text.replaceAll("\n", "")}
      </Text>
    )
  }

  function drawCell({ start, text, alone }: Cell) {
    if (!alone) {
      const ink = isPicked ? "text-white" : piece.word ? "text-ink" : "text-muted"
      return (
        <View key={start} className="shrink">
          {characters(text, ink)}
        </View>
      )
    }
    const lit = picked !== null && isKanjiRow(picked) && picked.literal === text
    const look = {
      doubtful: { mark: "border border-caution border-dashed bg-page", ink: "text-caution" },
      word: { mark: "bg-quiet", ink: "text-muted" },
      kanji: lit
        ? { mark: "bg-kanji", ink: "text-white" }
        : { mark: "bg-kanji-mark", ink: "text-ink" },
    }[alone === "doubtful" ? alone : mode]
    return (
      <Pressable
        key={start}
        repeatable
        role="button"
        aria-label={`${alone === "doubtful" ? "Correct" : "Look up"} ${text}`}
        className="active:opacity-60"
        style={{ width: TARGET.word }}
        onPress={() => (alone === "doubtful" ? onCorrect?.(start) : onPress(start))}
      >
        <Mark scale={scale} className={look.mark} />
        {characters(text, look.ink)}
      </Pressable>
    )
  }

  function drawGroup(group: RubyGroup) {
    const { text, unsure } = rubyOver(piece, group)
    const fontSize = TYPE.rubySize * scale
    return (
      <View
        key={group.start}
        className="shrink flex-row justify-center"
        style={{ minWidth: emsOf(text) * fontSize, minHeight: LINE_HEIGHT * scale }}
      >
        {group.cells.map(drawCell)}
        {text !== "" && (
          <View className="pointer-events-none absolute -inset-x-2 top-px">
            <Text
              testID="furigana"
              allowFontScaling={false}
              className={cn("text-center", unsure && "text-caution")}
              style={{ fontSize, lineHeight: (TYPE.rubyLine - 3) * scale }}
            >
              {text}
            </Text>
          </View>
        )}
      </View>
    )
  }

  const groups = piece.groups.map(drawGroup)
  if (!word) return <View className="max-w-full flex-row">{groups}</View>
  // For screen readers a word's button is its row, which a particle does not have yet.
  const isButton =
    word.grammatical && !piece.groups.some(({ cells }) => cells.some((cell) => cell.alone))
  return (
    <Pressable
      repeatable
      testID="text-word"
      accessible={isButton}
      tabIndex={isButton ? 0 : -1}
      role={isButton ? "button" : undefined}
      aria-label={isButton ? `Look up ${piece.text}` : undefined}
      className="max-w-full flex-row justify-center active:opacity-60"
      style={frameOf(piece, mode)}
      onPress={() => onPress(word.start)}
    >
      {(isPicked || !word.grammatical) && (
        <Mark scale={scale} className={isPicked ? "bg-word" : "bg-word-mark"} />
      )}
      {groups}
    </Pressable>
  )
}
