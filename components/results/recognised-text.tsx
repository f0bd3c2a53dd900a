import { FlashList } from "@shopify/flash-list"
import { useMemo } from "react"
import { useWindowDimensions, View } from "react-native"
import { BottomFade } from "@/components/ui/bottom-fade"
import { useItemInView } from "@/hooks/useItemInView"
import { covers, type Findings, type LookupRow } from "@/lib/results/findings"
import { piecesOf, type WrappedLine, wrapPieces } from "@/lib/results/text-lines"
import { type PieceActions, TextPiece, TYPE, widthOf } from "./text-piece"

/** Of a line: enough to show that the text goes on. */
const PEEK = 0.4

type Props = PieceActions & {
  findings: Findings
  picked: LookupRow | null
  /** A place in the text to keep in view. */
  focus: number
  width: number
  /** How tall its whole lines may be. It scrolls to the rest. */
  room: number
}

/** The text as it was read, with each row's extent marked and the rest greyed. */
export function RecognisedText({ findings, picked, focus, width, room, ...actions }: Props) {
  const fontScale = Math.min(useWindowDimensions().fontScale, TYPE.maxScale)
  const { doubtful } = actions
  const lines = useMemo(
    () => wrapPieces(piecesOf(findings), width, (piece) => widthOf(piece, fontScale, doubtful)),
    [findings, width, fontScale, doubtful],
  )
  const list = useItemInView<WrappedLine>(lines.findIndex((line) => covers(line, focus)))
  const lineHeight = Math.ceil(TYPE.line * fontScale)
  const linesShown = Math.min(lines.length, Math.max(1, Math.floor(room / lineHeight)))
  const peek = linesShown < lines.length ? Math.round(PEEK * lineHeight) : 0

  return (
    <View
      testID="recognised-text"
      role="group"
      aria-label={findings.text}
      style={{ width, height: linesShown * lineHeight + peek, marginVertical: peek ? 0 : 4 }}
    >
      <FlashList
        ref={list}
        data={lines}
        contentContainerStyle={{ paddingBottom: peek }}
        drawDistance={2 * lineHeight}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <View className="flex-row flex-wrap items-center" style={{ minHeight: lineHeight }}>
            {item.pieces.map((piece) => (
              <TextPiece
                key={piece.start}
                piece={piece}
                picked={picked !== null && piece.row === picked}
                {...actions}
              />
            ))}
          </View>
        )}
      />
      {peek > 0 && <BottomFade height={peek} />}
    </View>
  )
}
