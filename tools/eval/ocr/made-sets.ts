// Sets of cases that are made on this machine, in the format of the shared ones.
import { writeFile } from "node:fs/promises"
import path from "node:path"
import sharp from "sharp"
import { z } from "zod"
import { WHOLE } from "@/lib/geometry/rect"
import { TURNS } from "@/lib/geometry/turn"
import { turnedPixels } from "@/lib/ocr/core/turn"
import type { Pixels } from "@/lib/pictures/pixels"
import { readKanjidic } from "@/tools/build/dictionary/kanjidic"
import { findDictionarySources } from "@/tools/build/downloads/dictionary-sources"
import { buildIfChanged } from "@/tools/build/downloads/files"
import { readCases } from "@/tools/cli/read-cases"
import { readJsonLines } from "@/tools/node/json-lines"
import { PROJECT } from "@/tools/node/paths"
import { cropPicture, decodePicture } from "@/tools/node/pictures"
import { Random } from "@/tools/train/random"
import { draw } from "@/tools/train/scenes/draw"
import { fetchFonts } from "@/tools/train/scenes/fonts"
import { pixelsOf } from "@/tools/train/scenes/scene"
import { scenesOf } from "@/tools/train/scenes/scene-set"
import { Typeface } from "@/tools/train/scenes/typeface"
import { typeset } from "@/tools/train/scenes/typeset"
import { chooseView, type Design } from "@/tools/train/scenes/view"

type Made = { id: string; pixels: Pixels; text: string }

/** A gothic, a mincho and a rounded face, none of which anything is trained on. */
const LONE_FONTS = ["ibm-plex-sans-jp-400", "zen-old-mincho-400", "zen-maru-gothic-400"]
const HIGHEST_JOYO_GRADE = 8
/** Without those that print cannot tell from a kanji or from each other. */
const LONE_KANA =
  "あいうえおかきくけこさしすせそたちつてとなにぬねのはひふほまみむめもやゆよらりるれろわをんアイウオキクケコサシスセソチツテナヌネノヒフホマミムメモヤユヨラリルレワヲン"
const EMPTY_SURFACES = 300

/** Each is given the shared `simulated` cases. */
const MAKERS: Record<string, (simulated: string) => AsyncIterable<Made>> = {
  turned,
  joyo: async function* () {
    yield* alone(await joyoKanji())
  },
  kana: () => alone([...LONE_KANA]),
  empty,
}

export const MADE_SETS = Object.keys(MAKERS)

/** Makes the set unless it is up to date, and gives its file of cases. */
export async function madeCasesFile(set: string, simulated: string): Promise<string> {
  const folder = path.join(PROJECT, ".cache", "ocr-sets", set)
  const madeWith = [
    path.join(PROJECT, "tools", "eval", "ocr", "made-sets.ts"),
    path.join(PROJECT, "tools", "train", "scenes"),
    simulated,
  ]
  await buildIfChanged(folder, madeWith, async (partial) => {
    let rows = ""
    for await (const { id, pixels, text } of MAKERS[set](simulated)) {
      const { data, width, height } = pixels
      const image = `${id}.png`
      await sharp(data, { raw: { width, height, channels: 4 } })
        .png({ compressionLevel: 1 })
        .toFile(path.join(partial, image))
      rows += `${JSON.stringify({ id, image, rect: WHOLE, direction: "horizontal", text })}\n`
    }
    await writeFile(path.join(partial, "cases.jsonl"), rows)
  })
  return path.join(folder, "cases.jsonl")
}

/** Every box at each of the three other turns. */
async function* turned(simulated: string): AsyncIterable<Made> {
  const answers = await readJsonLines(simulated, z.object({ text: z.string() }), "a text")
  for (const [index, { id, image, rect }] of (await readCases(simulated)).entries()) {
    const crop = await cropPicture(await decodePicture(image), rect)
    for (const turn of TURNS.slice(1)) {
      yield {
        id: `${id}-${turn}`,
        pixels: await turnedPixels(crop, turn),
        text: answers[index].text,
      }
    }
  }
}

async function joyoKanji(): Promise<string[]> {
  const kanji: string[] = []
  await readKanjidic((await findDictionarySources()).kanjidic, ({ literal, grade }) => {
    if (grade && grade <= HIGHEST_JOYO_GRADE) kanji.push(literal)
  })
  return kanji
}

/** Each character in each font, as clear print, in boxes from tight to loose. */
async function* alone(characters: string[]): AsyncIterable<Made> {
  const random = new Random(1)
  const typefaces = (await fetchFonts("held-out"))
    .filter(({ name }) => LONE_FONTS.includes(name))
    .map((font) => new Typeface(font))
  for (const text of characters) {
    for (const typeface of typefaces.filter((each) => each.has(text))) {
      const lettering = { typeface, ink: { colour: [35, 35, 35] }, vertical: false, size: 1 }
      const design: Design = {
        ...typeset(text, lettering, random),
        surface: { colour: [235, 233, 225], pattern: "speckled", contrast: 4 },
        em: random.between(32, 80),
        margin: random.pick([0.6, 1.2, 2]),
        tilt: 1,
      }
      const pixels = draw(design, chooseView(design, random), random)
      yield { id: `${text}-${typeface.source.name}`, pixels, text }
    }
  }
}

async function* empty(): AsyncIterable<Made> {
  const scenes = scenesOf({ split: "held-out", count: EMPTY_SURFACES, seed: 31, kinds: ["empty"] })
  for await (const { id, jpeg } of scenes) yield { id, pixels: await pixelsOf(jpeg), text: "" }
}
