import type { Form } from "@/lib/dictionary/dictionary"
import type { Span } from "@/lib/lookup/core/types"
import type { Inflection } from "@/lib/lookup/deinflect/inflections"

/** A dictionary form that fits some characters of the search text. */
export type Match = Span & {
  form: Form
  /** The key that the form was found under: 食べる. */
  key: string
  /** How much of the key is printed as it stands: 2 for 食べました. */
  stemLength: number
  inflection: Inflection | undefined
  /** The word classes that the inflection belongs to, as bits. */
  classes: number
  /** Found only in another spelling of the text: without a drawn-out sound, or in modern kana. */
  respelt: boolean
}
