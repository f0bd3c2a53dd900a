import { createCanvas, type SKRSContext2D } from "@napi-rs/canvas"
import type { Pixels } from "@/lib/pictures/pixels"
import type { Random } from "@/tools/train/random"
import { type Colour, type Glyph, type PrintedLine, placeOnGlyph, type Shape } from "./artwork"
import { css } from "./colours"
import { paintSurface } from "./surfaces"
import { type Design, type View, visibleShareOf } from "./view"

/** Straight edges are drawn in steps this long, in ems, so that they bend with the print. */
const EDGE_STEP = 0.5

/** The design as a perfect camera would see it. */
export function draw(design: Design, view: View, random: Random): Pixels {
  const { width, height } = view
  const context = createCanvas(width, height).getContext("2d")
  context.lineJoin = "round"
  paintSurface(context, design.surface, view, random)
  for (const shape of design.shapes) drawShape(context, shape, view)
  for (const line of design.lines) drawLine(context, line, view)
  context.resetTransform()
  if (design.dots) {
    const pitch = Math.max(3, view.em / design.dots)
    context.fillStyle = css(design.surface.colour, 0.85)
    for (let x = 0; x < width; x += pitch) context.fillRect(x, 0, pitch * 0.3, height)
    for (let y = 0; y < height; y += pitch) context.fillRect(0, y, width, pitch * 0.3)
  }
  return { width, height, data: new Uint8Array(context.getImageData(0, 0, width, height).data) }
}

function drawShape(context: SKRSContext2D, shape: Shape, { project, em }: View): void {
  context.beginPath()
  shape.points.forEach((from, index) => {
    const to = shape.points[(index + 1) % shape.points.length]
    const steps = Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / EDGE_STEP)
    for (let step = 0; step < steps; step++) {
      const share = step / steps
      const { x, y } = project({
        x: from.x + (to.x - from.x) * share,
        y: from.y + (to.y - from.y) * share,
      })
      context.lineTo(x, y)
    }
  })
  context.closePath()
  if (shape.fill) {
    context.fillStyle = css(shape.fill)
    context.fill()
  }
  if (shape.stroke) {
    context.strokeStyle = css(shape.stroke)
    context.lineWidth = (shape.width ?? 0.05) * em
    context.stroke()
  }
}

function drawLine(context: SKRSContext2D, { glyphs, ink }: PrintedLine, view: View): void {
  const seen = glyphs.filter((glyph) => visibleShareOf(glyph, view) > 0)
  const coat = (colour: Colour, spread = 0, offset = 0) => {
    context.fillStyle = css(colour)
    context.strokeStyle = css(colour)
    context.lineWidth = 2 * spread
    for (const glyph of seen) {
      enterGlyph(context, glyph, view)
      context.translate(offset, offset)
      context.fill(glyph.outline.path)
      if (spread > 0) context.stroke(glyph.outline.path)
    }
  }
  if (ink.shadow) coat(ink.shadow.colour, ink.spread, ink.shadow.offset)
  if (ink.rim) coat(ink.rim.colour, ink.rim.width)
  coat(ink.colour, ink.spread)
}

/** Over one glyph the projection is nearly linear, so no pixels need warping. */
function enterGlyph(context: SKRSContext2D, glyph: Glyph, { project }: View): void {
  const at = (x: number, y: number) => project(placeOnGlyph(glyph, { x, y }))
  const [middle, left, right, top, bottom] = [
    at(0, 0),
    at(-0.5, 0),
    at(0.5, 0),
    at(0, -0.5),
    at(0, 0.5),
  ]
  context.setTransform(
    right.x - left.x,
    right.y - left.y,
    bottom.x - top.x,
    bottom.y - top.y,
    middle.x,
    middle.y,
  )
}
