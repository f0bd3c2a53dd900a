import { useCallback, useMemo } from "react"
import type { Rect } from "@/lib/geometry/rect"
import { type Turn, turnedRect } from "@/lib/geometry/turn"
import type { RecognisedText } from "@/lib/ocr/core/types"
import type { LookupRow } from "@/lib/results/findings"
import {
  characterOutlines,
  type Outline,
  type RecognisedCrop,
  rowOutlines,
} from "@/lib/results/outlines"
import { useEditor } from "@/stores/editor"
import { useEditorLookup } from "@/stores/lookup"

const NONE: Outline[] = []

function turned(crop: Rect, result: RecognisedText, turn: Turn): RecognisedCrop {
  const liesSideways = (turn - result.turn) % 180 !== 0
  const blocks = result.blocks.map((block) => ({
    ...block,
    vertical: block.vertical !== liesSideways,
    characters: block.characters.map((each) => ({ ...each, box: turnedRect(each.box, turn) })),
  }))
  return { crop: turnedRect(crop, turn), result: { ...result, blocks } }
}

/** Where on the turned picture each row of results stands, and the picked one, and each character. */
export function useOutlines() {
  const crop = useEditor((state) => state.recognised?.crop)
  const mended = useEditor((state) => state.mended)
  const turn = useEditor((state) => state.turn)
  const shown = useMemo(() => crop && mended && turned(crop, mended, turn), [crop, mended, turn])
  // Until its lookup answers, the rows are those of the text before.
  const findings = useEditorLookup(({ findings }) =>
    findings?.text === shown?.result.text ? findings : null,
  )
  const picked = useEditorLookup((state) => state.picked)

  const outline = useCallback(
    (rows: LookupRow[]) => (shown && findings ? rowOutlines(shown, findings, rows) : NONE),
    [shown, findings],
  )

  return {
    mode: findings?.mode ?? "word",
    all: useMemo(() => outline(findings?.rows ?? []), [outline, findings]),
    lit: useMemo(() => (picked ? outline([picked]) : NONE), [outline, picked]),
    characters: useMemo(() => (shown ? characterOutlines(shown) : NONE), [shown]),
  }
}
