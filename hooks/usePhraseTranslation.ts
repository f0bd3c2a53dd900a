import { useEffect, useState } from "react"
import { isOffline, whenOnline } from "@/lib/translation/connection"
import { NEEDS_CONNECTION, type PhraseOutcome, translatePhrase } from "@/lib/translation/phrase"
import { translate } from "@/lib/translation/translate"

type Request = { text: string; outcome?: PhraseOutcome }

export type PhraseTranslation = ReturnType<typeof usePhraseTranslation>

/** Runs only on `request`. An answer is shown only beside the text that it was asked for. */
export function usePhraseTranslation(text: string) {
  const [latest, setLatest] = useState<Request | null>(null)
  const current = latest?.text === text ? latest : null

  const outcome = latest?.outcome
  const wasOffline = outcome && "refusal" in outcome && outcome.refusal === NEEDS_CONNECTION
  useEffect(() => (wasOffline ? whenOnline(() => setLatest(null)) : undefined), [wasOffline])

  async function request() {
    const asked = { text }
    setLatest(asked)
    const answered = { text, outcome: await translatePhrase(text, { translate, isOffline }) }
    setLatest((now) => (now === asked ? answered : now))
  }

  return { request, busy: current !== null && !current.outcome, outcome: current?.outcome }
}
