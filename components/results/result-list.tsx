import { FlashList } from "@shopify/flash-list"
import type { ReactElement } from "react"
import { useItemInView } from "@/hooks/useItemInView"
import type { Findings, Row } from "@/lib/results/findings"
import { ResultRow } from "./result-row"

/** With this much height for each row, or for a pulled-up list, meanings get a second line. */
const ROOMY_ROW = 100
const ROOMY_LIST = 400

const HALF_IN_VIEW = { itemVisiblePercentThreshold: 50, minimumViewTime: 50 }
const START_AT_THE_TOP = { disabled: true }

type Props = {
  findings: Findings
  picked: Row | null
  panelHeight: number
  header: ReactElement | null
  empty: ReactElement
  onPress(row: Row): void
  onRowsInView(rows: Row[]): void
}

export function ResultList({ findings, picked, panelHeight, ...props }: Props) {
  const rows: Row[] = findings.rows
  const list = useItemInView<Row>(picked ? rows.indexOf(picked) : -1)
  const lines = panelHeight >= Math.min(ROOMY_LIST, rows.length * ROOMY_ROW) ? 2 : 1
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
          lines={lines}
          onPress={props.onPress}
        />
      )}
      ListHeaderComponent={props.header}
      ListEmptyComponent={props.empty}
      maintainVisibleContentPosition={START_AT_THE_TOP}
      viewabilityConfig={HALF_IN_VIEW}
      onViewableItemsChanged={({ viewableItems }) =>
        props.onRowsInView(viewableItems.map(({ item }) => item))
      }
    />
  )
}
