import { classBit } from "@/lib/dictionary/word-classes"
import type { Rule, Sequel } from "./endings"
import { PARADIGMS, SEQUELS } from "./paradigms"
import type { StepKey } from "./steps"

/** The conjugated tail of a word: in 食べました, ました stands for the dictionary's る. */
export type Inflection = { end: number; steps: StepKey[]; said: string }

/** All the tails that could stand for one dictionary ending of words of these classes. */
export type InflectionGroup = { ending: string; classes: number; inflections: Inflection[] }

/** Longer than any chain in real prose. It keeps a repeated ending from running on. */
const MOST_STEPS = 8
const UNLESS_REACH = 2

/** Rules by their first character, and under "" those that have no text. */
type RuleIndex = Map<string, Rule[]>

function indexed(rules: Rule[]): RuleIndex {
  const index: RuleIndex = new Map()
  for (const rule of rules) {
    const first = rule.text.charAt(0)
    index.set(first, [...(index.get(first) ?? []), rule])
  }
  return index
}

const ROOTS = PARADIGMS.map(({ classes, ending, after, rules }) => ({
  ending,
  after,
  classes: classes.reduce((bits, wordClass) => bits | classBit(wordClass), 0),
  rules: indexed(rules),
}))
const SEQUEL_RULES = Object.fromEntries(
  Object.entries(SEQUELS).map(([sequel, rules]) => [sequel, indexed(rules)]),
) as Record<Sequel, RuleIndex>

/** Of two chains over the same characters, the shorter one is the explanation. */
function keep(found: Inflection[], inflection: Inflection): void {
  const rival = found.findIndex(({ end }) => end === inflection.end)
  if (rival < 0) found.push(inflection)
  else if (inflection.steps.length < found[rival].steps.length) found[rival] = inflection
}

function follow(text: string, index: RuleIndex, soFar: Inflection, found: Inflection[]): void {
  const spelt = index.get(text[soFar.end])
  const silent = index.get("")
  if (spelt) for (const rule of spelt) apply(text, rule, soFar, found)
  if (silent) for (const rule of silent) apply(text, rule, soFar, found)
}

function apply(text: string, rule: Rule, soFar: Inflection, found: Inflection[]): void {
  if (!text.startsWith(rule.text, soFar.end)) return
  const end = soFar.end + rule.text.length
  if (rule.before && !rule.before.includes(text[end])) return
  if (rule.unless?.test(text.slice(end, end + UNLESS_REACH))) return
  if (soFar.steps.length + rule.steps.length > MOST_STEPS) return
  if (rule.sequel && soFar.steps.includes(rule.steps[0]) && rule.steps[0] !== "negative") return

  const steps = soFar.steps.concat(rule.steps)
  const next = { end, steps, said: soFar.said + (rule.said ?? rule.text) }
  if (rule.sequel) follow(text, SEQUEL_RULES[rule.sequel], next, found)
  else if (steps.length > 0 || rule.before) keep(found, next)
}

/** Every way in which the text from `at` on could be the conjugated tail of a word. */
export function inflectionsAt(text: string, at: number): InflectionGroup[] {
  const groups: InflectionGroup[] = []
  const start = { end: at, steps: [], said: "" }
  for (const { ending, classes, after, rules } of ROOTS) {
    if (!rules.has(text[at]) && !rules.has("")) continue
    if (after && !after.test(text.charAt(at - 1))) continue
    const inflections: Inflection[] = []
    follow(text, rules, start, inflections)
    if (inflections.length > 0) groups.push({ ending, classes, inflections })
  }
  return groups
}
