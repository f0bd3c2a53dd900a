import type { Form } from "@/lib/dictionary/dictionary"
import { CATEGORIES, ROLE, unpackFeatures } from "@/lib/dictionary/form-features"
import { idOfName, type Name } from "@/lib/dictionary/names"
import { GAP, SCRIPT, type SearchText } from "@/lib/japanese/search-text"
import type { Span } from "@/lib/lookup/core/types"

/** What follows a person's name, as a key. */
const TITLE =
  /^(さん|さま|くん|ちゃん|せんせい|氏|君|様|殿|先生|先輩|教授|博士|選手|監督|社長|部長|課長|首相|議員|容疑者|被告|夫人|夫妻)/
const LONGEST_TITLE = 4
/** A shorter name in katakana fits inside longer words by chance: ジョン in ダンジョン. */
const SHORTEST_PART = 4

const IN_KANJI = {
  ...unpackFeatures(0),
  category: CATEGORIES.indexOf("name"),
  roles: ROLE.noun,
  proper: 1,
}
const IN_KATAKANA = { ...IN_KANJI, katakana: 1 }

export function hasTitle({ key }: SearchText, { end }: Span): boolean {
  return TITLE.test(key.slice(end, end + LONGEST_TITLE))
}

function continuesKatakana({ scripts, gaps }: SearchText, at: number): boolean {
  return (
    scripts[at - 1] === SCRIPT.katakana && scripts[at] === SCRIPT.katakana && gaps[at] === GAP.none
  )
}

/** A name in kana is held to its own script, and a person's in hiragana to having a title. */
export function nameFits(text: SearchText, span: Span, { kind, katakana }: Name): boolean {
  const scripts = text.scripts.slice(span.start, span.end)
  if (scripts.includes(SCRIPT.kanji)) return true
  if (katakana !== scripts.every((script) => script === SCRIPT.katakana)) return false
  if (!katakana) return (kind !== "surname" && kind !== "given name") || hasTitle(text, span)
  const isPart = continuesKatakana(text, span.start) || continuesKatakana(text, span.end)
  return !isPart || scripts.length >= SHORTEST_PART
}

/** A name as the lattice sees it: a noun that no list calls common. */
export function formOfName(key: string, name: Name, namesakes = [name]): Form {
  return {
    wordId: idOfName(key, name),
    features: name.katakana ? IN_KATAKANA : IN_KANJI,
    classes: 0,
    reading: name.reading.replace(" ", ""),
    name,
    namesakes,
  }
}
