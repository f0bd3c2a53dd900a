import { create } from "zustand"
import { getDictionary } from "@/db/connection"
import type { Furigana } from "@/lib/japanese/furigana"
import type { KanjiRow, Mode } from "@/lib/lookup/core/types"
import { lookUpKanji } from "@/lib/lookup/kanji"
import { lookUpWords } from "@/lib/lookup/words"
import type { Findings } from "@/lib/results/findings"
import { lookupState } from "@/lib/results/lookup-state"
import { useReadingChoices } from "./reading-choices"

export async function findKanji(text: string): Promise<KanjiRow[]> {
  return lookUpKanji(await getDictionary(), text)
}

async function find(text: string, mode: Mode, furigana: Furigana[]): Promise<Findings> {
  return mode === "word"
    ? { text, mode, rows: await lookUpWords(await getDictionary(), text, { furigana }) }
    : { text, mode, rows: await findKanji(text) }
}

/** The first lookup also reads the weights, which can be done while the models load. */
export async function warmUpLookup(): Promise<void> {
  await find("本を読む", "word", [])
}

function createLookupStore() {
  const store = create(lookupState({ find, currentMode: () => useReadingChoices.getState().mode }))
  useReadingChoices.subscribe(({ mode }, before) => {
    if (mode !== before.mode) store.getState().lookUpAgain()
  })
  return store
}

export type LookupStore = ReturnType<typeof createLookupStore>

export const useLiveLookup = createLookupStore()
export const useEditorLookup = createLookupStore()
