// Kinds for learning how lines belong together. They are no part of the usual mix.
import { toKatakana } from "wanakana"
import {
  type Artwork,
  asNeighbour,
  inLine,
  joinedBy,
  merged,
  move,
  offsetOf,
  stacked,
} from "./artwork"
import { paragraph, prose, tabulated } from "./compose"
import type { Studio } from "./studio"
import type { Lettering, Run } from "./typeset"
import type { Design } from "./view"
import { withFurigana } from "./vocabulary"
import { plain, wrapped } from "./writer"

const times = <Item>(count: number, make: (index: number) => Item) =>
  Array.from({ length: count }, (_, index) => make(index))

/** A novel's or a comic's lines, with emphasis dots and with furigana that no dictionary gives. */
export function story(studio: Studio): Design {
  const { random, writer } = studio
  const surface = studio.paper()
  const lettering = studio.textLettering(surface.colour, random.chance(0.7))
  const dot = random.pick([..."・・﹅●"])
  const fancied = (run: Run): Run => {
    if (!run.furigana || random.chance(0.55)) return run
    if (random.chance(0.3)) return { ...run, furigana: dot.repeat(run.text.length) }
    const kana = writer.word().reading.slice(0, 2 * run.text.length + 2)
    return { ...run, furigana: random.chance(0.5) ? toKatakana(kana) : kana }
  }
  const count = random.whole(1, 3)
  const texts = prose(studio, count + 2, random.whole(4, 11), random.pick([0.5, 1]))
  const runs = texts.map((line) => line.map(fancied))
  const lines = paragraph(studio, runs, lettering, random.between(1.5, 1.9))
  asNeighbour(merged([lines[0], lines[count + 1]]))
  return { ...merged(lines), surface, tilt: 1.5, margin: 1.3 }
}

/** Kana over a name, placed alike whether they are its furigana or a word of their own. */
export function greeting(studio: Studio): Design {
  const { random, writer } = studio
  const surface = studio.paper()
  const [size, gap] = [random.between(0.35, 0.62), random.between(0, 0.25)]
  const lettering = {
    ...studio.textLettering(surface.colour, random.chance(0.25)),
    furigana: { size, gap },
  }
  const name = times(random.whole(1, 2), () => withFurigana(writer.kanjiWord())).flat()
  const margin = random.pick([0.5, 2])
  if (random.chance(0.4)) return { ...studio.set(name, lettering), surface, margin }
  const lines = [
    studio.set(writer.kana(), { ...lettering, size }),
    studio.set(plain(name), lettering),
  ]
  const arrangement = { vertical: lettering.vertical, gap, align: random.pick([0, 0.5]) }
  return { ...stacked(lines, arrangement), surface, margin }
}

/** Paragraphs with indents and short last lines, cut to `count` lines. */
function body(studio: Studio, lettering: Lettering, count: number, cells: number, pitch: number) {
  const { random, writer } = studio
  const lines: Run[][] = []
  while (lines.length < count) {
    const sentences = times(random.whole(1, 4), () => plain(writer.sentence())).flat()
    lines.push(...wrapped([{ text: random.chance(0.6) ? "　" : "" }, ...sentences], () => cells))
  }
  return merged(paragraph(studio, lines.slice(0, count), lettering, pitch))
}

/** A newspaper's tiers or a leaflet's columns, perhaps under a heading. */
export function page(studio: Studio): Design {
  const { random, writer } = studio
  const surface = studio.paper()
  const lettering = studio.textLettering(surface.colour, random.chance(0.55))
  const { vertical } = lettering
  const [count, cells, pitch] = [random.whole(2, 8), random.whole(9, 22), random.between(1.3, 2.1)]
  const blocks = times(random.whole(1, 3), () => {
    const block = body(
      studio,
      lettering,
      random.chance(0.7) ? count : random.whole(2, 8),
      cells,
      pitch,
    )
    return move(block, offsetOf(0, random.chance(0.8) ? 0 : random.next(), vertical))
  })
  const text = inLine(blocks, { vertical, gap: random.between(0.9, 3), align: 0 })
  const heading = times(random.whole(0, 1), () =>
    studio.set(plain(writer.label()), { ...lettering, size: random.between(1.4, 2.5) }),
  )
  const whole = stacked([...heading, text], { vertical, gap: random.between(0.5, 1.5) })
  return { ...whole, surface, tilt: 2, bend: random.chance(0.2) ? "curl" : undefined }
}

