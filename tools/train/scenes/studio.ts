import type { Random } from "@/tools/train/random"
import type { Artwork, Colour } from "./artwork"
import { anyColour, displayInk, paperColour, plainInk, rimmedInk } from "./colours"
import { type FontStyle, fetchFonts, type Split } from "./fonts"
import { PATTERN_NAMES, type Surface } from "./surfaces"
import { openTypefaces, type Typeface } from "./typeface"
import { type Lettering, type Run, typeset } from "./typeset"
import { loadVocabulary, type Vocabulary } from "./vocabulary"
import { Writer } from "./writer"

export type Materials = { typefaces: Typeface[]; vocabulary: Vocabulary }

export async function loadMaterials(split: Split): Promise<Materials> {
  return {
    typefaces: openTypefaces(await fetchFonts(split)),
    vocabulary: await loadVocabulary(split),
  }
}

const TEXT_STYLES: FontStyle[] = ["gothic", "gothic", "gothic", "mincho", "mincho", "rounded"]
const DISPLAY_STYLES: FontStyle[] = [
  ...TEXT_STYLES,
  "brush",
  "brush",
  "display",
  "display",
  "handwritten",
]
const BUSY_CONTRAST = 22

/** The choices that every kind of scene makes: typeface, ink, spacing and ground. */
export class Studio {
  readonly writer: Writer

  constructor(
    private readonly materials: Materials,
    readonly random: Random,
  ) {
    this.writer = new Writer(materials.vocabulary, random)
  }

  typeface(styles: FontStyle[]): Typeface {
    const { typefaces } = this.materials
    const style = this.random.pick(styles)
    return (
      this.random.pick(typefaces.filter(({ source }) => source.style === style)) ?? typefaces[0]
    )
  }

  paper(): Surface {
    const pattern = this.random.pick(["plain", "plain", "shaded", "speckled"] as const)
    return { colour: paperColour(this.random), pattern, contrast: this.random.between(2, 9) }
  }

  /** A sign's or a packet's ground. */
  ground(): Surface {
    const { random } = this
    return {
      colour: anyColour(random),
      pattern: random.chance(0.45)
        ? random.pick(["plain", "shaded"] as const)
        : random.pick(PATTERN_NAMES),
      contrast: random.chance(0.2) ? random.between(BUSY_CONTRAST, 55) : random.between(4, 16),
    }
  }

  textLettering(ground: Colour, vertical: boolean): Lettering {
    const { random } = this
    return {
      typeface: this.typeface(random.chance(0.08) ? ["handwritten"] : TEXT_STYLES),
      ink: plainInk(ground, random),
      vertical,
      size: 1,
      tracking: random.chance(0.75) ? 0 : random.between(-0.03, 0.15),
      furigana: { size: random.between(0.42, 0.55), gap: random.between(-0.02, 0.08) },
    }
  }

  displayLettering({ colour, pattern, contrast }: Surface, vertical: boolean): Lettering {
    const { random } = this
    const typeface = this.typeface(DISPLAY_STYLES)
    const written = ["brush", "handwritten"].includes(typeface.source.style)
    // Nobody prints bare letters on a busy ground.
    const busy = contrast > BUSY_CONTRAST && pattern !== "plain" && pattern !== "shaded"
    return {
      typeface,
      ink: busy ? rimmedInk(colour, random) : displayInk(colour, random),
      vertical,
      size: 1,
      tracking: random.chance(0.7) ? random.between(-0.02, 0.08) : random.between(0.1, 0.5),
      tight: random.chance(0.35),
      aspect: random.chance(0.7) ? 1 : random.between(0.65, 1.3),
      wobble: random.chance(written ? 0.6 : 0.06) ? random.between(0.02, 0.09) : 0,
      furigana: { size: random.between(0.25, 0.5), gap: random.between(0, 0.2) },
    }
  }

  set(text: string | Run[], lettering: Lettering): Artwork {
    return typeset(text, lettering, this.random)
  }
}
