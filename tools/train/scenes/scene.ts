import sharp from "sharp"
import type { Pixels } from "@/lib/pictures/pixels"
import { Random } from "@/tools/train/random"
import { draw } from "./draw"
import { empty } from "./empty-kind"
import * as layouts from "./layout-kinds"
import * as pages from "./page-kinds"
import * as signs from "./sign-kinds"
import { spoil } from "./spoil"
import { type Materials, Studio } from "./studio"
import * as tables from "./table-kinds"
import { type Truth, truthOf } from "./truth"
import { MissingGlyph } from "./typeset"
import { chooseView, type Design, type View, visibleShareOf } from "./view"

const KINDS = { ...signs, ...tables, ...pages, ...layouts, empty }
export type Kind = keyof typeof KINDS
export const KIND_NAMES = Object.keys(KINDS) as Kind[]

/** How many of every 50 scenes are of each kind. The others are made only when asked for. */
const SHARES: Partial<Record<Kind, number>> = {
  banner: 7,
  packet: 6,
  glossed: 2,
  wayfinding: 3,
  buttons: 3,
  spaced: 2,
  lone: 3,
  arc: 1,
  screen: 1,
  menu: 2,
  table: 1,
  receipt: 2,
  items: 1,
  notice: 2,
  can: 1,
  cut: 5,
  bubble: 2,
  gutter: 1,
  empty: 5,
}

export const KIND_MIX = kindsIn(SHARES)

export function kindsIn(shares: Partial<Record<Kind, number>>): Kind[] {
  return Object.entries(shares).flatMap(([kind, share]) => Array(share).fill(kind))
}

/** The whole picture is the detection box. */
export type Photograph = Truth & { jpeg: Buffer }

/** With more of a neighbour's glyph in the box, it is unclear whether it belongs to the text. */
const MOST_OF_A_SLIVER = 0.38

/** A scene that is not drawn yet. The same kind, materials and seed give the same one. */
export function stageScene(kind: Kind, materials: Materials, seed: number) {
  const random = randomFrom(seed)
  const studio = new Studio(materials, random)
  for (;;) {
    try {
      const design = KINDS[kind](studio)
      const view = chooseView(design, random)
      const slivers = design.lines
        .filter(({ role }) => role === "sliver")
        .flatMap(({ glyphs }) => glyphs)
      if (slivers.every((glyph) => visibleShareOf(glyph, view) < MOST_OF_A_SLIVER)) {
        return { design, view, random }
      }
    } catch (error) {
      if (!(error instanceof MissingGlyph)) throw error
    }
  }
}

export async function photograph(design: Design, view: View, random: Random): Promise<Photograph> {
  const sizes = design.lines.filter(({ role }) => role === "main").map(({ size }) => size)
  const jpeg = await spoil(draw(design, view, random), view.em * Math.min(1, ...sizes), random)
  return { ...truthOf(design.lines, view), jpeg }
}

export async function pixelsOf(jpeg: Buffer): Promise<Pixels> {
  const { data, info } = await sharp(jpeg).ensureAlpha().raw().toBuffer({ resolveWithObject: true })
  return { data, width: info.width, height: info.height }
}

/** Neighbouring seeds would give the generator sequences that are multiples of one another. */
function randomFrom(seed: number): Random {
  const mixed = Math.imul(seed ^ (seed >>> 15), 0x9e3779b1)
  return new Random((Math.imul(mixed ^ (mixed >>> 13), 0x85ebca6b) >>> 2) + 1)
}
