import { grown } from "@/lib/geometry/rect"
import { hasKanji } from "@/lib/japanese/characters"
import {
  type Artwork,
  asNeighbour,
  extentOf,
  inLine,
  joinedBy,
  merged,
  ovalOutline,
  roundedOutline,
  stacked,
} from "./artwork"
import { anyColour, contrasting, plainInk } from "./colours"
import type { Studio } from "./studio"
import type { Lettering, Run } from "./typeset"
import type { Design } from "./view"
import { withFurigana } from "./vocabulary"
import { plain } from "./writer"

/** Sometimes with its kana smaller than its kanji, as display lettering has them. */
function headline({ writer, random }: Studio, furiganaShare = 0.06): Run[] {
  const runs = writer.label()
  if (random.chance(furiganaShare)) return runs
  const scale = random.chance(0.15) ? random.between(0.55, 0.85) : 1
  const mixed = runs.some(({ text }) => hasKanji(text))
  return runs.map(({ text }) => ({ text, scale: mixed && !hasKanji(text) ? scale : 1 }))
}

/** Other print close above and below, which the box may clip. */
function amongOthers(studio: Studio, artwork: Artwork, lettering: Lettering): Artwork {
  const { random, writer } = studio
  const other = () =>
    random.chance(0.2)
      ? [
          asNeighbour(
            studio.set(plain(writer.sentence()), { ...lettering, size: random.between(0.5, 1.2) }),
          ),
        ]
      : []
  const { vertical } = lettering
  return stacked([...other(), artwork, ...other()], {
    vertical,
    gap: random.between(0.1, 0.5),
    align: 0.5,
  })
}

/** One line of display lettering. */
export function banner(studio: Studio): Design {
  const { random, writer } = studio
  const surface = studio.ground()
  const lettering = studio.displayLettering(surface, random.chance(0.35))
  const text = random.chance(0.06)
    ? writer.sound()
    : random.chance(0.1)
      ? writer.kana()
      : headline(studio)
  return { ...amongOthers(studio, studio.set(text, lettering), lettering), surface, tilt: 4 }
}

/** A headline with lines of other sizes: kana that are no furigana, and furigana that is. */
export function packet(studio: Studio): Design {
  const { random, writer } = studio
  const surface = studio.ground()
  const large = studio.displayLettering(surface, random.chance(0.25))
  const smaller = (share: number) => {
    if (!random.chance(share)) return []
    const text = random.pick([
      () => writer.kana(),
      () => writer.kana(),
      () => plain(writer.label()),
      () => plain(writer.label()),
      () => writer.english(),
      () => writer.amount(),
    ])()
    const lettering = random.chance(0.5) ? large : studio.displayLettering(surface, large.vertical)
    return [studio.set(text, { ...lettering, size: random.between(0.28, 0.85) })]
  }
  const parts = [
    ...smaller(0.7),
    studio.set(headline(studio, 0.25), large),
    ...smaller(0.45),
    ...smaller(0.12),
  ]
  const arrangement = {
    vertical: large.vertical,
    gap: random.between(0.04, 0.45),
    align: random.pick([0, 0, 0.5, 0.5, 1]),
  }
  return { ...stacked(parts, arrangement), surface, tilt: 4 }
}

/** A word with its furigana, as on a sign for children or visitors. */
export function glossed(studio: Studio): Design {
  const { random, writer } = studio
  const surface = random.chance(0.5) ? studio.paper() : studio.ground()
  const lettering = studio.displayLettering(surface, random.chance(0.4))
  const runs = [...withFurigana(writer.kanjiWord()), ...(random.chance(0.5) ? writer.label() : [])]
  return { ...studio.set(runs, { ...lettering, wobble: 0 }), surface }
}

/** A station's or an airport's sign, in several scripts. */
export function wayfinding(studio: Studio): Design {
  const { random, writer } = studio
  const surface = { ...studio.paper(), colour: anyColour(random) }
  const lettering = studio.textLettering(surface.colour, false)
  const word = writer.kanjiWord()
  const small = () => ({ ...lettering, size: random.between(0.35, 0.7), tracking: 0 })
  const korean = { ...small(), typeface: studio.typeface(["korean"]), role: "hangul" as const }
  if (random.chance(0.3)) korean.size = random.between(0.7, 1)
  const hangul = random.chance(0.65) ? [studio.set(writer.hangul(), korean)] : []
  if (hangul.length > 0 && random.chance(0.15)) return { ...hangul[0], surface }

  const name = studio.set(word.text, { ...lettering, tracking: random.pick([0, 0, 0.1, 0.5]) })
  const reading = random.chance(0.25) ? [studio.set(word.reading, small())] : []
  const foreign = [
    ...(random.chance(0.8) ? [studio.set(writer.english(), small())] : []),
    ...hangul,
  ]
  const arrangement = {
    vertical: false,
    gap: random.between(0.1, 0.45),
    align: random.pick([0, 0.5]),
  }
  const side = { vertical: false, gap: random.between(0.5, 1.2) }
  if (foreign.length > 0 && reading.length === 0 && random.chance(0.25)) {
    return {
      ...inLine([name, joinedBy(" ", stacked(foreign, { ...arrangement, align: 0 }))], side),
      surface,
    }
  }
  const below = foreign.length > 1 && random.chance(0.4) ? [inLine(foreign, side)] : foreign
  return { ...stacked([name, ...reading, ...below], arrangement), surface }
}

