import { useColorScheme } from "react-native"
import { PALETTES, type Palette } from "@/lib/theme/palette"

/** For colours that a class cannot set: icons, SVG, placeholders. */
export function usePalette(): Palette {
  return useColorScheme() === "dark" ? PALETTES.dark : PALETTES.light
}
