import {
  type Artwork,
  type Colour,
  flowExtentOf,
  joinedBy,
  merged,
  move,
  offsetOf,
  type Shape,
} from "./artwork"
import type { Studio } from "./studio"
import type { Lettering, Run } from "./typeset"
import { wrapped } from "./writer"

/** Lines that run on into one another, `pitch` ems apart. */
export function paragraph(
  studio: Studio,
  lines: Run[][],
  lettering: Lettering,
  pitch: number,
): Artwork[] {
  return lines.map((runs, index) =>
    move(
      joinedBy(index > 0 ? "" : "\n", studio.set(runs, lettering)),
      offsetOf(0, index * pitch * lettering.size, lettering.vertical),
    ),
  )
}

/** Running text in which this share of the words keeps its furigana. */
export function prose(
  { writer, random }: Studio,
  lines: number,
  cells: number,
  glossed: number,
): Run[][] {
  const runs: Run[] = []
  while (runs.map(({ text }) => text).join("").length < (lines + 1) * cells)
    runs.push(...writer.sentence())
  const printed = runs.map((run) => (random.chance(glossed) ? run : { text: run.text }))
  return wrapped(printed, () => cells).slice(0, lines)
}

type Grid = {
  vertical: boolean
  /** From one row to the next, and the least room between two cells, in ems. */
  pitch: number
  gap: number
  /** For each column: 0 lines up the starts and 1 the ends. */
  aligns: number[]
  rules?: { colour: Colour; rows: boolean; columns: boolean }
}

/** A row's cells follow one another in the text, with spaces between. */
export function tabulated(
  rows: Artwork[][],
  { vertical, pitch, gap, aligns, rules }: Grid,
): Artwork {
  const extent = (cell: Artwork) => flowExtentOf(cell, vertical)
  const widths = aligns.map((_, column) =>
    Math.max(...rows.map((cells) => (cells[column] ? extent(cells[column]).length : 0))),
  )
  const starts = [0]
  for (const width of widths) starts.push(starts[starts.length - 1] + width + gap)

  const cells = rows.flatMap((row, index) =>
    row.map((cell, column) => {
      const { start, length } = extent(cell)
      const along = starts[column] + (widths[column] - length) * aligns[column] - start
      return move(joinedBy(column > 0 ? " " : "\n", cell), offsetOf(along, index * pitch, vertical))
    }),
  )
  const edges = starts.map((start) => start - gap / 2)
  const levels = Array.from({ length: rows.length + 1 }, (_, index) => (index - 0.5) * pitch)
  const rule = (...ends: number[][]): Shape => ({
    points: ends.map(([along, across]) => offsetOf(along, across, vertical)),
    stroke: rules?.colour,
    width: 0.045,
  })
  const shapes = [
    ...(rules?.rows
      ? levels.map((level) => rule([edges[0], level], [edges[edges.length - 1], level]))
      : []),
    ...(rules?.columns
      ? edges.map((edge) => rule([edge, levels[0]], [edge, levels[rows.length]]))
      : []),
  ]
  return merged([...cells, { lines: [], shapes }])
}
