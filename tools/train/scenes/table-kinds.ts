import { toKatakana } from "wanakana"
import { inLine, joinedBy, stacked } from "./artwork"
import { tabulated } from "./compose"
import type { Studio } from "./studio"
import type { Design } from "./view"
import { plain, toHalfWidth } from "./writer"

/** Dishes and their prices, in rows or in columns. */
export function menu(studio: Studio): Design {
  const { random, writer } = studio
  const surface = random.chance(0.6) ? studio.paper() : { ...studio.ground(), contrast: 6 }
  const vertical = random.chance(0.3)
  const lettering = random.chance(0.6)
    ? studio.textLettering(surface.colour, vertical)
    : studio.displayLettering(surface, vertical)
  const [form, size] = [random.next(), random.pick([1, 1, 0.8, 0.65])]
  const inKanji = (digit: string) => "〇一二三四五六七八九"[Number(digit)]
  const price = () =>
    vertical ? `${random.whole(10, 150)}0円`.replace(/\d/g, inKanji) : writer.price(form)
  const rows = Array.from({ length: random.whole(1, 5) }, () => [
    studio.set(plain(writer.label()), lettering),
    studio.set(price(), { ...lettering, size }),
  ])
  const grid = {
    vertical,
    pitch: random.between(1.3, 2.2),
    gap: random.between(0.9, 4),
    aligns: [0, 1],
  }
  return { ...tabulated(rows, grid), surface }
}

/** Nutrition facts, ingredients or opening hours: each label with its value. */
export function table(studio: Studio): Design {
  const { random, writer } = studio
  const surface = random.chance(0.7) ? studio.paper() : { ...studio.ground(), contrast: 5 }
  const lettering = studio.textLettering(surface.colour, false)
  const inWords = random.chance(0.35)
  const values = inWords ? 1 : random.pick([1, 1, 1, 2])
  const rows = Array.from({ length: random.whole(2, 6) }, () => [
    studio.set(writer.word(({ text }) => text.length < 7).text, lettering),
    ...Array.from({ length: values }, () =>
      studio.set(inWords ? plain(writer.label()) : writer.amount(), lettering),
    ),
  ])
  const ruled = random.chance(0.65)
  const grid = {
    vertical: false,
    pitch: random.between(1.3, 1.9),
    gap: random.between(0.9, 3.5),
    aligns: [0, ...Array<number>(values).fill(inWords ? 0 : random.pick([0, 1, 1]))],
    rules: { colour: lettering.ink.colour, rows: ruled, columns: ruled && random.chance(0.7) },
  }
  return { ...tabulated(rows, grid), surface, bend: random.chance(0.15) ? "curl" : undefined }
}

const TOTALS = ["小計", "合計", "お預り", "お釣", "内税", "現金", "値引", "点数"]

export function receipt(studio: Studio): Design {
  const { random, writer } = studio
  const surface = studio.paper()
  const lettering = {
    ...studio.textLettering(surface.colour, false),
    typeface: studio.typeface(["gothic", "gothic", "pixel"]),
    tracking: 0,
  }
  const [halfWidth, form] = [random.pick([0, 0.5, 1]), random.between(0.45, 0.85)]
  const item = () =>
    studio.set(
      random.chance(halfWidth)
        ? toHalfWidth(toKatakana(writer.word().reading))
        : plain(writer.label()),
      lettering,
    )
  const total = () =>
    studio.set(random.pick(TOTALS), { ...lettering, tracking: random.pick([0, 0.5, 1, 2]) })
  const names = [
    ...Array.from({ length: random.whole(1, 4) }, item),
    ...Array.from({ length: random.whole(0, 2) }, total),
  ]
  const priced = random.chance(0.8)
  const rows = names.map((name) =>
    priced ? [name, studio.set(writer.price(form), lettering)] : [name],
  )
  const grid = {
    vertical: false,
    pitch: random.between(1.15, 1.6),
    gap: random.between(1, 6),
    aligns: [0, 1],
  }
  return { ...tabulated(rows, grid), surface, bend: random.chance(0.3) ? "curl" : undefined }
}

/** 流す　大　小: separate words in a row, as on a control panel. */
export function items(studio: Studio): Design {
  const { random, writer } = studio
  const surface = random.chance(0.5) ? studio.paper() : { ...studio.ground(), contrast: 6 }
  const lettering = studio.textLettering(surface.colour, random.chance(0.15))
  const { vertical } = lettering
  const gap = random.between(0.9, 3)
  const word = (index: number) =>
    joinedBy(
      index > 0 ? " " : "\n",
      studio.set(
        writer.word(({ text }) => text.length < 5 && (index > 0 || text.length > 1)).text,
        lettering,
      ),
    )
  const row = () =>
    inLine(
      Array.from({ length: random.whole(2, 4) }, (_, index) => word(index)),
      { vertical, gap },
    )
  const rows = Array.from({ length: random.pick([1, 1, 2]) }, row)
  return { ...stacked(rows, { vertical, gap: random.between(0.4, 1) }), surface }
}