/** A sign's sentence, broken into short ragged lines, or a list that looks much the same. */
export function placard(studio: Studio): Design {
  const { random, writer } = studio
  const surface = studio.paper()
  const lettering = studio.displayLettering(surface, random.chance(0.3))
  const runsOn = random.chance(0.55)
  const form = random.next()
  const entry = () => [
    ...plain(writer.label()),
    { text: form < 0.4 ? ` ${writer.price(form * 2)}` : "" },
  ]
  const texts = runsOn
    ? wrapped(plain(writer.sentence()), () => random.whole(4, 13)).slice(0, 4)
    : times(random.whole(2, 4), entry)
  const lines = texts.map((runs) => joinedBy(runsOn ? "" : "\n", studio.set(runs, lettering)))
  const arrangement = {
    vertical: lettering.vertical,
    gap: random.between(0.1, 0.9),
    align: random.pick([0, 0, 0.5]),
  }
  return { ...stacked(lines, arrangement), surface }
}

/** A large word with two small lines close before it or after it, as a logo has them. */
export function lockup(studio: Studio): Design {
  const { random, writer } = studio
  const surface = studio.paper()
  const lettering = studio.displayLettering(surface, random.chance(0.25))
  const { vertical } = lettering
  const size = random.between(0.3, 0.5)
  const small = times(2, () => studio.set(plain(writer.label()), { ...lettering, size }))
  const parts = [
    stacked(small, { vertical, gap: random.between(0.03, 0.2) }),
    studio.set(writer.word().text, lettering),
  ]
  return {
    ...inLine(random.shuffled(parts), { vertical, gap: random.between(-0.1, 0.4) }),
    surface,
    tilt: 4,
  }
}

/** Things side by side that are read one after the other: two menus, two signs or two bubbles. */
export function board(studio: Studio): Design {
  const { random, writer } = studio
  const surface = studio.paper()
  const lettering = studio.textLettering(surface.colour, random.chance(0.3))
  const { vertical } = lettering
  const [count, form, size] = [random.whole(2, 4), random.next(), random.between(0.45, 0.7)]
  const grid = {
    vertical,
    pitch: random.between(1.3, 2),
    gap: random.between(1, 3),
    aligns: [0, 1],
  }
  const dish = () =>
    [plain(writer.label()), writer.price(form)].map((text) => studio.set(text, lettering))
  const menu = () => tabulated(times(count, dish), grid)
  const sign = () => {
    const caption = random.pick([() => writer.english(), () => plain(writer.label())])()
    const lines = [
      studio.set(writer.word().text, lettering),
      studio.set(caption, { ...lettering, size }),
    ]
    return stacked(lines, { vertical, gap: 0.3, align: form < 0.5 ? 0 : 0.5 })
  }
  const speech = () => {
    const lines = wrapped(plain(writer.speech()), () => random.whole(4, 9)).slice(0, 4)
    return merged(paragraph(studio, lines, lettering, random.between(1.15, 1.6)))
  }
  const part: () => Artwork = random.pick(
    vertical ? [speech, speech, sign, menu] : [menu, menu, sign, speech],
  )
  const arrangement = {
    vertical,
    gap: random.between(1.2, 4),
    align: part === speech ? random.next() : 0,
  }
  return { ...inLine([part(), part()], arrangement), surface }
}

/** The back of a packet: headings such as 原材料名, each with a value that may take several lines. */
export function particulars(studio: Studio): Design {
  const { random, writer } = studio
  const surface = studio.paper()
  const lettering = studio.textLettering(surface.colour, false)
  const [cells, pitch, gap] = [
    random.whole(9, 20),
    random.between(1.15, 1.5),
    random.between(0.8, 2),
  ]
  const evened = random.chance(0.5)
  const rows = times(random.whole(2, 5), () => {
    const { text } = writer.word((word) => word.text.length > 1 && word.text.length < 6)
    // 名　　称 is spread to the width of the longest heading.
    const tracking = evened ? (5 - text.length) / (text.length - 1) : 0
    const value = random.pick([
      () => plain(writer.label()),
      () => [{ text: writer.amount() }],
      () => plain(writer.sentence()),
      () => [{ text: times(random.whole(3, 9), () => writer.word().text).join("、") }],
    ])()
    const lines = merged(
      paragraph(studio, wrapped(value, () => cells).slice(0, 3), lettering, pitch),
    )
    return merged([
      studio.set(text, { ...lettering, tracking }),
      move(joinedBy(" ", lines), { x: 5 + gap, y: 0 }),
    ])
  })
  const table = stacked(rows, { vertical: false, gap: pitch - 1 + random.between(0, 0.4) })
  return { ...table, surface, bend: random.chance(0.15) ? "curl" : undefined }
}
