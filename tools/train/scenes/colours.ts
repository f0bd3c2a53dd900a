import { clamp } from "@/lib/numbers"
import type { Random } from "@/tools/train/random"
import type { Colour, Ink } from "./artwork"

export function css(colour: Colour, opacity = 1): string {
  return `rgba(${colour.map(Math.round).join(",")},${opacity.toFixed(3)})`
}

export function lumaOf([red, green, blue]: Colour): number {
  return 0.3 * red + 0.59 * green + 0.11 * blue
}

export function shifted(colour: Colour, by: number, random: Random): Colour {
  const lighter = random.spread(by)
  return colour.map((level) => clamp(level + lighter + random.spread(by / 3), 0, 255))
}

export function paperColour(random: Random): Colour {
  const level = random.between(175, 255)
  return [level, level - random.between(0, 10), level - random.between(0, 30)]
}

export function anyColour(random: Random): Colour {
  if (random.chance(0.25)) return paperColour(random)
  if (random.chance(0.15)) return shifted([30, 30, 30], 18, random)
  return [0, 1, 2].map(() => 255 * random.next() ** random.pick([0.5, 1, 2]))
}

/** A colour that can be read on `ground`. */
export function contrasting(ground: Colour, random: Random): Colour {
  const wanted = random.pick([55, 85, 110, 110])
  for (;;) {
    const colour = random.chance(0.4) ? shifted([25, 25, 25], 15, random) : anyColour(random)
    if (Math.abs(lumaOf(colour) - lumaOf(ground)) > wanted) return colour
  }
}

export function plainInk(ground: Colour, random: Random): Ink {
  const dark = lumaOf(ground) > 150 && random.chance(0.8)
  return {
    colour: dark ? shifted([35, 33, 33], 18, random) : contrasting(ground, random),
    spread: random.chance(0.15) ? random.between(0.004, 0.014) : 0,
  }
}

export function rimmedInk(ground: Colour, random: Random): Ink {
  const rim = contrasting(ground, random)
  return {
    colour: contrasting(rim, random),
    rim: { colour: rim, width: random.between(0.03, 0.12) },
  }
}

/** As on signs and packets: often with a rim or a shadow. */
export function displayInk(ground: Colour, random: Random): Ink {
  if (random.chance(0.22)) return rimmedInk(ground, random)
  const colour = contrasting(ground, random)
  const shadow = { colour: contrasting(colour, random), offset: random.between(0.02, 0.06) }
  return {
    colour,
    spread: random.chance(0.3) ? random.between(0.005, 0.022) : 0,
    shadow: random.chance(0.12) ? shadow : undefined,
  }
}
