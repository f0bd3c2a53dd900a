import type { Config } from "tailwindcss"
import plugin from "tailwindcss/plugin"
import { PALETTES, type Palette } from "./lib/theme/palette"

function channelsOf(hex: string): string {
  return [1, 3, 5].map((at) => Number.parseInt(hex.slice(at, at + 2), 16)).join(" ")
}

function variablesOf(palette: Palette) {
  return Object.fromEntries(
    Object.entries(palette).map(([name, hex]) => [`--${name}`, channelsOf(hex)]),
  )
}

const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
)

export default {
  content: ["./app/**/*.tsx", "./components/**/*.{ts,tsx}"],
  presets: [require("nativewind/preset")],
  // No class depends on this. With "media", NativeWind throws as the development page loads.
  darkMode: "class",
  theme: { extend: { colors } },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ":root": variablesOf(PALETTES.light),
        "@media (prefers-color-scheme: dark)": { ":root": variablesOf(PALETTES.dark) },
      }),
    ),
  ],
} satisfies Config
