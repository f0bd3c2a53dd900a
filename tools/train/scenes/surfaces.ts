import type { SKRSContext2D } from "@napi-rs/canvas"
import type { Size } from "@/lib/geometry/rect"
import type { Random } from "@/tools/train/random"
import type { Colour } from "./artwork"
import { anyColour, css, shifted } from "./colours"

/** `unit` is an em in pixels, `reach` how far from the origin to paint, and `tone` a stray colour. */
type Painting = {
  context: SKRSContext2D
  unit: number
  reach: number
  tone: () => string
  random: Random
}

function scatter(
  { reach, random }: Painting,
  count: number,
  paint: (x: number, y: number) => void,
) {
  for (let each = 0; each < Math.min(count, 900); each++) {
    paint(random.between(-reach, reach), random.between(-reach, reach))
  }
}

function blots(painting: Painting, radius: number, density: number) {
  const { context, reach, tone, random } = painting
  scatter(painting, density * (reach / radius) ** 2, (x, y) => {
    const [long, short] = [radius * random.between(0.4, 1.6), radius * random.between(0.2, 1)]
    context.fillStyle = tone()
    context.beginPath()
    context.ellipse(x, y, long, short, random.between(0, Math.PI), 0, 2 * Math.PI)
    context.fill()
  })
}

function lattice(
  { reach }: Painting,
  [across, down]: number[],
  paint: (x: number, y: number, row: number) => void,
) {
  for (let row = 0; row * down < 2 * reach; row++) {
    for (let x = -reach; x < reach; x += across) paint(x, row * down - reach, row)
  }
}

const PATTERNS = {
  plain() {},
  shaded({ context, reach, tone }: Painting) {
    const gradient = context.createLinearGradient(-reach, -reach, reach, reach)
    for (const stop of [0, 0.35, 0.65, 1]) gradient.addColorStop(stop, tone())
    context.fillStyle = gradient
    context.fillRect(-reach, -reach, 2 * reach, 2 * reach)
  },
  speckled: (painting: Painting) => blots(painting, painting.unit * 0.06, 0.3),
  leafy: (painting: Painting) =>
    blots(painting, painting.unit * painting.random.between(0.2, 0.6), 2),
  pictured(painting: Painting) {
    blots(painting, painting.unit * 1.6, 2)
    blots(painting, painting.unit * 0.35, 0.25)
  },
  grained(painting: Painting) {
    const { context, unit, reach, tone, random } = painting
    scatter(painting, (reach / unit) * 14, (x, y) => {
      context.strokeStyle = tone()
      context.lineWidth = unit * random.between(0.01, 0.08)
      context.beginPath()
      context.moveTo(-reach, y)
      context.quadraticCurveTo(x, y + random.spread(unit * 0.3), reach, y)
      context.stroke()
    })
  },
  scratched(painting: Painting) {
    const { context, unit, reach, tone, random } = painting
    const near = (place: number) => place + random.spread(unit)
    scatter(painting, (reach / unit) ** 2 * random.between(0.3, 3), (x, y) => {
      context.strokeStyle = tone()
      context.lineWidth = unit * random.between(0.02, 0.1)
      context.beginPath()
      context.moveTo(x, y)
      context.bezierCurveTo(near(x), near(y), near(x), near(y), near(x), near(y))
      context.stroke()
    })
  },
  striped(painting: Painting) {
    const { context, unit, reach, tone, random } = painting
    const pitch = unit * random.between(0.2, 1.2)
    const width = pitch * random.between(0.1, 0.6)
    context.fillStyle = tone()
    lattice(painting, [2 * reach, pitch], (x, y) => context.fillRect(x, y, 2 * reach, width))
  },
  tiled(painting: Painting) {
    const { context, unit, tone, random } = painting
    const down = unit * random.between(0.6, 1.8)
    const [across, stagger] = random.chance(0.5) ? [down, 0] : [down * 2.2, down * 1.1]
    context.strokeStyle = tone()
    context.lineWidth = unit * random.between(0.03, 0.14)
    lattice(painting, [across, down], (x, y, row) =>
      context.strokeRect(x - (row % 2) * stagger, y, across, down),
    )
  },
  dotted(painting: Painting) {
    const { context, unit, tone, random } = painting
    const pitch = unit * random.between(0.5, 1.4)
    const radius = pitch * random.between(0.08, 0.35)
    context.fillStyle = tone()
    lattice(painting, [pitch, pitch], (x, y, row) => {
      context.beginPath()
      context.arc(x + ((row % 2) * pitch) / 2, y, radius, 0, 2 * Math.PI)
      context.fill()
    })
  },
}

export type Pattern = keyof typeof PATTERNS
export const PATTERN_NAMES = Object.keys(PATTERNS) as Pattern[]

/** `contrast` is how far the pattern strays from the colour, in levels. */
export type Surface = { colour: Colour; pattern: Pattern; contrast: number }

export function paintSurface(
  context: SKRSContext2D,
  { colour, pattern, contrast }: Surface,
  { width, height, em }: Size & { em: number },
  random: Random,
): void {
  context.fillStyle = css(colour)
  context.fillRect(0, 0, width, height)
  const tone = () =>
    pattern === "pictured"
      ? css(anyColour(random), Math.min(1, contrast / 70))
      : css(shifted(colour, contrast, random))
  context.save()
  context.translate(width / 2, height / 2)
  context.rotate(random.pick([0, 0, Math.PI / 2, random.between(0, 3)]) + random.spread(0.03))
  PATTERNS[pattern]({ context, unit: em, reach: Math.hypot(width, height) / 2, tone, random })
  context.restore()
}
