import { TimeoutError } from "es-toolkit/error"
import { withTimeout } from "es-toolkit/promise"
import { countGraphemes } from "unicode-segmenter/grapheme"
import { type Translate, TranslationRefusal } from "./translate"

const CHARACTER_LIMIT = 500
const TIMEOUT_MS = 8000

export const NEEDS_CONNECTION = "Translation needs a connection."

export type PhraseOutcome = { translation: string } | { refusal: string }

type Services = { translate: Translate; isOffline(): Promise<boolean> }

/** Gives up on time even if the provider ignores the signal. */
function translateInTime(text: string, translate: Translate): Promise<string> {
  const request = new AbortController()
  return withTimeout(() => translate(text, request.signal), TIMEOUT_MS).catch((error: unknown) => {
    if (!(error instanceof TimeoutError)) throw error
    request.abort()
    throw new TranslationRefusal("Translation timed out — try again.")
  })
}

/** Never rejects: whatever goes wrong comes back as a message. */
export async function translatePhrase(text: string, services: Services): Promise<PhraseOutcome> {
  try {
    if (await services.isOffline()) return { refusal: NEEDS_CONNECTION }
    if (countGraphemes(text) > CHARACTER_LIMIT) {
      return {
        refusal: `Translation takes up to ${CHARACTER_LIMIT} characters — select less text.`,
      }
    }
    return { translation: await translateInTime(text, services.translate) }
  } catch (error) {
    return {
      refusal:
        error instanceof TranslationRefusal ? error.message : "Translation failed — try again.",
    }
  }
}
