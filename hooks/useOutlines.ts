import { useMemo } from "react"
import { type LookupRow, occurrencesOf } from "@/lib/results/findings"
import { characterOutlines, type Outline, outlinesOf } from "@/lib/results/outlines"
import { useEditorLookup } from "@/stores/lookup"
import { useStillReading } from "@/stores/still-reading"

const NONE: Outline[] = []

/** Where on the picture each row of results stands, and the picked one, and each character. */
export function useOutlines() {
  const reading = useStillReading((state) => state.reading)
  // Until its lookup answers, the rows are those of the text before.
  const findings = useEditorLookup(({ findings }) =>
    findings?.text === reading?.result.text ? findings : null,
  )
  const picked = useEditorLookup((state) => state.picked)

  const outline = useMemo(() => {
    if (!reading || !findings) return () => NONE
    return (rows: LookupRow[]) =>
      outlinesOf(
        reading,
        rows.flatMap((row) => occurrencesOf(findings, row)),
      )
  }, [reading, findings])

  return {
    mode: findings?.mode ?? "word",
    all: useMemo(() => outline(findings?.rows ?? []), [outline, findings]),
    lit: useMemo(() => (picked ? outline([picked]) : NONE), [outline, picked]),
    characters: useMemo(() => (reading ? characterOutlines(reading) : NONE), [reading]),
  }
}
