import type { WordClass } from "@/lib/dictionary/word-classes"
import { KANJI } from "@/lib/japanese/characters"
import { voiced } from "@/lib/japanese/voicing"
import {
  ADJECTIVE_CORE,
  ADJECTIVE_ENDINGS,
  COPULA_ENDINGS,
  POLITE_COPULA_ENDINGS,
  POLITE_ENDINGS,
  type Rule,
  rule,
  type Sequel,
  type Stem,
  slurredNegatives,
  VERB_ENDINGS,
  westernNegatives,
} from "./endings"
import { lengthened, SLURS } from "./slurs"

/** Words of these classes swap their dictionary ending for the text of one of the rules. */
type Paradigm = {
  classes: WordClass[]
  ending: string
  /** If set, the stem's last character must be one of these. */
  after?: RegExp
  rules: Rule[]
}

/** How each stem of a verb ends. Variants are parted by "/", and a missing stem does not exist. */
type Stems = Partial<Record<Stem, string>>

const AFTER_KANJI = new RegExp(`[${KANJI}]`, "u")
/** Only these can end the stem of an ichidan verb, whose bare stem would otherwise fit anywhere. */
const ICHIDAN_STEM_END = new RegExp(`[いきぎしじちにひびみりえけげせぜてでねへべめれ${KANJI}]`, "u")

function withLead(lead: string, ending: Rule, isVoiced = false): Rule {
  const joined = (text: string) => lead + (isVoiced ? voiced(text).replace("ぢ", "じ") : text)
  return { ...ending, text: joined(ending.text), said: ending.said && joined(ending.said) }
}

function verb(stems: Stems, { isVoiced = false } = {}): Rule[] {
  return (Object.keys(VERB_ENDINGS) as Stem[]).flatMap((stem) =>
    (stems[stem]?.split("/") ?? []).flatMap((lead) =>
      VERB_ENDINGS[stem].map((ending) => withLead(lead, ending, isVoiced && stem === "euphonic")),
    ),
  )
}

/** `column` is the verb's last sound with each vowel in turn: かきくけこ. */
function godan(column: string, euphonic: string): Stems {
  const [a, i, u, e, o] = column
  return {
    plain: u,
    negative: a,
    clippedNegative: a,
    classicalNegative: a,
    continuative: i,
    bare: i,
    euphonic,
    conditional: e,
    imperative: e,
    volitional: o,
    potential: e,
    passive: `${a}れ`,
    causative: `${a}せ`,
    shortCausative: a,
  }
}

const GODAN_U = godan("わいうえお", "っ")
const GODAN_KU = godan("かきくけこ", "い")
const GODAN_SU = { ...godan("さしすせそ", "し"), shortCausative: undefined }
const GODAN_RU = godan("らりるれろ", "っ")
const ARU = verb({
  ...GODAN_RU,
  clippedNegative: undefined,
  negative: undefined,
  potential: undefined,
  shortCausative: undefined,
})

// A verb takes its voices in one order, causative first, so each of these adds to the one above.
const POTENTIAL: Stems = {
  plain: "る",
  negative: "",
  classicalNegative: "",
  continuative: "",
  bare: "",
  euphonic: "",
  conditional: "れ",
}
const PASSIVE: Stems = { ...POTENTIAL, volitional: "よ", imperative: "ろ/よ" }
const CAUSATIVE: Stems = { ...PASSIVE, passive: "られ" }
const ICHIDAN: Stems = {
  ...PASSIVE,
  passiveOrPotential: "られ",
  potential: "れ",
  causative: "させ",
}

const SURU: Stems = {
  plain: "する",
  negative: "し",
  classicalNegative: "せ",
  continuative: "し",
  bare: "し",
  euphonic: "し",
  conditional: "すれ",
  imperative: "しろ/せよ",
  volitional: "しよ",
  passive: "され/せられ",
  causative: "させ",
}
/** The classical plain form, which lives on in すべき. */
const SU: Rule = { text: "す", steps: [], before: "べま" }
const SURU_RULES = [
  ...verb(SURU),
  SU,
  ...["せえへん", "せーへん", "せへん", "しいひん", "しひん"].flatMap((text) =>
    westernNegatives(text),
  ),
]

const ZURU = verb({
  negative: "じ",
  classicalNegative: "ぜ",
  continuative: "じ",
  bare: "じ",
  euphonic: "じ",
  conditional: "ずれ",
  imperative: "ぜよ",
  passive: "ぜられ/じられ",
})

