import { lengthened } from "./slurs"
import type { StepKey } from "./steps"

/** The ways in which an ending can itself conjugate. `paradigms.ts` has the rules of each. */
export type Sequel =
  | "ichidan"
  | "causative"
  | "passive"
  | "potential"
  | "contracted"
  | "godanRu"
  | "godanU"
  | "godanKu"
  | "godanSu"
  | "aru"
  | "adjective"
  | "nai"
  | "masu"

export type Rule = {
  text: string
  steps: StepKey[]
  /** If set, the word goes on by these rules: ま leaves す, した or せん to come. */
  sequel?: Sequel
  /** If set, the rule holds only in front of one of these characters. */
  before?: string
  /** If set, the rule does not hold in front of this. */
  unless?: RegExp
  /** How `text` is said, where it holds a kanji. */
  said?: string
}

/** The forms of a verb that endings attach to, with 書く as the example. */
export type Stem =
  | "plain" // 書く
  | "negative" // 書か(ない)
  | "clippedNegative" // 書か(ね), which after 食べ or し would be a stem and a particle
  | "classicalNegative" // 書か(ず), which differs only in する: せ(ず)
  | "continuative" // 書き(ます)
  | "bare" // 書き, with nothing after it
  | "euphonic" // 書い(て)
  | "conditional" // 書け(ば)
  | "imperative" // 書け
  | "volitional" // 書こ(う)
  | "potential" // 書け(る)
  | "passive" // 書かれ(る)
  | "passiveOrPotential" // 食べられ(る)
  | "causative" // 書かせ(る)
  | "shortCausative" // 書か(す)

export function rule(text: string, steps: StepKey[], sequel?: Sequel): Rule {
  return { text, steps, sequel }
}

/** ない as rough speech has it, after `lead`: ねえ, ねぇ, ねー. */
export function slurredNegatives(lead: string, steps: StepKey[] = ["negative"]): Rule[] {
  return lengthened(`${lead}ね`).map((text) => rule(text, steps))
}

/** The negatives of western Japan have a past and a te-form: 行かへんかった, 行かんで. */
export function westernNegatives(text: string, steps: StepKey[] = ["negative"]): Rule[] {
  return [
    rule(text, steps),
    rule(`${text}かった`, [...steps, "past"]),
    rule(`${text}かったら`, [...steps, "tara"]),
  ]
}

export const PAST_ENDINGS = [rule("た", ["past"]), rule("たら", ["tara"]), rule("たり", ["tari"])]

export const VERB_ENDINGS: Record<Stem, Rule[]> = {
  plain: [rule("", []), rule("まい", ["mai"])],
  negative: [
    rule("な", ["negative"], "nai"),
    ...slurredNegatives(""),
    ...westernNegatives("へん"),
    rule("なあかん", ["obligation"]),
    rule("は", ["honorific"], "godanRu"),
    // Set phrases such as なければならない have entries of their own, and start after this stem.
    { text: "", steps: ["negativeStem"], before: "な" },
  ],
  clippedNegative: [rule("ね", ["negative"])],
  classicalNegative: [
    rule("ず", ["negative"]),
    rule("ぬ", ["negative"]),
    ...westernNegatives("ん"),
    rule("んといて", ["negative", "request"]),
    rule("にゃ", ["obligation"]),
    rule("ざる", ["negative", "attributive"]),
    rule("ずに", ["without"]),
    rule("ねば", ["obligation"]),
    rule("む", ["volitional"]),
    rule("しめ", ["causative"], "causative"),
    { text: "", steps: ["negativeStem"], before: "ねざず" },
  ],
  continuative: [
    rule("ま", ["polite"], "masu"),
    rule("た", ["desire"], "adjective"),
    rule("ながら", ["while"]),
    rule("つつ", ["while"]),
    rule("なさい", ["nasai"]),
    rule("たまえ", ["nasai"]),
    rule("そう", ["appearance"]),
    rule("すぎ", ["excess"], "potential"),
    { text: "過ぎ", said: "すぎ", steps: ["excess"], sequel: "potential" },
    ...lengthened("て").map((text) => rule(text, ["desire"])),
    rule("とうな", ["desire", "negative"], "nai"),
    rule("やが", ["scorn"], "godanRu"),
    rule("んさい", ["nasai"]),
    rule("なはれ", ["nasai"]),
    rule("まへん", ["polite", "negative"]),
    rule("まひょ", ["polite", "volitional"]),
    rule("けり", ["classicalPast"]),
  ],
  bare: [rule("", ["stem"])],
  // After 読ん or 泳い, the first sound of these is voiced: 読んで, 読んじゃう.
  euphonic: [
    ...PAST_ENDINGS,
    rule("て", ["te"]),
    rule("ちゃ", ["teWa"]),
    rule("たろう", ["past", "presumptive"]),
    rule("てい", ["progressive"], "ichidan"),
    rule("て", ["progressive"], "contracted"),
    { text: "てん", steps: ["progressive"], before: "のだじかねで" },
    rule("てお", ["progressive"], "godanRu"),
    rule("と", ["progressive"], "godanRu"),
    rule("ちょ", ["progressive"], "godanRu"),
    ...["とう", "とー"].map(
      (text): Rule => ({ text, steps: ["progressive"], before: "とよねけばっ" }),
    ),
    rule("ては", ["progressive", "honorific"], "godanRu"),
    rule("たげ", ["favour"], "potential"),
    { text: "たる", steps: ["favour"], before: "わでぞかっ!" },
    rule("てもうた", ["completed", "past"]),
    rule("てもた", ["completed", "past"]),
    rule("てあ", ["resultant"], "aru"),
    rule("てしま", ["completed"], "godanU"),
    rule("ちゃ", ["completed"], "godanU"),
    rule("ちま", ["completed"], "godanU"),
    rule("てお", ["preparatory"], "godanKu"),
    rule("と", ["preparatory"], "godanKu"),
    rule("てみ", ["attempt"], "ichidan"),
    rule("てください", ["request"]),
    { text: "て下さい", said: "てください", steps: ["request"] },
  ],
  conditional: [rule("ば", ["ba"])],
  imperative: [rule("", ["imperative"])],
  volitional: [rule("う", ["volitional"]), { text: "っ", steps: ["volitional"], before: "かと" }],
  potential: [rule("", ["potential"], "potential")],
  passive: [rule("", ["passive"], "passive")],
  passiveOrPotential: [rule("", ["passiveOrPotential"], "passive")],
  causative: [rule("", ["causative"], "causative")],
  shortCausative: [rule("", ["causative"], "godanSu")],
}

