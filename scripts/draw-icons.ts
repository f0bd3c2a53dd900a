import path from "node:path"
import sharp from "sharp"
import { PALETTES } from "@/lib/theme/palette"
import { command } from "@/tools/node/command"
import { PROJECT } from "@/tools/node/paths"

const { light, dark } = PALETTES
const FONT = require.resolve("@expo-google-fonts/noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf")
const SIDE = 1024

type Drawing = {
  /** How much of the picture's side the mark spans. */
  share: number
  brackets: string
  tile?: string
  ground?: string
  side?: number
}

const ON_DARK = { brackets: dark.ink, tile: light.kanji }

const PICTURES: Record<string, Drawing> = {
  icon: { ...ON_DARK, share: 0.7, ground: light.main },
  favicon: { ...ON_DARK, share: 0.86, ground: light.main, side: 48 },
  // Android may mask all but a circle of 61% of the side, and of 67% on the splash screen.
  "adaptive-icon": { ...ON_DARK, share: 0.46 },
  "themed-icon": { brackets: light.white, share: 0.46 },
  splash: { brackets: light.ink, tile: light.kanji, share: 1 },
  "splash-dark": { ...ON_DARK, share: 1 },
}

/** The corners of the detection box around a kanji's tile, in a square from -50 to 50. */
function markOf({ share, brackets, tile, ground }: Drawing): Buffer {
  const half = 50 / share
  const corners = [0, 90, 180, 270].map(
    (turn) => `<path d="M-47 -24V-35a12 12 0 0 1 12 -12H-24" transform="rotate(${turn})"/>`,
  )
  return Buffer.from(`
    <svg width="${SIDE}" height="${SIDE}" viewBox="${-half} ${-half} ${2 * half} ${2 * half}">
      <circle r="${2 * half}" fill="${ground ?? "none"}"/>
      <rect x="-35" y="-35" width="70" height="70" rx="7" fill="${tile ?? "none"}"/>
      <g fill="none" stroke="${brackets}" stroke-width="6" stroke-linecap="round">
        ${corners.join("")}
      </g>
    </svg>`)
}

async function draw(name: string, drawing: Drawing): Promise<void> {
  const text = {
    text: `<span color="${light.white}">字</span>`,
    font: `Noto Sans JP Bold ${Math.round(SIDE * drawing.share * 0.53)}px`,
    fontfile: FONT,
    rgba: true,
  }
  const whole = await sharp(markOf(drawing))
    .composite([{ input: { text } }])
    .toBuffer()
  const picture = sharp(whole).resize(drawing.side ?? SIDE)
  // The App Store refuses an icon that has an alpha channel.
  if (drawing.ground) picture.removeAlpha()
  await picture
    .png({ compressionLevel: 9 })
    .toFile(path.join(PROJECT, "assets/images", `${name}.png`))
}

command(async () => {
  for (const [name, drawing] of Object.entries(PICTURES)) await draw(name, drawing)
})
