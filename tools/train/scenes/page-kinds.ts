import { grown } from "@/lib/geometry/rect"
import {
  type Artwork,
  asNeighbour,
  extentOf,
  inLine,
  merged,
  ovalOutline,
  type PrintedLine,
  stacked,
} from "./artwork"
import { paragraph, prose } from "./compose"
import type { Studio } from "./studio"
import type { Design } from "./view"
import { plain, wrapped } from "./writer"

/** A few whole lines, perhaps under a heading. */
export function notice(studio: Studio): Design {
  const { random, writer } = studio
  const surface = random.chance(0.6) ? studio.paper() : { ...studio.ground(), contrast: 6 }
  const lettering = studio.textLettering(surface.colour, random.chance(0.35))
  const glossed = random.pick([0, 0, 0, 0.4, 1])
  const cells = random.whole(7, 18)
  const lines = wrapped(glossed ? writer.sentence() : plain(writer.sentence()), () => cells).slice(
    0,
    4,
  )
  const body = merged(paragraph(studio, lines, lettering, random.between(glossed ? 1.65 : 1.15, 2)))
  if (random.chance(0.65)) return { ...body, surface }
  const heading = studio.set(plain(writer.label()), {
    ...lettering,
    size: random.between(1.3, 2.4),
  })
  const arrangement = {
    vertical: lettering.vertical,
    gap: random.between(0.3, 1),
    align: random.pick([0, 0.5]),
  }
  return { ...stacked([heading, body], arrangement), surface }
}

/** Small print around a can or a bottle. */
export function can(studio: Studio): Design {
  const { random } = studio
  const surface = { ...studio.ground(), contrast: 6 }
  const lines = prose(studio, random.whole(1, 4), random.whole(6, 16), 0)
  const lettering = studio.textLettering(surface.colour, false)
  return {
    ...merged(paragraph(studio, lines, lettering, random.between(1.2, 1.7))),
    surface,
    bend: "can",
  }
}

/** A box on part of a page: a word, a line or a few, with running text all round. */
export function cut(studio: Studio): Design {
  const { random } = studio
  const surface = studio.paper()
  const lettering = studio.textLettering(surface.colour, random.chance(0.6))
  const glossed = random.pick([0, 0.3, 1, 1])
  const [count, cells] = [random.pick([1, 1, 2, 3, 4]), random.whole(8, 18)]
  const pitch = random.between(glossed ? 1.55 : 1.2, 1.9)
  const lines = paragraph(studio, prose(studio, count + 2, cells, glossed), lettering, pitch)
  asNeighbour(merged([lines[0], lines[count + 1]]))
  if (count === 1 && random.chance(0.6)) lines[1] = cutDown(lines[1], studio)
  const bend = random.chance(0.2) ? "curl" : undefined
  return { ...merged(lines), surface, bend, tilt: 1.2, margin: random.pick([0.5, 1, 1.4]) }
}

/** Leaves a few characters of the line as its main text. Furigana's base stays whole. */
function cutDown({ lines: [line, ...furigana], shapes }: Artwork, { random }: Studio): Artwork {
  const { glyphs } = line
  const edges = [...glyphs.keys(), glyphs.length].filter(
    (index) => !furigana.some(({ base }) => base && base.indexOf(glyphs[index]) > 0),
  )
  const first =
    random.pick(edges.slice(0, -1).filter((index) => /\p{L}/u.test(glyphs[index].text))) ?? 0
  const last = random.pick(edges.filter((index) => index > first).slice(0, 5))
  const parts: PrintedLine[] = [
    { ...line, role: "sliver", glyphs: glyphs.slice(0, first) },
    { ...line, glyphs: glyphs.slice(first, last) },
    { ...line, role: "sliver", glyphs: glyphs.slice(last) },
  ]
  return { lines: [...parts.filter((part) => part.glyphs.length > 0), ...furigana], shapes }
}

/** A comic's speech bubble: short ragged columns, some all kana, some larger than the rest. */
export function bubble(studio: Studio): Design {
  const { random, writer } = studio
  const paper = studio.paper()
  const lettering = studio.textLettering(paper.colour, true)
  const glossed = random.chance(0.45)
  const speech = glossed ? writer.speech() : plain(writer.speech())
  const columns = wrapped(speech, () => random.whole(3, 8)).slice(0, random.whole(2, 5))
  const said = merged(
    paragraph(studio, columns, lettering, random.between(glossed ? 1.5 : 1.1, 1.7)),
  )
  const aside = random.chance(0.3)
    ? [
        studio.set(random.chance(0.5) ? writer.kana() : writer.sound(), {
          ...lettering,
          size: random.between(0.55, 1),
        }),
      ]
    : []
  const text = stacked([...aside, said], { vertical: true, gap: random.between(0.12, 0.5) })
  const { x, y, w, h } = grown(extentOf(text), random.between(0.1, 0.5))
  const points = ovalOutline({ x: x - w * 0.18, y: y - h * 0.18, w: w * 1.36, h: h * 1.36 })
  return {
    lines: text.lines,
    shapes: [
      {
        points,
        fill: paper.colour,
        stroke: lettering.ink.colour,
        width: random.between(0.04, 0.1),
      },
    ],
    surface: { ...studio.ground(), colour: paper.colour },
    margin: 1.2,
  }
}

/** Two blocks of running text with a gutter between: side by side, or in tiers. */
export function gutter(studio: Studio): Design {
  const { random } = studio
  const surface = studio.paper()
  const lettering = studio.textLettering(surface.colour, random.chance(0.5))
  const [count, cells, pitch] = [random.whole(3, 6), random.whole(8, 14), random.between(1.35, 1.8)]
  const block = () => merged(paragraph(studio, prose(studio, count, cells, 0), lettering, pitch))
  const arrangement = { vertical: lettering.vertical, gap: random.between(1.2, 3), align: 0 }
  return { ...inLine([block(), block()], arrangement), surface, tilt: 1.2 }
}