/** What 高い, 食べたい and 食べない share, after the stem. */
export const ADJECTIVE_CORE = [
  ...PAST_ENDINGS.map((ending) => ({ ...ending, text: `かっ${ending.text}` })),
  rule("く", ["adverbial"]),
  rule("くて", ["te"]),
  rule("くちゃ", ["teWa"]),
  rule("くっちゃ", ["teWa"]),
  rule("くって", ["te"]),
  rule("かったろう", ["past", "presumptive"]),
  rule("ければ", ["ba"]),
  rule("けりゃ", ["ba"]),
  rule("きゃ", ["ba"]),
  rule("かろう", ["presumptive"]),
  rule("そう", ["appearance"]),
  rule("すぎ", ["excess"], "potential"),
]

export const ADJECTIVE_ENDINGS: Rule[] = [
  ...ADJECTIVE_CORE,
  rule("くな", ["negative"], "nai"),
  ...slurredNegatives("く"),
  rule("くね", ["negative"]),
  rule("くありません", ["polite", "negative"]),
  rule("くありませんでした", ["polite", "negative", "past"]),
  rule("からず", ["negative"]),
  rule("き", ["attributive"]),
  rule("ゅう", ["adverbial"]),
  rule("っ", ["exclamation"]),
  rule("さ", ["noun"]),
  rule("げ", ["appearance"]),
  rule("さそう", ["appearance"]),
  rule("が", ["showsSigns"], "godanRu"),
  { text: "過ぎ", said: "すぎ", steps: ["excess"], sequel: "potential" },
]

/** What follows the ま of ます. */
export const POLITE_ENDINGS = [
  rule("した", ["past"]),
  rule("したら", ["tara"]),
  rule("して", ["te"]),
  rule("せん", ["negative"]),
  rule("せんでした", ["negative", "past"]),
  rule("せぬ", ["negative"]),
  rule("しょう", ["volitional"]),
  rule("せ", ["imperative"]),
  rule("すれば", ["ba"]),
  rule("すまい", ["mai"]),
]

function negatedCopula(lead: string): Rule[] {
  return [
    rule(`${lead}な`, ["negative"], "nai"),
    ...slurredNegatives(lead),
    rule(`${lead}ありません`, ["polite", "negative"]),
    rule(`${lead}ありませんでした`, ["polite", "negative", "past"]),
  ]
}

export const POLITE_COPULA_ENDINGS = [
  rule("でした", ["past"]),
  rule("でしたら", ["tara"]),
  rule("でして", ["te"]),
]

/** The forms of だ that a na-adjective takes too. */
export const COPULA_ENDINGS: Rule[] = [
  ...PAST_ENDINGS.map((ending) => ({ ...ending, text: `だっ${ending.text}` })),
  ...negatedCopula("じゃ"),
  ...negatedCopula("では"),
  // Or 心配なし and 心配ない would lose their negative.
  {
    text: "な",
    steps: ["attributive"],
    unless: /^(し[でにのだ]|[しい](?![ぁ-ゖ])|い[よねわぞで])/,
  },
  rule("でした", ["polite", "past"]),
]
