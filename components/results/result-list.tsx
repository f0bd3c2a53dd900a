import { FlashList } from "@shopify/flash-list"
import type { ReactElement } from "react"
import { useItemInView } from "@/hooks/useItemInView"
import type { Findings, LookupRow } from "@/lib/results/findings"
import { NoRows } from "./panel-notices"
import { ResultRow } from "./result-row"

const NO_ROWS = {
  word: "No dictionary words found in the selection.",
  kanji: "No kanji found in the selection.",
}

/** With this much height for each row, or in a pulled-up panel, meanings get a second line. */
const ROOMY_ROW = 100
const ROOMY_PANEL = 400

const HALF_IN_VIEW = { itemVisiblePercentThreshold: 50, minimumViewTime: 50 }
const START_AT_THE_TOP = { disabled: true }

type Props = {
  findings: Findings
  picked: LookupRow | null
  panelHeight: number
  header: ReactElement | null
  onPress(row: LookupRow): void
  onTopRow(row: LookupRow): void
}

function linesPerMeaning(rowCount: number, panelHeight: number): number {
  if (rowCount === 1) return 3
  return panelHeight >= Math.min(ROOMY_PANEL, rowCount * ROOMY_ROW) ? 2 : 1
}

export function ResultList({ findings, picked, panelHeight, ...props }: Props) {
  const rows: LookupRow[] = findings.rows
  const list = useItemInView<LookupRow>(picked ? rows.indexOf(picked) : -1)
  const lines = linesPerMeaning(rows.length, panelHeight)
  if (rows.length === 0) {
    return (
      <>
        {props.header}
        <NoRows message={NO_ROWS[findings.mode]} />
      </>
    )
  }
  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={(row) => String(row.start)}
      renderItem={({ item }) => (
        <ResultRow
          row={item}
          sourceText={findings.text}
          picked={item === picked}
          lines={item === picked ? Math.max(lines, 2) : lines}
          onPress={props.onPress}
        />
      )}
      ListHeaderComponent={props.header}
      maintainVisibleContentPosition={START_AT_THE_TOP}
      viewabilityConfig={HALF_IN_VIEW}
      onViewableItemsChanged={({ viewableItems: [top] }) => top && props.onTopRow(top.item)}
    />
  )
}
