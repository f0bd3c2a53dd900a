import type { Choice } from "@/components/ui/choice-sheet"
import type { Settings } from "@/stores/settings"

export const MODE_CHOICES: Choice<Settings["defaultMode"]>[] = [
  { value: "word", label: "Word", description: "Whole words, with readings and meanings." },
  { value: "kanji", label: "Kanji", description: "Each kanji, with its on-yomi and kun-yomi." },
]

export const DIRECTION_CHOICES: Choice<Settings["defaultDirection"]>[] = [
  { value: "auto", label: "Auto", description: "Told from the print itself." },
  { value: "horizontal", label: "Horizontal", description: "Lines, from top to bottom." },
  { value: "vertical", label: "Vertical", description: "Columns, from right to left." },
]

export const LIVE_RATE_CHOICES: Choice<Settings["liveRate"]>[] = [
  { value: "normal", label: "Normal", description: "About twice a second." },
  { value: "saver", label: "Battery saver", description: "Once a second." },
]
