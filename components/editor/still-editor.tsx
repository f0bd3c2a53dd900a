import { useIsFocused } from "expo-router"
import { StatusBar } from "expo-status-bar"
import { useEffect, useMemo, useState } from "react"
import { type ScaledSize, useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { ReadingControls } from "@/components/reading/reading-controls"
import { ResultsPanel } from "@/components/results/results-panel"
import { PullUpPanel } from "@/components/ui/pull-up-panel"
import { useBackButton } from "@/hooks/useBackButton"
import { SIDE_PANEL_WIDTH, usePanelBeside } from "@/hooks/usePanelBeside"
import { useViewport } from "@/hooks/useViewport"
import { doubtfulOffsets } from "@/lib/editor/corrections"
import type { Rect } from "@/lib/geometry/rect"
import { clamp } from "@/lib/numbers"
import type { Picture } from "@/lib/pictures/picture"
import { cn } from "@/lib/theme/cn"
import type { StillCapture } from "@/stores/capture"
import { useEditorLookup } from "@/stores/lookup"
import {
  beginCorrection,
  endCorrection,
  forgetReading,
  readAgain,
  readCrop,
  useStillReading,
} from "@/stores/still-reading"
import { CorrectionChoices } from "./correction-choices"
import { EditorActions } from "./editor-actions"
import { EditorTips } from "./editor-tips"
import { EditorTopBar } from "./editor-top-bar"
import { PictureStage } from "./picture-stage"
import { ReadingProgress } from "./reading-progress"

/** The raised panel covers this share of the picture's area, and never the buttons above it. */
const RISE_SHARE = 0.8

/** A third of the screen, but at least the controls and one result, which grow with the text. */
function panelHeight({ height, fontScale }: ScaledSize): number {
  return Math.max(height / 3, 128 + 100 * clamp(fontScale, 1, 1.6))
}

type Props = { capture: StillCapture; picture: Picture }

export function StillEditor({ capture, picture }: Props) {
  const { bottom } = useSafeAreaInsets()
  const screen = useWindowDimensions()
  const beside = usePanelBeside()
  const focused = useIsFocused()
  const [crop, setCrop] = useState(capture.cropRect)
  const [raised, setRaised] = useState(false)
  const control = useViewport(picture.size, crop)
  const reading = useStillReading((state) => state.reading)
  const correction = useStillReading((state) => state.correction)
  const busy = useStillReading((state) => state.progress !== null)
  const doubtful = useMemo(() => (reading ? doubtfulOffsets(reading.result) : undefined), [reading])
  useEffect(() => forgetReading, [])
  useBackButton(correction !== null, endCorrection)

  function moveCrop(moved: Rect) {
    setCrop(moved)
    readAgain(moved)
  }

  function recogniseWhatIsInView() {
    const inView = control.cropInView()
    setCrop(inView)
    setRaised(false)
    readCrop(capture, inView)
  }

  return (
    <View className={cn("flex-1 bg-page", beside && "flex-row")} style={{ paddingBottom: bottom }}>
      {focused && <StatusBar style="light" />}
      <View className="flex-1 bg-zinc-700">
        <PictureStage picture={picture} control={control} crop={crop} onCrop={moveCrop} />
        <EditorTopBar fromCamera={capture.source === "photo"} control={control} />
        {busy && <ReadingProgress />}
        {reading && correction && (
          <CorrectionChoices picture={picture} reading={reading} correction={correction} />
        )}
      </View>
      <View style={beside && { width: SIDE_PANEL_WIDTH }}>
        <PullUpPanel
          beside={beside}
          height={panelHeight(screen)}
          rise={control.stage.area.h * RISE_SHARE}
          raised={raised && !correction}
          onRaised={setRaised}
        >
          <ReadingControls />
          <ResultsPanel
            lookup={useEditorLookup}
            idleMessage={busy ? "Recognising…" : "Crop to the text, then tap Recognise."}
            idleHelp={<EditorTips />}
            onRetry={recogniseWhatIsInView}
            pickable
            doubtful={doubtful}
            onCorrect={beginCorrection}
          />
        </PullUpPanel>
        <EditorActions busy={busy} onRecognise={recogniseWhatIsInView} />
      </View>
    </View>
  )
}
