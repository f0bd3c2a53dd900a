import Copy from "lucide-react-native/icons/copy"
import SearchX from "lucide-react-native/icons/search-x"
import Share from "lucide-react-native/icons/share"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useCallback, useState } from "react"
import { useWindowDimensions, View } from "react-native"
import { Button } from "@/components/ui/button"
import { IconButton } from "@/components/ui/icon-button"
import { NoticeStrip } from "@/components/ui/notice"
import { Text } from "@/components/ui/text"
import { usePhraseTranslation } from "@/hooks/usePhraseTranslation"
import type { Row } from "@/lib/results/findings"
import { failedInLookup } from "@/lib/results/lookup-state"
import type { Piece } from "@/lib/results/text-lines"
import { copyText } from "@/lib/sharing/copy"
import { sendText } from "@/lib/sharing/send"
import { openEntry, openKanjiAt } from "@/stores/entries"
import type { LookupStore } from "@/stores/lookup"
import { useSettings } from "@/stores/settings"
import { RecognisedText } from "./recognised-text"
import { ResultList } from "./result-list"
import type { PieceActions } from "./text-piece"
import { TranslationRow } from "./translation-row"

const NO_TEXT = "No Japanese text detected — try enlarging the box or zooming in."
const NO_ROWS = {
  word: "No dictionary words found in the selection.",
  kanji: "No kanji found in the selection.",
}

/** The margins, Copy and Send. */
const BESIDE_THE_TEXT = 16 + 2 * 44 + 4
/** The rest of the panel's height is for the rows. */
const TEXT_SHARE = 0.3

type Props = Omit<PieceActions, "onPress"> & {
  lookup: LookupStore
  /** What to do, shown until there is a first result. */
  idleMessage: string
  /** Offered beside a failed recognition. */
  onRetry?(): void
  /** A tap picks a row, and only a second opens it. */
  pickable?: boolean
}

function Failure({ lookup, onRetry }: Pick<Props, "lookup" | "onRetry">) {
  const failure = lookup((state) => state.failure)
  const retry = lookup((state) => (failedInLookup(state) ? state.lookUpAgain : onRetry))
  if (!failure) return null
  return (
    <NoticeStrip failed glyph={TriangleAlert} message={failure}>
      {retry && (
        <Button kind="quiet" label="Retry" className="-my-2 min-h-11" onPress={() => retry()} />
      )}
    </NoticeStrip>
  )
}

/** Fills the height that it is given. */
export function ResultsPanel({ lookup, idleMessage, onRetry, pickable, ...correction }: Props) {
  const findings = lookup((state) => state.findings)
  const passage = lookup((state) => state.passage)
  const picked = lookup((state) => (pickable ? state.picked : null))
  const text = findings?.text ?? ""
  const translation = usePhraseTranslation(text)
  const mayTranslate = useSettings((settings) => settings.onlineTranslation)
  const { width } = useWindowDimensions()
  const [size, setSize] = useState({ width, height: 0 })
  const [rowsInView, setRowsInView] = useState<Row[]>([])
  const leading = picked && rowsInView.includes(picked) ? picked : rowsInView[0]

  const choose = useCallback(
    (row: Row) => {
      const state = lookup.getState()
      if (pickable && state.picked !== row) state.pickAt(row.start)
      else openEntry(row, text)
    },
    [lookup, pickable, text],
  )
  const choosePiece = (piece: Piece) => (piece.row ? choose(piece.row) : openKanjiAt(piece, text))

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <View className="flex-row border-rule border-b pr-1 pb-1 pl-4">
        <View className="flex-1 justify-center">
          {findings?.text ? (
            <RecognisedText
              key={passage}
              findings={findings}
              picked={picked}
              focus={leading?.start ?? 0}
              width={size.width - BESIDE_THE_TEXT}
              room={size.height * TEXT_SHARE}
              onPress={choosePiece}
              {...correction}
            />
          ) : (
            <Text role="status" className="text-muted text-sm">
              {findings ? NO_TEXT : idleMessage}
            </Text>
          )}
        </View>
        <IconButton label="Copy" glyph={Copy} disabled={!text} onPress={() => copyText(text)} />
        <IconButton label="Send" glyph={Share} disabled={!text} onPress={() => sendText(text)} />
      </View>
      <Failure lookup={lookup} onRetry={onRetry} />
      {findings?.text ? (
        <ResultList
          key={`${findings.mode} ${passage}`}
          findings={findings}
          picked={picked}
          panelHeight={size.height}
          header={mayTranslate ? <TranslationRow {...translation} /> : null}
          empty={<NoticeStrip glyph={SearchX} message={NO_ROWS[findings.mode]} />}
          onPress={choose}
          onRowsInView={setRowsInView}
        />
      ) : null}
    </View>
  )
}
