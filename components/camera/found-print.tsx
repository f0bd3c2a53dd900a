import { useMemo } from "react"
import { View } from "react-native"
import { useDerivedValue } from "react-native-reanimated"
import { PickedOutlines } from "@/components/results/word-outlines"
import { placeInside, type Rect, WHOLE } from "@/lib/geometry/rect"
import type { RecognisedText } from "@/lib/ocr/core/types"
import { rowOutlines } from "@/lib/results/outlines"
import { printFrameOf, useLivePrint } from "@/stores/live-print"
import { useLiveLookup } from "@/stores/lookup"
import { useModes } from "@/stores/modes"

const HIGHLIGHTS = {
  word: "absolute rounded-md bg-word/15",
  kanji: "absolute rounded-md bg-kanji/15",
}

function PickedWord({ settled, frame }: { settled: RecognisedText; frame: Rect }) {
  const findings = useLiveLookup((state) => state.findings)
  const picked = useLiveLookup((state) => state.picked)
  const onScreen = useDerivedValue(() => frame, [frame])
  const lit = useMemo(
    () =>
      findings && picked ? rowOutlines({ crop: WHOLE, result: settled }, findings, [picked]) : [],
    [settled, findings, picked],
  )
  return findings && <PickedOutlines lit={lit} mode={findings.mode} frame={onScreen} />
}

/** Marks each line that was read, as a highlighter would, and outlines the picked word. */
export function FoundPrint() {
  const { settled, framing, slide } = useLivePrint()
  const mode = useModes((choices) => choices.mode)
  if (!settled || !framing) return null
  const frame = printFrameOf(framing, slide)
  return (
    <>
      {settled.blocks.map(({ box, characters }) => {
        const { x, y, w, h } = placeInside(frame, box)
        return (
          <View
            key={characters[0].offset}
            testID="found-line"
            className={HIGHLIGHTS[mode]}
            style={{ left: x, top: y, width: w, height: h }}
          />
        )
      })}
      <PickedWord settled={settled} frame={frame} />
    </>
  )
}
