import { FlashList } from "@shopify/flash-list"
import { type ReactNode, useEffect, useEffectEvent, useId, useMemo } from "react"
import { useWindowDimensions, View } from "react-native"
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg"
import { usePalette } from "@/hooks/usePalette"
import { useScrollAnchor } from "@/hooks/useScrollAnchor"
import { clamp } from "@/lib/numbers"
import type { Place } from "@/lib/results/alignment"
import type { Findings, LookupRow } from "@/lib/results/findings"
import { type Piece, piecesOf, wrapPieces } from "@/lib/results/text-lines"
import { cn } from "@/lib/theme/cn"
import { LARGEST_SCALE, LINE_HEIGHT, type PieceActions, TextPiece, widthOf } from "./text-piece"

/** Fades the foot of its parent into the page, to show that the content goes on. */
function BottomFade({ height }: { height: number }) {
  const { page } = usePalette()
  const id = useId()
  return (
    <View aria-hidden className="pointer-events-none absolute inset-x-0 bottom-0">
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={page} stopOpacity={0.3} />
            <Stop offset="1" stopColor={page} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${id})`} />
      </Svg>
    </View>
  )
}

/** Of a line: enough to show that the text goes on. */
const PEEK = 0.3
const MARGINS = 12 + 4
const BUTTON = 44

type Props = PieceActions & {
  findings: Findings
  picked: LookupRow | null
  /** Places in the text of the characters that may have been misread. */
  doubtful?: ReadonlySet<number>
  /** Each new one of either is brought into view. */
  tapped: Place | null
  topRow: Place | null
  width: number
  /** How tall its whole lines may be. It scrolls to the rest. */
  room: number
  /** Two round buttons, beside it. */
  children: ReactNode
}

/** The text as it was recognised, with furigana over its kanji and each word's extent marked. */
export function FuriganaText(props: Props) {
  const { findings, picked, doubtful, tapped, topRow, width, room, children, ...actions } = props
  const { text, mode } = findings
  const scale = clamp(useWindowDimensions().fontScale, 1, LARGEST_SCALE)
  const lineHeight = LINE_HEIGHT * scale
  const mostLines = Math.max(1, Math.floor(room / lineHeight))
  const mayStack = mostLines > 1

  // Beside two lines or more the buttons are stacked, which leaves the text wider.
  const { lines, stacked } = useMemo(() => {
    const pieces = piecesOf(findings, doubtful)
    const measure = (piece: Piece) => widthOf(piece, { mode: findings.mode, scale })
    const beside = (buttons: number) =>
      wrapPieces(pieces, width - MARGINS - buttons * BUTTON, measure)
    const wide = beside(1)
    if (mayStack && wide.length > 1) return { lines: wide, stacked: true }
    const narrow = beside(2)
    const stacked = mayStack && narrow.length > 1
    return { lines: stacked ? wide : narrow, stacked }
  }, [findings, doubtful, width, scale, mayStack])

  const { listProps, reveal } = useScrollAnchor({
    text,
    items: lines,
    indexAt: (offset) => lines.findLastIndex(({ start }) => start <= offset),
  })
  const bringIntoView = useEffectEvent(reveal)
  useEffect(() => bringIntoView(topRow), [topRow])
  useEffect(() => bringIntoView(tapped), [tapped])
  const peek = lines.length > mostLines ? Math.round(PEEK * lineHeight) : 0

  return (
    <View className="flex-row border-rule border-b pr-1 pl-3">
      <View
        testID="recognised-text"
        role="group"
        aria-label={text}
        className="flex-1 self-center"
        style={{ height: Math.min(lines.length, mostLines) * lineHeight + (peek || 4) }}
      >
        <FlashList
          {...listProps}
          contentContainerStyle={{ paddingBottom: peek }}
          drawDistance={2 * lineHeight}
          renderItem={({ item }) => (
            <View className="flex-row" style={{ minHeight: lineHeight }}>
              {item.pieces.map((piece) => (
                <TextPiece
                  key={piece.start - item.start}
                  {...{ piece, picked, mode, scale }}
                  {...actions}
                />
              ))}
            </View>
          )}
        />
        {peek > 0 && <BottomFade height={peek} />}
      </View>
      <View className={cn(!stacked && "flex-row")}>{children}</View>
    </View>
  )
}
