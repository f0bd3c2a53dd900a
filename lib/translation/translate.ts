/** A provider's refusal, in words for the user. */
export class TranslationRefusal extends Error {}

/** Japanese to English. A provider stops its request when the signal aborts. */
export type Translate = (text: string, signal?: AbortSignal) => Promise<string>

/** No provider has been chosen, so nothing is sent anywhere. */
export const translate: Translate = async () => {
  throw new TranslationRefusal("This version has no translation service.")
}
