import { useState } from "react"
import type { Row } from "@/lib/results/findings"

/**
 * The place in the text that the reader has got to, which the recognised string keeps in view:
 * the picked row while the list shows it, and otherwise the first row that the list shows.
 */
export function usePlaceInText(passage: number, picked: Row | null) {
  const [inView, setInView] = useState({ passage, starts: [0] })
  const starts = inView.passage === passage ? inView.starts : []
  return {
    place: picked && starts.includes(picked.start) ? picked.start : (starts[0] ?? 0),
    onRowsInView: (rows: Row[]) => setInView({ passage, starts: rows.map((row) => row.start) }),
  }
}
