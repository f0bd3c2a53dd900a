import { useState } from "react"
import type { LookupRow } from "@/lib/results/findings"

/**
 * The place in the text that the reader has got to, which the recognised string keeps in view:
 * the picked row, or else the first row that the list shows.
 */
export function usePlaceInText(passage: number, picked: LookupRow | null) {
  const [top, setTop] = useState({ passage, start: 0 })
  return {
    place: picked?.start ?? (top.passage === passage ? top.start : 0),
    onTopRow: ({ start }: LookupRow) => setTop({ passage, start }),
  }
}
