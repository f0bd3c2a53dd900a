import { isCommon } from "@/lib/dictionary/form-traits"
import { GAP, SCRIPT, type SearchText } from "@/lib/dictionary/search-text"
import type { Match } from "./search"
import type { Span } from "./types"

export const UNKNOWN = {
  character: 0,
  katakana: 1,
  katakanaPart: 2,
  name: 3,
  titledName: 4,
} as const

/** Characters that may be left without an entry, and which UNKNOWN kind they are. */
export type UnknownSpan = Span & { kind: number }

/** A known word must be this long before the rest of a katakana run may be left unknown. */
const TRUSTED_KATAKANA_LENGTH = 4
const LONGEST_NAME = 5

const TITLE =
  /^(さん|さま|くん|ちゃん|せんせい|氏|君|様|殿|先生|先輩|教授|博士|選手|監督|社長|部長|課長|首相|議員|容疑者|被告|夫人|夫妻)/
const SURNAME_STARTS =
  "佐鈴高田伊渡山中小加吉松井木林斎斉清池橋阿石森前藤後岡長村近坂遠青福太西金三原竹上柴酒工横宮内安谷大丸今河武杉千久岩桜野菊新古市平川島水北浜黒秋永矢飯関荒星堀早篠須片荻浅"
const SURNAME_ENDS =
  "藤木橋田中辺本村林口上水崎川下島野井岡谷原山沢浦尾部内塚森瀬倉宮坂松沼久戸江屋嶺垣"
const GIVEN_NAME_ENDS = "子郎夫雄男美恵代江介助之也哉彦樹太平司治二一香奈菜里紀織"

function kanjiNameKind({ key }: SearchText, { start, end }: Span): number | undefined {
  if (TITLE.test(key.slice(end, end + 4))) return UNKNOWN.titledName
  const length = end - start
  const hasSurname = SURNAME_STARTS.includes(key[start]) && SURNAME_ENDS.includes(key[start + 1])
  const hasGivenName = GIVEN_NAME_ENDS.includes(key[end - 1])
  const isName = length === 2 ? hasSurname || hasGivenName : hasSurname && hasGivenName
  return isName ? UNKNOWN.name : undefined
}

function namesFrom(text: SearchText, start: number): UnknownSpan[] {
  const names: UnknownSpan[] = []
  const { scripts } = text
  for (
    let end = start + 2;
    end <= start + LONGEST_NAME && scripts[end - 1] === SCRIPT.kanji;
    end++
  ) {
    const kind = kanjiNameKind(text, { start, end })
    if (kind !== undefined) names.push({ start, end, kind })
  }
  return names
}

function katakanaRunEnd({ scripts, gaps }: SearchText, start: number): number {
  let end = start + 1
  while (scripts[end] === SCRIPT.katakana && gaps[end] === GAP.none) end++
  return end
}

/** The whole run, and what is left of it beside a well-known word: トヨタ in トヨタグループ. */
function katakanaSpans(run: Span, matchesFrom: Match[][]): UnknownSpan[] {
  const spans = [{ ...run, kind: UNKNOWN.katakana as number }]
  for (const { start, end, form } of matchesFrom.slice(run.start, run.end).flat()) {
    if (end - start < TRUSTED_KATAKANA_LENGTH || !isCommon(form.traits)) continue
    const rest =
      start === run.start ? { start: end, end: run.end } : { start: run.start, end: start }
    const touchesEnd = start === run.start || end === run.end
    if (touchesEnd && rest.end - rest.start > 1) spans.push({ ...rest, kind: UNKNOWN.katakanaPart })
  }
  return spans
}

/** Every single character, so that a path always exists, and whatever looks like a name. */
export function unknownSpansOf(
  text: SearchText,
  boundaries: boolean[],
  matchesFrom: Match[][],
): UnknownSpan[] {
  const spans: UnknownSpan[] = []
  let katakanaEnd = 0
  for (let start = 0; start < text.key.length; start++) {
    if (!boundaries[start]) continue
    spans.push({ start, end: boundaries.indexOf(true, start + 1), kind: UNKNOWN.character })
    if (text.scripts[start] === SCRIPT.kanji) spans.push(...namesFrom(text, start))
    if (text.scripts[start] === SCRIPT.katakana && start >= katakanaEnd) {
      katakanaEnd = katakanaRunEnd(text, start)
      if (katakanaEnd > start + 1)
        spans.push(...katakanaSpans({ start, end: katakanaEnd }, matchesFrom))
    }
  }
  return spans.filter(({ start, end }) => boundaries[start] && boundaries[end])
}
