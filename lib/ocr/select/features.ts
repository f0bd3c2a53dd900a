// What the scorer knows of a line and of each of its glyphs. Lengths are in thicknesses of the line.
import { minBy } from "es-toolkit/array"
import { meanBy, sumBy } from "es-toolkit/math"
import type { Size } from "@/lib/geometry/rect"
import { hasKanji, KANA_TWIN_OF } from "@/lib/japanese/characters"
import { clamp, median, stepsOf } from "@/lib/numbers"
import type { ScriptStep } from "@/lib/ocr/classify/line-classifier"
import type { Features } from "@/lib/ocr/core/boosted-trees"
import { type InkSample, inkOn } from "@/lib/ocr/core/ink"
import { elongationOf, pointIn } from "@/lib/ocr/core/line"
import { cutSidesOf } from "@/lib/ocr/core/position"
import { centreOf, glyphPlacesOf, glyphsOf, type ReadCharacter } from "@/lib/ocr/core/text-line"
import { extendContext } from "@/lib/ocr/recognise/beam-search"
import { type LanguageModel, symbolOf, WORD_EDGE } from "@/lib/ocr/recognise/language-model"
import { BLANK } from "@/lib/ocr/recognise/line-model"
import type { Hypothesis } from "./hypothesis"
import { RIVALRY } from "./tuning"

/** What a hypothesis is judged against. */
export type Background = {
  crop: Size
  ink: InkSample
  language: LanguageModel
  rivals: Hypothesis[]
  /** How many glyphs the most convincing line elsewhere in the box has, and how thick it is. */
  anchor: { glyphs: number; thickness: number } | undefined
}

const KANA = /[ぁ-ゖァ-ヺ]/
const ALPHANUMERIC = /[A-Za-z\d]/
const TWINS = Object.entries(KANA_TWIN_OF).flat()
/** In nats. A rare name must not count against a line without bound. */
const HIGHEST_COST = 13
/** So few points of ink tell nothing. */
const FEW_POINTS = 10

export const isJapanese = (text: string) => KANA.test(text) || hasKanji(text)

const logit = (probability: number) => clamp(Math.log(probability / (1 - probability)), -5, 7)
const confidenceOf = ({ confidence }: ReadCharacter) => confidence
const widthOf = ({ text }: ReadCharacter) => (text <= "~" ? 0.55 : 1)
const printIn = ({ japanese, latin }: ScriptStep) => japanese + latin

export function evidenceOf(line: Hypothesis, around: Background) {
  const glyphs = glyphFeaturesOf(line, around)
  return { line: lineFeaturesOf(line, glyphs, around), glyphs }
}

function glyphFeaturesOf(line: Hypothesis, { crop, language, rivals }: Background) {
  const glyphs = glyphsOf(line)
  const places = glyphPlacesOf(line, glyphs)
  const costs = costsOf(glyphs, language)
  const rivalGlyphs = rivals.map((rival) =>
    glyphsOf(rival).map((glyph) => ({ glyph, ...centreOf(glyph) })),
  )
  const gapTo = (index: number, other: number) =>
    other in places ? Math.min(2, Math.abs(places[index] - places[other]) / line.thickness) : 2

  return glyphs.map((glyph, index) => {
    const { text, posteriors } = glyph
    const { x, y } = centreOf(glyph)
    const step = minBy(line.appearance.steps, ({ along }) => Math.abs(along - places[index]))
    const reach = RIVALRY.samePlace * line.thickness
    const others = rivalGlyphs
      .map((each) => each.filter((other) => Math.hypot(other.x - x, other.y - y) < reach))
      .filter((each) => each.length > 0)
      .map((each) => (each.find((other) => other.glyph.text === text) ?? each[0]).glyph)
    const agreeing = others.filter((other) => other.text === text)
    const differing = others.filter((other) => other.text !== text)
    const toEdge = line.vertical ? Math.min(y, crop.height - y) : Math.min(x, crop.width - x)
    return {
      sureness: logit(glyph.confidence),
      posterior: posteriors.get(text) ?? 0,
      blank: posteriors.get(BLANK) ?? 0,
      kanji: Number(hasKanji(text)),
      kana: Number(KANA.test(text)),
      alphanumeric: Number(ALPHANUMERIC.test(text)),
      mark: Number(!isJapanese(text) && !ALPHANUMERIC.test(text)),
      twin: Number(TWINS.includes(text)),
      cost: costs[index],
      nextCost: costs[index + 1] ?? costs[index],
      repeated: Number(glyphs[index - 1]?.text === text || glyphs[index + 1]?.text === text),
      first: Number(index === 0),
      last: Number(index === glyphs.length - 1),
      nearestGlyph: Math.min(gapTo(index, index - 1), gapTo(index, index + 1)),
      toEdge: clamp(toEdge / line.thickness, 0, 1),
      looksJapanese: step?.japanese ?? 0,
      looksLatin: step?.latin ?? 0,
      looksHangul: step?.hangul ?? 0,
      looksPrint: step ? printIn(step) : 0,
      support: sumBy(agreeing, confidenceOf),
      opposition: sumBy(differing, confidenceOf),
      strongestOpponent: Math.max(0, ...differing.map(confidenceOf)),
      unseenByRivals: (rivals.length - others.length) / (rivals.length + 1),
    }
  })
}

