import { useEffect, useState } from "react"
import type { KanjiRow } from "@/lib/lookup/core/types"
import { LOOKUP_FAILED } from "@/lib/results/lookup-state"
import { showToast } from "@/lib/toast"
import { findKanji } from "@/stores/lookup"

/** The distinct kanji of a text; none until the dictionary has answered. */
export function useKanjiOf(text: string): KanjiRow[] {
  const [found, setFound] = useState({ text, rows: [] as KanjiRow[] })
  useEffect(() => {
    findKanji(text).then(
      (rows) => setFound({ text, rows }),
      () => showToast(LOOKUP_FAILED),
    )
  }, [text])
  return found.text === text ? found.rows : []
}