/** Labels on buttons or in frames, alone or in a row, with the edges inside the box. */
export function buttons(studio: Studio): Design {
  const { random, writer } = studio
  const surface = studio.ground()
  const vertical = random.chance(0.15)
  const face = random.chance(0.5) ? surface.colour : anyColour(random)
  const lettering = studio.textLettering(face, vertical)
  const [padding, rounding] = [random.between(0.12, 0.6), random.pick([0, 0.3, 0.5, 1])]
  const stroke =
    face === surface.colour || random.chance(0.5) ? contrasting(face, random) : undefined
  const [oval, width] = [random.chance(0.15), random.between(0.03, 0.12)]
  const button = () => {
    const label = studio.set(
      random.chance(0.7) ? writer.word(({ text }) => text.length < 6).text : plain(writer.label()),
      lettering,
    )
    const { x, y, w, h } = grown(extentOf(label), padding)
    const ends = oval ? Math.max(w, h) * 0.15 : rounding * 0.3
    const frame = vertical
      ? { x, y: y - ends, w, h: h + 2 * ends }
      : { x: x - ends, y, w: w + 2 * ends, h }
    const points = oval ? ovalOutline(grown(frame, 0.15)) : roundedOutline(frame, rounding)
    return merged([{ lines: [], shapes: [{ points, fill: face, stroke, width }] }, label])
  }
  const gap = random.between(0.3, 1)
  const row = (count: number) =>
    inLine(
      Array.from({ length: count }, (_, index) => joinedBy(index > 0 ? " " : "\n", button())),
      { vertical, gap },
    )
  const across = random.pick([1, 1, 1, 2, 3])
  const rows = Array.from({ length: random.pick([1, 1, 1, 2]) }, () => row(across))
  return { ...stacked(rows, { vertical, gap }), surface, margin: 1.4 }
}

/** 出　　口: one word, set far apart. */
export function spaced(studio: Studio): Design {
  const { random, writer } = studio
  const surface = random.chance(0.5) ? studio.paper() : { ...studio.ground(), contrast: 6 }
  const lettering = studio.textLettering(surface.colour, random.chance(0.25))
  const { text } = writer.word((word) => word.text.length > 1 && word.text.length < 6)
  const word = studio.set(text, {
    ...lettering,
    tracking: random.between(0.6, text.length > 3 ? 1.6 : 3),
  })
  if (random.chance(0.75)) return { ...word, surface }
  const below = studio.set(random.chance(0.5) ? writer.english() : plain(writer.label()), {
    ...lettering,
    size: random.between(0.4, 0.8),
  })
  return {
    ...stacked([word, below], {
      vertical: lettering.vertical,
      gap: random.between(0.2, 0.6),
      align: 0.5,
    }),
    surface,
  }
}

/** A character by itself, as Kanji mode is used. */
export function lone(studio: Studio): Design {
  const { random, writer } = studio
  const surface = random.chance(0.6) ? studio.paper() : studio.ground()
  const lettering = random.chance(0.6)
    ? studio.textLettering(surface.colour, false)
    : studio.displayLettering(surface, false)
  return {
    ...studio.set(writer.character(), lettering),
    surface,
    margin: random.pick([0.3, 0.8, 2]),
  }
}

/** Lettering around a badge or a lid. */
export function arc(studio: Studio): Design {
  const surface = studio.ground()
  const runs = plain([...studio.writer.label(), ...studio.writer.label()])
  return { ...studio.set(runs, studio.displayLettering(surface, false)), surface, bend: "arc" }
}

/** A departure board, an appliance's display or an old game. */
export function screen(studio: Studio): Design {
  const { random, writer } = studio
  const surface = {
    ...studio.paper(),
    colour: random.chance(0.6) ? [20, 18, 22] : anyColour(random),
  }
  const typeface = studio.typeface(["pixel", "pixel", "gothic"])
  const lettering = { typeface, ink: plainInk(surface.colour, random), vertical: false, size: 1 }
  const lines = Array.from({ length: random.whole(1, 2) }, () =>
    studio.set(plain(writer.label()), lettering),
  )
  const dots = random.chance(0.6) ? { dots: 16, em: random.between(36, 64) } : {}
  return { ...stacked(lines, { vertical: false, gap: random.between(0.2, 0.6) }), surface, ...dots }
}