type GlyphFeatures = ReturnType<typeof glyphFeaturesOf>[number]

function lineFeaturesOf(line: Hypothesis, each: GlyphFeatures[], around: Background): Features {
  const { thickness, appearance } = line
  const { crop, ink, rivals, anchor } = around
  const inside = inkOn(ink, line, 0)
  const bestRival = (fits: (rival: Hypothesis) => boolean) =>
    Math.max(0, ...rivals.filter(fits).map((rival) => meanBy(glyphsOf(rival), confidenceOf)))
  const glyphs = glyphsOf(line)
  const places = glyphPlacesOf(line, glyphs)
  const steps = stepsOf(places).map((step) => step / thickness)
  const mean = (name: keyof GlyphFeatures) => meanBy(each, (features) => features[name])
  const unread = appearance.steps.filter(({ along }) =>
    places.every((place) => Math.abs(place - along) > RIVALRY.glyphReach * thickness),
  )
  const endOutside = (way: number) => {
    const { x, y } = pointIn(line, way * (line.length / 2 + 1), 0)
    return Number(x < 0 || y < 0 || x > crop.width || y > crop.height)
  }
  return {
    count: glyphs.length,
    vertical: Number(line.vertical),
    elongation: elongationOf(line),
    meanConfidence: meanBy(glyphs, confidenceOf),
    meanSureness: mean("sureness"),
    leastSureness: Math.min(...each.map(({ sureness }) => sureness)),
    meanCost: mean("cost"),
    japaneseShare: mean("kanji") + mean("kana"),
    alphanumericShare: mean("alphanumeric"),
    repeatedShare: mean("repeated"),
    markAtEnd: each[0].mark + each[each.length - 1].mark,
    crowding: sumBy(glyphs, widthOf) / elongationOf(line),
    usualStep: steps.length ? median(steps) : 1,
    widestStep: steps.length ? Math.max(...steps) / (median(steps) + 0.01) : 1,
    unreadPrint: sumBy(unread, printIn),
    unreadWithin: sumBy(unread, (step) =>
      Math.abs(step.along) < line.length / 2 ? printIn(step) : 0,
    ),
    inkShare: inside / Math.max(1, ink.points.length),
    // Ink just outside shows that the line is a part of something larger.
    inkSpill: (inkOn(ink, line, RIVALRY.spill) - inside) / (inside + FEW_POINTS),
    meanLooksJapanese: mean("looksJapanese"),
    meanLooksLatin: mean("looksLatin"),
    meanLooksHangul: mean("looksHangul"),
    meanLooksPrint: mean("looksPrint"),
    looksUpright: logit(appearance.turns[0]),
    meanSupport: mean("support"),
    meanOpposition: mean("opposition"),
    mostOpposition: Math.max(...each.map(({ strongestOpponent }) => strongestOpponent)),
    longerRival: bestRival((rival) => glyphsOf(rival).length > glyphs.length),
    thickerRival: bestRival((rival) => rival.thickness > RIVALRY.otherSize * thickness),
    thinnerRival: bestRival((rival) => thickness > RIVALRY.otherSize * rival.thickness),
    shareOfBox: thickness / Math.min(crop.width, crop.height),
    cutSides: cutSidesOf(line, crop).length,
    cutEnds: endOutside(-1) + endOutside(1),
    anchorGlyphs: anchor?.glyphs ?? 0,
    againstAnchor: thickness / (anchor?.thickness ?? thickness),
  }
}

/** What each glyph costs in the language model, after those before it. */
function costsOf(glyphs: ReadCharacter[], language: LanguageModel): number[] {
  let context = WORD_EDGE
  return glyphs.map(({ text }) => {
    const cost = Math.min(HIGHEST_COST, language(context, symbolOf(text)))
    context = extendContext(context, text)
    return cost
  })
}
