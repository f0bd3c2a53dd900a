const light = {
  page: "#ffffff",
  ink: "#0a0a0b",
  muted: "#6b6b74",
  main: "#18181b",
  "on-main": "#fafafa",
  quiet: "#f4f4f5",
  rule: "#e4e4e7",
  word: "#9333ea",
  kanji: "#db2777",
  "word-mark": "#f1d6ff",
  "kanji-mark": "#ffd6f1",
  danger: "#dc2626",
  "danger-ink": "#dc2626",
  caution: "#c2410c",
  white: "#ffffff",
}

export type Palette = typeof light
export type ColourName = keyof Palette

const dark: Palette = {
  ...light,
  page: "#0a0a0b",
  ink: "#fafafa",
  muted: "#a1a1aa",
  main: "#fafafa",
  "on-main": "#18181b",
  quiet: "#27272a",
  rule: "#27272a",
  "word-mark": "#3b1a54",
  "kanji-mark": "#4f1733",
  "danger-ink": "#f87171",
  caution: "#fb923c",
}

export const PALETTES = { light, dark }
