import { existsSync } from "node:fs"
import { mkdir } from "node:fs/promises"
import path from "node:path"
import { extract } from "tar"
import { z } from "zod"
import { downloadNpmPackage } from "@/tools/build/downloads/download"
import { filesIn, writeWhole } from "@/tools/build/downloads/files"
import type { TrainingInput } from "@/tools/build/manifest"
import { DOWNLOADS } from "@/tools/node/paths"
import pinned from "./font-packages.json"

/** Held-out families are for choosing settings: nothing is trained on them. */
export const SPLIT = z.enum(["training", "held-out"])
export type Split = z.infer<typeof SPLIT>

const FONT_PACKAGE = z.object({
  family: z.string(),
  style: z.enum([
    "gothic",
    "rounded",
    "mincho",
    "brush",
    "display",
    "handwritten",
    "pixel",
    "korean",
  ]),
  weights: z.array(z.number()),
  split: SPLIT,
  version: z.string(),
  /** Of the package's archive. */
  sha256: z.string(),
})

type FontPackage = z.infer<typeof FONT_PACKAGE>
export type FontStyle = FontPackage["style"]
export type FontFile = { name: string; style: FontStyle; weight: number; file: string }

const FONTS = path.join(DOWNLOADS, "fonts")

const packagesOf = (split: Split) =>
  z
    .array(FONT_PACKAGE)
    .parse(pinned)
    .filter((each) => each.split === split)

const npmNameOf = ({ family }: FontPackage) => `@expo-google-fonts/${family}`

/** The TrueType files of one split, downloaded on first use. */
export async function fetchFonts(split: Split): Promise<FontFile[]> {
  const fonts: FontFile[] = []
  for (const each of packagesOf(split)) {
    const files = await filesIn(await unpack(each))
    for (const weight of each.weights) {
      const file = files.find((name) => path.basename(name).includes(`_${weight}`))
      if (!file) throw new Error(`${npmNameOf(each)} has no weight ${weight}.`)
      fonts.push({ name: `${each.family}-${weight}`, style: each.style, weight, file })
    }
  }
  return fonts
}

/** What a trained file's manifest says of the fonts. */
export function fontInputs(split: Split): TrainingInput[] {
  return packagesOf(split).map((each) => ({
    name: `${each.family} (${each.weights.join(", ")})`,
    source: `npm: ${npmNameOf(each)}`,
    version: each.version,
    sha256: each.sha256,
    format: "TrueType fonts in a package archive",
    licence: each.family.startsWith("kosugi") ? "Apache-2.0" : "OFL-1.1",
  }))
}

async function unpack(each: FontPackage): Promise<string> {
  const folder = path.join(FONTS, `${each.family}-${each.version}`)
  if (existsSync(folder)) return folder

  const spec = `${npmNameOf(each)}@${each.version}`
  const file = await downloadNpmPackage(spec, `${folder}.tgz`, each.sha256)
  await writeWhole(folder, async (cwd) => {
    await mkdir(cwd)
    await extract({ file, cwd, strip: 1, filter: (name) => name.endsWith(".ttf") })
  })
  return folder
}
