import { View } from "react-native"
import type { Mode } from "@/lib/lookup/core/types"
import type { Direction } from "@/lib/ocr/core/types"
import { useModes } from "@/stores/modes"
import { type Pill, PillGroup } from "./pill-group"

const MODE_PILLS: Pill<Mode>[] = [
  { value: "word", label: "Word", accent: "bg-word" },
  { value: "kanji", label: "Kanji", accent: "bg-kanji" },
]

const DIRECTION_PILLS: Pill<Direction>[] = [
  { value: "auto", label: "Auto" },
  { value: "horizontal", label: "Horizontal" },
  { value: "vertical", label: "Vertical" },
]

/** Word or Kanji, and the text's direction, in one row that wraps under large text. */
export function ModeControls() {
  const { mode, direction } = useModes()
  return (
    <View className="flex-row flex-wrap gap-x-1.5 px-2">
      <PillGroup
        label="Look up"
        pills={MODE_PILLS}
        chosen={mode}
        onChoose={(mode) => useModes.setState({ mode })}
      />
      <PillGroup
        label="Text direction"
        pills={DIRECTION_PILLS}
        chosen={direction}
        onChoose={(direction) => useModes.setState({ direction })}
      />
    </View>
  )
}
