import { create } from "zustand"
import { getDictionary } from "@/db/connection"
import type { Furigana } from "@/lib/japanese/furigana"
import type { KanjiRow, WordRow } from "@/lib/lookup/core/types"
import { lookUpKanji } from "@/lib/lookup/kanji"
import { lookUpWords } from "@/lib/lookup/words"
import { lookupState } from "@/lib/results/lookup-state"
import { useModes } from "./modes"

export async function findKanji(text: string): Promise<KanjiRow[]> {
  return lookUpKanji(await getDictionary(), text)
}

async function findWords(text: string, furigana?: Furigana[]): Promise<WordRow[]> {
  return lookUpWords(await getDictionary(), text, { furigana })
}

/** The first lookup also reads the weights, which can be done while the models load. */
export async function warmUpLookup(): Promise<void> {
  await findWords("本を読む")
}

function createLookupStore() {
  const currentMode = () => useModes.getState().mode
  const store = create(lookupState({ findWords, findKanji, currentMode }))
  useModes.subscribe(({ mode }, before) => {
    if (mode !== before.mode) store.getState().lookUpAgain()
  })
  return store
}

export type LookupStore = ReturnType<typeof createLookupStore>

export const useLiveLookup = createLookupStore()
export const useEditorLookup = createLookupStore()