const KURU = verb({
  plain: "くる",
  negative: "こ",
  classicalNegative: "こ",
  continuative: "き",
  bare: "き",
  euphonic: "き",
  conditional: "くれ",
  imperative: "こい",
  volitional: "こよ",
  potential: "これ",
  passiveOrPotential: "こられ",
  causative: "こさせ",
}).concat(["けえへん", "こーへん", "きいひん", "きひん"].flatMap((text) => westernNegatives(text)))

/** 来 stands for こ, き or く, as the ending demands. */
function inKanji(kuru: Rule): Rule {
  return { ...kuru, text: `来${kuru.text.slice(1)}`, said: kuru.said ?? kuru.text }
}

function asVerb(suru: Rule): Rule {
  return { ...suru, steps: ["suru", ...suru.steps] }
}

function politeNegatives(lead: string): Rule[] {
  return [rule(`${lead}ません`, ["polite"]), rule(`${lead}ませんでした`, ["polite", "past"])]
}

/** Speech slurs られない: 信じらんない, やってらんねえ. */
const CANNOT = [
  rule("らんな", ["potential", "negative"], "nai"),
  ...slurredNegatives("らん", ["potential", "negative"]),
]
/** The ら or れ before a negative is slurred too: 分かんない, 知んねえ, くんない. */
const NASAL_NEGATIVES = [
  rule("んな", ["negative"], "nai"),
  ...slurredNegatives("ん"),
  rule("んね", ["negative"]),
]
/** And so is る before の and じゃ: やんの, 入んじゃねえ. */
const NASAL_PLAIN: Rule = { text: "ん", steps: ["slurred"], before: "のじ" }

const ICHIDAN_RULES = [
  ...verb(ICHIDAN),
  ...CANNOT,
  rule("まい", ["mai"]),
  rule("りゃ", ["ba"]),
  ...["ひん", "いひん", "えへん", "ーへん"].flatMap((text) => westernNegatives(text)),
]
/** In the west, 買って is 買うて and 言った is 言うた. */
const GODAN_U_RULES = [
  ...verb(GODAN_U),
  ...verb({ euphonic: "う" }).filter(({ text }) => /^う[てた]/.test(text)),
]

function slurredAs(texts: string[]): Rule[] {
  return texts.map((text) => rule(text, ["slurred"]))
}

const SLURRED_ADJECTIVES: Paradigm[] = [
  ...SLURS.map(
    ({ sound, slurred }): Paradigm => ({
      classes: ["adj-i"],
      ending: `${sound}い`,
      rules: [
        ...slurredAs(lengthened(slurred)),
        { text: `${slurred}っ`, steps: ["slurred"], unless: /^[ぁ-ゖ]/ },
      ],
    }),
  ),
  // The slurred sound may hide in a kanji, or be spelt after it again: 強ぇ, 痛ってぇ, 関係無ぇ.
  {
    classes: ["adj-i"],
    ending: "い",
    after: AFTER_KANJI,
    rules: slurredAs(["", "え", "け", "げ", "て", "って"].flatMap(lengthened)),
  },
]

const NOUN_WITH_SURU = [...SURU_RULES, ...verb({ potential: "でき" })].map(asVerb)

