import { type TextLine, textOf, unitsOf } from "@/lib/ocr/core/text-line"
import { ROW } from "./tuning"

const FIGURES = "\\d,.、・〇○Oo一二三四五六七八九十百千\\s"
/** What the dots that lead the eye from a dish to its price are read as. */
const DOTS = ".:・…‥_|/\\-―"
const AMOUNT = `（?(税込|各)?(¥[${FIGURES}]+|[${FIGURES}]+円)`
const PRICE = new RegExp(`^[\\s${DOTS}]*(${AMOUNT}|[\\d,.]{3,}$)`)
const PRICE_AT_END = new RegExp(`(${AMOUNT}|\\d[\\d,.]{2,})([（(]税[込抜別][）)])?\\s*$`)
const LEADER = new RegExp(`[\\s${DOTS}]`)
/** Not after a figure, as in 1.5円 or 500-800円, and more than the one mark of 大盛・100円. */
const LEADER_IN_LINE = new RegExp(`(?<!\\d)\\s*([${DOTS}][\\s${DOTS}]+|[…‥_|])(?=${AMOUNT})`, "g")

export function isPrice(line: TextLine): boolean {
  return line.characters.length <= ROW.longestPrice && PRICE.test(textOf(line))
}

export function endsInPrice(line: TextLine): boolean {
  return PRICE_AT_END.test(textOf(line).slice(-ROW.longestPrice))
}

/** Takes the dots before each price out of the pieces of a printed line. */
export function withoutLeaders(row: TextLine[]): TextLine[] {
  return row.map((line, index) => {
    const isText = line.characters.map(({ text }) => !LEADER.test(text))
    const leadsToPrice = index + 1 < row.length && isPrice(row[index + 1])
    const start = isPrice(line) ? isText.indexOf(true) : 0
    const end = leadsToPrice ? isText.lastIndexOf(true) + 1 : undefined
    const marked = unitsOf(line.characters).replace(LEADER_IN_LINE, (dots) =>
      "\0".repeat(dots.length),
    )
    const isKept = (_: unknown, at: number) => marked[start + at] !== "\0"
    return { ...line, characters: line.characters.slice(start, end).filter(isKept) }
  })
}
