import { useState } from "react"
import { isOffline } from "@/lib/translation/connection"
import { type PhraseOutcome, translatePhrase } from "@/lib/translation/phrase"
import { translate } from "@/lib/translation/translate"

type Request = { text: string; outcome?: PhraseOutcome }

export type PhraseTranslation = ReturnType<typeof usePhraseTranslation>

/** Runs only on `request`. An answer is shown only beside the text that it was asked for. */
export function usePhraseTranslation(text: string) {
  const [latest, setLatest] = useState<Request | null>(null)
  const current = latest?.text === text ? latest : null

  async function request() {
    const asked = { text }
    setLatest(asked)
    const outcome = await translatePhrase(text, { translate, isOffline })
    setLatest((now) => (now === asked ? { text, outcome } : now))
  }

  return { request, busy: current !== null && !current.outcome, outcome: current?.outcome }
}
