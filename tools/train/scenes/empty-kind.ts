import type { Rect } from "@/lib/geometry/rect"
import type { Random } from "@/tools/train/random"
import { cornersOf, ovalOutline, roundedOutline, type Shape } from "./artwork"
import { contrasting } from "./colours"
import type { Studio } from "./studio"
import type { Design } from "./view"

/** Things that stand in rows as glyphs do. Each gives its outlines within a cell. */
const MOTIFS: ((cell: Rect, random: Random) => Shape["points"][])[] = [
  // Windows, which look like 田 or 日.
  ({ x, y, w, h }) =>
    [0, 1, 2, 3].map((pane) =>
      cornersOf({ x: x + ((pane % 2) * w) / 2, y: y + ((pane >> 1) * h) / 2, w: w / 2, h: h / 2 }),
    ),
  ({ x, y, w, h }) => [0, 1].map((pane) => cornersOf({ x, y: y + (pane * h) / 2, w, h: h / 2 })),
  // Keys, knobs and arrows.
  (cell) => [roundedOutline(cell, 0.4)],
  (cell) => [ovalOutline(cell)],
  ({ x, y, w, h }) => [
    [
      { x, y },
      { x: x + w, y: y + h / 2 },
      { x, y: y + h },
    ],
  ],
  // A bar code or railings.
  ({ x, y, w, h }, random) =>
    [0, 1, 2, 3].map((bar) =>
      cornersOf({ x: x + bar * w * 0.3, y, w: w * random.between(0.02, 0.15), h: h * 1.6 }),
    ),
  // Pictograms.
  ({ x, y, w, h }, random) =>
    [0, 1].map(() =>
      Array.from({ length: random.whole(3, 6) }, () => ({
        x: x + w * random.next(),
        y: y + h * random.next(),
      })),
    ),
]

/** A wall, a floor, foliage or a machine's face, with no text. */
export function empty(studio: Studio): Design {
  const { random } = studio
  const surface = { ...studio.ground(), contrast: random.pick([5, 15, 35, 60]) }
  const [across, down] = [random.whole(2, 7), random.whole(1, 4)]
  const aim = { x: 0, y: 0, w: across * 1.3, h: down * 1.5 }
  if (random.chance(0.65)) return { lines: [], shapes: [], surface, aim }

  const motif = random.pick(MOTIFS)
  const colour = contrasting(surface.colour, random)
  const paint = random.chance(0.65)
    ? { stroke: colour, width: random.between(0.03, 0.1) }
    : { fill: colour }
  const shapes = Array.from({ length: across * down }, (_, index) =>
    motif({ x: (index % across) * 1.3, y: Math.floor(index / across) * 1.5, w: 1, h: 1 }, random),
  ).flatMap((outlines) => outlines.map((points) => ({ points, ...paint })))
  return { lines: [], shapes, surface: { ...surface, contrast: 8 }, aim }
}
