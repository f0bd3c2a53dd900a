import Copy from "lucide-react-native/icons/copy"
import Share from "lucide-react-native/icons/share"
import { type ReactNode, useCallback, useState } from "react"
import { type LayoutChangeEvent, useWindowDimensions, View } from "react-native"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { usePhraseTranslation } from "@/hooks/usePhraseTranslation"
import { usePlaceInText } from "@/hooks/usePlaceInText"
import type { LookupRow } from "@/lib/results/findings"
import type { Piece } from "@/lib/results/text-lines"
import { copyText } from "@/lib/sharing/copy"
import { sendText } from "@/lib/sharing/send"
import { openEntry, openKanjiAt } from "@/stores/entries"
import type { LookupStore } from "@/stores/lookup"
import { useSettings } from "@/stores/settings"
import { Failure, NoRows } from "./panel-notices"
import { RecognisedText } from "./recognised-text"
import { ResultList } from "./result-list"
import type { PieceActions } from "./text-piece"
import { TranslationRow } from "./translation-row"

const NO_TEXT = "No Japanese text detected — try enlarging the box or zooming in."

/** The margins, Copy and Send. */
const BESIDE_THE_TEXT = 16 + 2 * 44 + 4
/** The rest of the panel's height is for the rows. */
const TEXT_SHARE = 0.3
/** While the panel is pulled up, its content is laid out again only at each of these. */
const HEIGHT_STEP = 20

type Props = Omit<PieceActions, "onPress"> & {
  lookup: LookupStore
  /** What to do, shown until there is a first result. */
  idleMessage: string
  /** More to say before a first result. It takes the rows' place, and the message moves up. */
  idleHelp?: ReactNode
  /** Offered beside a failed recognition. */
  onRetry?(): void
  /** A tap picks a row, and only a second opens it. */
  pickable?: boolean
}

function usePanelSize() {
  const [width, setWidth] = useState(useWindowDimensions().width)
  const [height, setHeight] = useState(0)
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setWidth(layout.width)
    setHeight(Math.round(layout.height / HEIGHT_STEP) * HEIGHT_STEP)
  }
  return { width, height, onLayout }
}

/** Fills the height that it is given. */
export function ResultsPanel(props: Props) {
  const { lookup, idleMessage, idleHelp, onRetry, pickable, ...correction } = props
  const findings = lookup((state) => state.findings)
  const passage = lookup((state) => state.passage)
  const picked = lookup((state) => (pickable ? state.picked : null))
  const text = findings?.text ?? ""
  const translation = usePhraseTranslation(text)
  const mayTranslate = useSettings((settings) => settings.onlineTranslation)
  const failed = lookup((state) => state.failure !== null)
  const help = findings ? undefined : idleHelp
  const size = usePanelSize()
  const { place, onTopRow } = usePlaceInText(passage, picked)

  const choose = useCallback(
    (row: LookupRow) => {
      const state = lookup.getState()
      if (pickable && state.picked !== row) state.pickAt(row.start)
      else openEntry(row, text)
    },
    [lookup, pickable, text],
  )
  const choosePiece = (piece: Piece) => (piece.row ? choose(piece.row) : openKanjiAt(piece, text))

  return (
    <View className="flex-1" onLayout={size.onLayout}>
      <View className="flex-row border-rule border-b pr-1 pl-4">
        <View className="flex-1 justify-center">
          {findings?.text ? (
            <RecognisedText
              key={passage}
              findings={findings}
              picked={picked}
              focus={place}
              width={size.width - BESIDE_THE_TEXT}
              room={size.height * TEXT_SHARE}
              onPress={choosePiece}
              {...correction}
            />
          ) : (
            <Text className="text-muted text-sm">{help ? idleMessage : "Recognised text"}</Text>
          )}
        </View>
        <IconButton label="Copy" icon={Copy} disabled={!text} onPress={() => copyText(text)} />
        <IconButton label="Send" icon={Share} disabled={!text} onPress={() => sendText(text)} />
      </View>
      <Failure lookup={lookup} onRetry={onRetry} />
      {findings?.text ? (
        <ResultList
          key={`${findings.mode} ${passage}`}
          findings={findings}
          picked={picked}
          panelHeight={size.height}
          header={mayTranslate ? <TranslationRow {...translation} /> : null}
          onPress={choose}
          onTopRow={onTopRow}
        />
      ) : (
        !failed && (help ?? <NoRows message={findings ? NO_TEXT : idleMessage} />)
      )}
    </View>
  )
}
