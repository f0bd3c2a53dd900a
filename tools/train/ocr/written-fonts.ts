import { execFileSync } from "node:child_process"
import { existsSync } from "node:fs"
import path from "node:path"
import { downloadDebianPackage } from "@/tools/build/downloads/download"
import { filesIn, writeWhole } from "@/tools/build/downloads/files"
import type { TrainingInput } from "@/tools/build/manifest"
import { DOWNLOADS } from "@/tools/node/paths"
import type { FontFile, FontStyle, Split } from "@/tools/train/scenes/fonts"

type FontPackage = {
  name: string
  version: string
  sha256: string
  licence: string
  style: FontStyle
  split: Split
  files: string[]
}

/** From Debian 12. The scenes' own fonts have no running brush, and few hands. */
const PACKAGES: FontPackage[] = [
  {
    name: "fonts-kouzan-mouhitsu",
    version: "20170411-3",
    sha256: "924536ceff9359b99996e56cd24633df67d696a343ba46f9e3106e8cee228dbe",
    licence: "Public domain",
    style: "brush",
    split: "training",
    files: ["kouzan-mouhitsu.ttf", "kouzan-mouhitsu-gyosho.ttf"],
  },
  {
    name: "fonts-aoyagi-soseki",
    version: "20070207-17",
    sha256: "d5d32b6d26155a5731c1a766d0e66ccd63778c5eebc955cf868a63b86c269585",
    licence: "Public domain",
    style: "brush",
    split: "training",
    files: ["aoyagi-soseki.ttf"],
  },
  {
    name: "fonts-aoyagi-kouzan-t",
    version: "20160404-6",
    sha256: "6e961f85ca7cd69e9357666db55f3409bea3619abc123cb3a168823e55a2a90d",
    licence: "Public domain",
    style: "brush",
    split: "held-out",
    files: ["AoyagiKouzanT.ttf"],
  },
  {
    name: "fonts-seto",
    version: "6.20-8",
    sha256: "1ce0b6124d635036d64462d7f0bece68d79608713a51d0664d4aa03da882fe2c",
    licence: "OFL-1.1",
    style: "handwritten",
    split: "training",
    files: ["setofont.ttf"],
  },
  {
    name: "fonts-kiloji",
    version: "1:2.1.0-25",
    sha256: "d80100f41da216751b3d80a27dd573d12a5cde02d883d2867d866e6895527c6e",
    licence: "BSD-3-Clause",
    style: "handwritten",
    split: "training",
    files: ["kiloji_p.ttf"],
  },
  {
    name: "fonts-yozvox-yozfont-standard-kana",
    version: "14.04-2",
    sha256: "c0de6df994d7a3c643dda676acee78f171d16bb028bc2acb93b6f5f5a68e28bb",
    licence: "OFL-1.1",
    style: "handwritten",
    split: "training",
    files: ["YOzBS_.ttf"],
  },
]

const packagesOf = (split: Split) => PACKAGES.filter((each) => each.split === split)

export async function fetchWrittenFonts(split: Split): Promise<FontFile[]> {
  const fonts: FontFile[] = []
  for (const { name, version, sha256, style, files } of packagesOf(split)) {
    const folder = path.join(DOWNLOADS, "fonts", name)
    if (!existsSync(folder)) {
      const archive = await downloadDebianPackage(`${name}=${version}`, `${folder}.deb`, sha256)
      await writeWhole(folder, async (partial) => {
        execFileSync("dpkg-deb", ["--extract", archive, partial])
      })
    }
    for (const file of await filesIn(folder)) {
      const name = path.basename(file)
      if (files.includes(name)) fonts.push({ name, style, weight: 400, file })
    }
  }
  return fonts
}

export function writtenFontInputs(split: Split): TrainingInput[] {
  return packagesOf(split).map(({ name, version, sha256, licence, files }) => ({
    name: files.join(", "),
    source: `Debian: ${name}`,
    version,
    sha256,
    format: "TrueType fonts in a package archive",
    licence,
  }))
}
