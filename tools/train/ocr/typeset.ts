import { pathToFileURL } from "node:url"
import type { Page } from "@playwright/test"
import type { Rect } from "@/lib/geometry/rect"
import type { Random } from "@/tools/train/random"
import type { Cells } from "./line-texts"

/** Black print on white, and for each line where its cells lie. */
export type Sheet = { png: Buffer; boxes: Rect[][] }

type Cell = { text: string; beside: string }
/** `before` and `after` are not part of the line: a box often takes in a sliver of them. */
type SetLine = { before: string; cells: Cell[]; after: string; rules: string }

export const EM = 44
const FURIGANA = "かんじしょうとくせいはなみやま"
const NEIGHBOURS = "のはがをにでいうしたらこそスンラ日本語言高市人会見時上立力京意"

/** A page with a font for each file, named by its place in the list. */
export function pageWithFonts(files: string[]): string {
  const rules = files.map(
    (file, index) => `@font-face { font-family: f${index}; src: url("${pathToFileURL(file)}") }`,
  )
  return `<!doctype html><html lang="ja"><meta charset="utf-8"><style>${rules.join("\n")}</style><body style="margin: 0">`
}

/** Sets the lines side by side, so that each has neighbours as it would in print. */
export async function typeset(
  page: Page,
  texts: Cells[],
  { font, vertical, random }: { font: number; vertical: boolean; random: Random },
): Promise<Sheet> {
  const leading = random.between(1.1, 2)
  const style = [
    `font: ${EM}px/${leading} f${font}, sans-serif`,
    `writing-mode: ${vertical ? "vertical-rl" : "horizontal-tb"}`,
    `letter-spacing: ${random.chance(0.7) ? 0 : random.between(-0.06, random.pick([0.15, 0.6]))}em`,
    `font-feature-settings: ${random.chance(0.15) ? "'palt', 'vpal'" : "normal"}`,
    `text-spacing-trim: ${random.pick(["normal", "space-all"])}`,
    `-webkit-text-stroke: ${random.chance(0.15) ? random.between(0.3, 1.2) : 0}px`,
    `padding: ${EM}px; white-space: pre; width: max-content; height: max-content`,
  ].join(";")
  const besideShare = leading > 1.5 && random.chance(0.5) ? 0.3 : 0
  const furigana = () =>
    random.chance(0.15) ? " ・" : random.pick(FURIGANA) + random.pick(FURIGANA)
  const neighbour = () => (random.chance(0.25) ? random.pick(NEIGHBOURS) : "")
  const rule = (side: string) =>
    random.chance(0.08)
      ? `border-${side}: ${random.whole(1, 5)}px solid; padding-${side}: ${random.between(0.05, 0.3)}em`
      : ""
  const lines = texts.map((cells) => ({
    before: neighbour(),
    cells: cells.map((text) => ({ text, beside: random.chance(besideShare) ? furigana() : "" })),
    after: neighbour(),
    rules: ["inline-start", "inline-end", "block-end"].map(rule).join(";"),
  }))
  const { whole, boxes } = await page.evaluate(layOut, { style, lines })
  return { png: await page.screenshot({ clip: whole, fullPage: true }), boxes }
}

/** Runs in the browser. */
async function layOut({ style, lines }: { style: string; lines: SetLine[] }) {
  const root = document.createElement("div")
  root.style.cssText = style
  const setCells = lines.map(({ before, cells, after, rules }) => {
    const line = root
      .appendChild(document.createElement("div"))
      .appendChild(document.createElement("span"))
    line.style.cssText = rules
    const spans = cells.map(({ text, beside }) => {
      const cell = document.createElement("span")
      cell.style.position = "relative"
      const glyphs = cell.appendChild(document.createElement("span"))
      glyphs.textContent = text
      if ([...text].length > 1) glyphs.style.textCombineUpright = "all"
      const small = cell.appendChild(document.createElement("span"))
      small.textContent = beside
      small.style.cssText =
        "position: absolute; font-size: 50%; line-height: 1; inset-inline-start: 0; inset-block-start: calc(50% - 2.05em)"
      return cell
    })
    line.append(before, ...spans, after)
    return spans
  })
  document.body.replaceChildren(root)
  // Fonts begin to load only once layout needs them.
  root.getBoundingClientRect()
  await document.fonts.ready
  const boxes = setCells.map((spans) =>
    spans
      .map((span) => span.getBoundingClientRect())
      .map(({ x, y, width, height }) => ({ x, y, w: width, h: height })),
  )
  const { x, y, width, height } = root.getBoundingClientRect()
  return { whole: { x, y, width, height }, boxes }
}
