import path from "node:path"
import { PROJECT } from "@/tools/node/paths"
import { Random } from "@/tools/train/random"
import { draw } from "@/tools/train/scenes/draw"
import { openTypefaces } from "@/tools/train/scenes/typeface"
import { typeset } from "@/tools/train/scenes/typeset"
import { chooseView } from "@/tools/train/scenes/view"

/** The app's own font, so that nothing is downloaded. */
export const [TYPEFACE] = openTypefaces([
  {
    name: "noto-sans-jp-400",
    style: "gothic",
    weight: 400,
    file: path.join(
      PROJECT,
      "node_modules/@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf",
    ),
  },
])

const PAPER = { colour: [235, 232, 225], pattern: "plain", contrast: 0 }

export function set(text, lettering = {}) {
  const plain = { typeface: TYPEFACE, ink: { colour: [30, 30, 30] }, vertical: false, size: 1 }
  return typeset(text, { ...plain, ...lettering }, new Random(1))
}

/** Clean print, seen straight on. */
export function printed(artwork, settings = {}) {
  const random = new Random(7)
  const design = { ...artwork, surface: PAPER, tilt: 0, em: 32, margin: 1.5, ...settings }
  return draw(design, chooseView(design, random), random)
}