export const PARADIGMS: Paradigm[] = [
  { classes: ["v1", "v1-s"], ending: "る", after: ICHIDAN_STEM_END, rules: ICHIDAN_RULES },
  { classes: ["v1"], ending: "る", after: ICHIDAN_STEM_END, rules: [NASAL_PLAIN] },
  { classes: ["vs-i"], ending: "る", rules: [{ ...NASAL_PLAIN, before: "のじだ" }] },
  { classes: ["v1-s"], ending: "れる", rules: NASAL_NEGATIVES },
  { classes: ["v1"], ending: "える", after: AFTER_KANJI, rules: [rule("ゆる", ["attributive"])] },
  { classes: ["v1"], ending: "れる", after: AFTER_KANJI, rules: [rule("るる", ["attributive"])] },
  { classes: ["v5u"], ending: "う", rules: GODAN_U_RULES },
  { classes: ["v5u-s"], ending: "う", rules: verb({ ...GODAN_U, euphonic: "う" }) },
  { classes: ["v5k"], ending: "く", rules: verb(GODAN_KU) },
  { classes: ["v5k-s"], ending: "く", rules: verb({ ...GODAN_KU, euphonic: "っ" }) },
  { classes: ["v5g"], ending: "ぐ", rules: verb(godan("がぎぐげご", "い"), { isVoiced: true }) },
  { classes: ["v5s"], ending: "す", rules: verb(GODAN_SU) },
  { classes: ["v5t"], ending: "つ", rules: verb(godan("たちつてと", "っ")) },
  { classes: ["v5n"], ending: "ぬ", rules: verb(godan("なにぬねの", "ん"), { isVoiced: true }) },
  { classes: ["v5b"], ending: "ぶ", rules: verb(godan("ばびぶべぼ", "ん"), { isVoiced: true }) },
  { classes: ["v5m"], ending: "む", rules: verb(godan("まみむめも", "ん"), { isVoiced: true }) },
  { classes: ["v5r"], ending: "る", rules: [...verb(GODAN_RU), ...NASAL_NEGATIVES, NASAL_PLAIN] },
  { classes: ["v5r-i"], ending: "る", rules: ARU },
  { classes: ["v5r-i"], ending: "ある", rules: [rule("な", ["negative"], "nai")] },
  {
    classes: ["v5aru"],
    ending: "る",
    rules: verb({ ...GODAN_RU, continuative: "い/り", imperative: "い" }),
  },
  { classes: ["vk"], ending: "くる", rules: KURU },
  { classes: ["vk"], ending: "来る", rules: KURU.map(inKanji) },
  { classes: ["vs-i"], ending: "する", rules: SURU_RULES },
  {
    classes: ["vs-s"],
    ending: "する",
    rules: [...SURU_RULES, ...verb({ negative: "さ", potential: "せ", volitional: "そ" })],
  },
  { classes: ["vz"], ending: "ずる", rules: ZURU },
  { classes: ["vs"], ending: "", rules: NOUN_WITH_SURU },
  { classes: ["adj-i", "adj-ix"], ending: "い", rules: ADJECTIVE_ENDINGS },
  ...SLURRED_ADJECTIVES,
  {
    classes: ["adj-ix"],
    ending: "いい",
    rules: ADJECTIVE_ENDINGS.map((ending) => withLead("よ", ending)),
  },
  {
    classes: ["adj-na"],
    ending: "",
    rules: [...COPULA_ENDINGS, rule("に", ["adverbial"]), rule("そう", ["appearance"])],
  },
  {
    classes: ["ends-da"],
    ending: "だ",
    rules: [...COPULA_ENDINGS, rule("で", ["te"]), rule("です", ["polite"])],
  },
  { classes: ["ends-desu"], ending: "です", rules: POLITE_COPULA_ENDINGS },
  { classes: ["ends-masu"], ending: "す", rules: POLITE_ENDINGS },
  {
    classes: ["ends-nai"],
    ending: "ない",
    rules: [...politeNegatives(""), ...politeNegatives("あり")],
  },
  {
    classes: ["ends-nai"],
    ending: "らない",
    rules: [...politeNegatives("り"), ...slurredAs(["んない", ...lengthened("んね")])],
  },
  { classes: ["ends-nai"], ending: "かない", rules: politeNegatives("き") },
]

const PLAIN_ADJECTIVE = rule("い", [])

export const SEQUELS: Record<Sequel, Rule[]> = {
  ichidan: ICHIDAN_RULES,
  causative: verb(CAUSATIVE),
  passive: verb(PASSIVE),
  potential: verb(POTENTIAL),
  contracted: [...verb({ ...POTENTIAL, bare: undefined, imperative: "ろ" }), ...CANNOT],
  godanRu: verb(GODAN_RU),
  godanU: verb(GODAN_U),
  godanKu: verb(GODAN_KU),
  godanSu: verb({ plain: "す", continuative: "し", euphonic: "し", passive: "され" }),
  aru: ARU,
  adjective: [PLAIN_ADJECTIVE, ...ADJECTIVE_ENDINGS],
  nai: [
    PLAIN_ADJECTIVE,
    ...ADJECTIVE_CORE,
    rule("いで", ["te"]),
    rule("いでください", ["request"]),
    rule("さそう", ["appearance"]),
  ],
  masu: [rule("す", []), ...POLITE_ENDINGS],
}
