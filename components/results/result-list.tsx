import { FlashList } from "@shopify/flash-list"
import { type ReactElement, useEffect, useEffectEvent, useMemo } from "react"
import { useScrollAnchor } from "@/hooks/useScrollAnchor"
import type { Place } from "@/lib/results/alignment"
import { type Findings, keyOf, type LookupRow, listedRows, rowAt } from "@/lib/results/findings"
import { NoRows } from "./panel-notices"
import { ResultRow, type RowActions } from "./result-row"

const NO_ROWS = {
  word: "No dictionary words found in the selection.",
  kanji: "No kanji found in the selection.",
}

/** With this much height for each row, or in a pulled-up panel, meanings get a second line. */
const ROOMY_ROW = 100
const ROOMY_PANEL = 400

type Props = RowActions & {
  findings: Findings
  picked: LookupRow | null
  /** Each new one is brought into view. */
  tapped: Place | null
  panelHeight: number
  header: ReactElement | null
  onScrolledTo(place: Place): void
}

export function ResultList(props: Props) {
  const { findings, picked, tapped, panelHeight, header, onScrolledTo, ...actions } = props
  const rows = useMemo(() => listedRows(findings, picked), [findings, picked])

  function indexAt(offset: number): number {
    const row = rowAt(findings, offset)
    const wanted = row && keyOf(row)
    const own = rows.findIndex(({ key }) => key === wanted)
    if (own >= 0) return own
    const next = rows.findIndex(({ start }) => start >= offset)
    return next >= 0 ? next : rows.length - 1
  }

  const { text } = findings
  const { listProps, reveal } = useScrollAnchor({ text, items: rows, indexAt, onScrolledTo })
  const bringIntoView = useEffectEvent(reveal)
  useEffect(() => bringIntoView(tapped), [tapped])

  if (rows.length === 0) {
    return (
      <>
        {header}
        <NoRows message={NO_ROWS[findings.mode]} />
      </>
    )
  }
  const roomy = panelHeight >= Math.min(ROOMY_PANEL, rows.length * ROOMY_ROW)
  return (
    <FlashList
      {...listProps}
      testID="result-list"
      keyExtractor={({ key }) => key}
      renderItem={({ item: { row } }) => (
        <ResultRow row={row} picked={row === picked} roomy={roomy} {...actions} />
      )}
      ListHeaderComponent={header}
    />
  )
}
