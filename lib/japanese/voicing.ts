const MARKS = { full: "\u3099", half: "\u309a" }

/** With its first sound voiced, if that can be: かわ gives がわ, and ほん gives ぼん or (half) ぽん. */
export function voiced(kana: string, mark: keyof typeof MARKS = "full"): string {
  const first = (kana.charAt(0) + MARKS[mark]).normalize("NFC")
  return first.length === 1 && first !== "ゔ" ? first + kana.slice(1) : kana
}
