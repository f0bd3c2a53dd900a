import { throttle } from "es-toolkit/function"
import Copy from "lucide-react-native/icons/copy"
import Share from "lucide-react-native/icons/share"
import { type ReactNode, useMemo, useState } from "react"
import { type LayoutChangeEvent, type ScaledSize, useWindowDimensions, View } from "react-native"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { usePhraseTranslation } from "@/hooks/usePhraseTranslation"
import { DOUBLE_TAP } from "@/lib/double-tap"
import { clamp } from "@/lib/numbers"
import type { Place } from "@/lib/results/alignment"
import { type LookupRow, rowAt } from "@/lib/results/findings"
import { copyText } from "@/lib/sharing/copy"
import { sendText } from "@/lib/sharing/send"
import { openEntry, openKanjiAt } from "@/stores/entries"
import type { LookupStore } from "@/stores/lookup"
import { useSettings } from "@/stores/settings"
import { FuriganaText } from "./furigana-text"
import { Failure, NoRows } from "./panel-notices"
import { ResultList } from "./result-list"
import type { PieceActions } from "./text-piece"
import { TranslationRow } from "./translation-row"

const NO_TEXT = "No Japanese text detected — try enlarging the box or zooming in."

/** In points: what the text leaves for the rows, which is enough for a picked word's senses. */
const ROWS_AT_LEAST = 104
/** In a pulled-up panel, the text takes no more than this share. */
const TEXT_SHARE = 0.6
/** While the panel is pulled up, its content is laid out again only at each of these. */
const HEIGHT_STEP = 8

/** Four lines of text, which hold a sentence, and a picked row. A small screen gets fewer lines. */
export function resultsHeight({ height, fontScale }: ScaledSize): number {
  return Math.max(200, Math.min(0.45 * height - 68, 328) * clamp(fontScale, 1, 1.1))
}

type Props = Pick<PieceActions, "onCorrect"> & {
  /** Places in the text of the characters that may have been misread. */
  doubtful?: ReadonlySet<number>
  lookup: LookupStore
  /** What to do, shown until there is a first result. */
  idleMessage: string
  /** More to say before a first result. It takes the rows' place, and the message moves up. */
  idleHelp?: ReactNode
  /** Offered beside a failed recognition. */
  onRetry?(): void
  /** A tap on a row picks it, and only a second opens it, as in the text. */
  pickable?: boolean
}

function usePanelSize() {
  const [width, setWidth] = useState(useWindowDimensions().width)
  const [height, setHeight] = useState(0)
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // In a browser, a screen under another has no size.
    if (layout.width === 0) return
    setWidth(layout.width)
    setHeight(Math.round(layout.height / HEIGHT_STEP) * HEIGHT_STEP)
  }
  return { width, height, onLayout }
}

function useActions(lookup: LookupStore, pickable = false) {
  return useMemo(() => {
    const now = lookup.getState
    const text = () => now().findings?.text ?? ""
    // A quick second tap counts here, since it opens what the first picked, but it opens only once.
    const once = throttle((open: () => void) => open(), DOUBLE_TAP.ms, { edges: ["leading"] })
    const onOpen = (row: LookupRow) => once(() => openEntry(row, text()))
    const pickOrOpen = (row: LookupRow, offset = row.start) =>
      row === now().picked ? onOpen(row) : now().pickAt(offset)
    function onPressText(offset: number) {
      const { findings } = now()
      const row = findings && rowAt(findings, offset)
      if (row) pickOrOpen(row, offset)
      else once(() => openKanjiAt(offset, text()))
    }
    return { onPressText, onOpen, onPress: pickable ? pickOrOpen : onOpen, onChoose: now().choose }
  }, [lookup, pickable])
}

/** Fills the height that it is given. */
export function ResultsPanel(props: Props) {
  const { lookup, idleMessage, idleHelp, onRetry, pickable, ...correction } = props
  const findings = lookup((state) => state.findings)
  const picked = lookup((state) => state.picked)
  const tapped = lookup((state) => state.tapped)
  const text = findings?.text ?? ""
  const translation = usePhraseTranslation(text)
  const mayTranslate = useSettings((settings) => settings.onlineTranslation)
  const failed = lookup((state) => state.failure !== null)
  const help = findings ? undefined : idleHelp
  const size = usePanelSize()
  const [topRow, setTopRow] = useState<Place | null>(null)
  const { onPressText, ...rowActions } = useActions(lookup, pickable)

  const buttons = (
    <>
      <IconButton label="Copy" icon={Copy} disabled={!text} onPress={() => copyText(text)} />
      <IconButton label="Send" icon={Share} disabled={!text} onPress={() => sendText(text)} />
    </>
  )
  return (
    <View className="flex-1" onLayout={size.onLayout}>
      {findings?.text ? (
        <FuriganaText
          {...{ findings, picked, tapped, topRow }}
          {...correction}
          width={size.width}
          room={Math.min(size.height - ROWS_AT_LEAST, size.height * TEXT_SHARE)}
          onPress={onPressText}
        >
          {buttons}
        </FuriganaText>
      ) : (
        <View className="flex-row items-center border-rule border-b pr-1 pl-4">
          <Text className="flex-1 text-muted text-sm">
            {help ? idleMessage : "Recognised text"}
          </Text>
          {buttons}
        </View>
      )}
      <Failure lookup={lookup} onRetry={onRetry} />
      {findings?.text ? (
        <ResultList
          {...{ findings, picked, tapped }}
          {...rowActions}
          panelHeight={size.height}
          header={mayTranslate ? <TranslationRow {...translation} /> : null}
          onScrolledTo={setTopRow}
        />
      ) : (
        !failed && (help ?? <NoRows message={findings ? NO_TEXT : idleMessage} />)
      )}
    </View>
  )
}
