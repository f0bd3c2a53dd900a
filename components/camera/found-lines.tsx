import { View } from "react-native"
import { placeInside, type Rect } from "@/lib/geometry/rect"
import { cn } from "@/lib/theme/cn"
import { useReadingChoices } from "@/stores/reading-choices"

/** Lines are found tight on their ink; in points. */
const PADDING = 3

type Props = {
  /** In points. */
  box: Rect
  /** In fractions of the box. */
  lines: Rect[]
}

/** Marks each line that was read, as a highlighter would. */
export function FoundLines({ box, lines }: Props) {
  const mode = useReadingChoices((choices) => choices.mode)
  return lines.map((line) => {
    const { x, y, w, h } = placeInside(box, line)
    return (
      <View
        key={`${x} ${y}`}
        testID="found-line"
        className={cn(
          "absolute rounded-md border",
          mode === "word" ? "border-word/50 bg-word/15" : "border-kanji/50 bg-kanji/15",
        )}
        style={{
          left: x - PADDING,
          top: y - PADDING,
          width: w + 2 * PADDING,
          height: h + 2 * PADDING,
        }}
      />
    )
  })
}
