import { useIsFocused } from "expo-router"
import { StatusBar } from "expo-status-bar"
import Pencil from "lucide-react-native/icons/pencil"
import Pointer from "lucide-react-native/icons/pointer"
import ZoomIn from "lucide-react-native/icons/zoom-in"
import { useEffect, useMemo, useState } from "react"
import { ScrollView, useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { ModeControls } from "@/components/modes/mode-controls"
import { ResultsPanel, resultsHeight } from "@/components/results/results-panel"
import { Icon } from "@/components/ui/icon"
import { PullUpPanel } from "@/components/ui/pull-up-panel"
import { Text } from "@/components/ui/text"
import { useBackButton } from "@/hooks/useBackButton"
import { SIDE_PANEL_WIDTH, usePanelBeside } from "@/hooks/usePanelBeside"
import { useViewport } from "@/hooks/useViewport"
import { doubtfulOffsets } from "@/lib/editor/choices"
import type { Rect } from "@/lib/geometry/rect"
import { oppositeOf, turnedRect, turnedSize } from "@/lib/geometry/turn"
import type { Picture } from "@/lib/pictures/picture"
import { cn } from "@/lib/theme/cn"
import type { StillCapture } from "@/stores/capture"
import {
  beginCorrection,
  endCorrection,
  recogniseAgain,
  recogniseCrop,
  resetEditor,
  useEditor,
} from "@/stores/editor"
import { useEditorLookup } from "@/stores/lookup"
import { CorrectionTray } from "./correction-tray"
import { EditorActions } from "./editor-actions"
import { EditorTopBar } from "./editor-top-bar"
import { PictureStage } from "./picture-stage"
import { RecognitionProgress } from "./recognition-progress"

/** The raised panel covers this share of the picture's area, and never the buttons above it. */
const RISE_SHARE = 0.8

/** The mode and the direction stand above the results. */
const CONTROLS_HEIGHT = 44

type Props = { capture: StillCapture; picture: Picture }

export function StillEditor({ capture, picture }: Props) {
  const { bottom } = useSafeAreaInsets()
  const screen = useWindowDimensions()
  const beside = usePanelBeside()
  const focused = useIsFocused()
  const [crop, setCrop] = useState(capture.cropRect)
  const [raised, setRaised] = useState(false)
  const turn = useEditor((state) => state.turn)
  const recognised = useEditor((state) => state.recognised)
  const mended = useEditor((state) => state.mended)
  const correcting = useEditor((state) => state.correcting)
  const busy = useEditor((state) => state.progress !== null)
  const doubtful = useMemo(() => (mended ? doubtfulOffsets(mended) : undefined), [mended])
  const shownSize = useMemo(() => turnedSize(picture.size, turn), [picture, turn])
  const shownCrop = useMemo(() => turnedRect(crop, turn), [crop, turn])
  const control = useViewport(shownSize, shownCrop)
  useBackButton(correcting !== null, endCorrection)

  useEffect(() => {
    // The user has just seen these words in Live, and should not have to ask for them again.
    if (capture.source === "photo") recogniseCrop(capture, capture.cropRect)
    return resetEditor
  }, [capture])

  function moveCrop(shown: Rect) {
    const moved = turnedRect(shown, oppositeOf(turn))
    setCrop(moved)
    recogniseAgain(moved)
  }

  function recognise() {
    setRaised(false)
    recogniseCrop(capture, crop)
  }

  const cropping = { control, crop: shownCrop, onCrop: moveCrop }
  return (
    <View className={cn("flex-1 bg-page", beside && "flex-row")} style={{ paddingBottom: bottom }}>
      {focused && <StatusBar style="light" />}
      <View className="flex-1 bg-zinc-700">
        <PictureStage picture={picture} turn={turn} {...cropping} />
        <EditorTopBar fromCamera={capture.source === "photo"} {...cropping} />
        {busy && <RecognitionProgress />}
        {recognised && correcting && (
          <CorrectionTray picture={picture} turn={turn} crop={recognised.crop} {...correcting} />
        )}
      </View>
      <View style={beside && { width: SIDE_PANEL_WIDTH }}>
        <PullUpPanel
          beside={beside}
          height={CONTROLS_HEIGHT + resultsHeight(screen)}
          rise={control.stage.area.h * RISE_SHARE}
          raised={raised && !correcting}
          onRaised={setRaised}
        >
          <ModeControls />
          <ResultsPanel
            lookup={useEditorLookup}
            idleMessage={busy ? "Recognising…" : "Crop to the text, then tap Recognise."}
            idleHelp={<EditorTips />}
            onRetry={recognise}
            pickable
            doubtful={doubtful}
            onCorrect={beginCorrection}
          />
        </PullUpPanel>
        <EditorActions busy={busy} onRecognise={recognise} />
      </View>
    </View>
  )
}

const TIPS = [
  { icon: ZoomIn, tip: "Pinch to zoom, and drag to look around." },
  { icon: Pointer, tip: "Once it is read, tap a word on the picture." },
  { icon: Pencil, tip: "Hold a misread character to fix it." },
]

/** The gestures that no button shows. */
function EditorTips() {
  return (
    <ScrollView contentContainerClassName="gap-3 p-4">
      {TIPS.map(({ icon, tip }) => (
        <View key={tip} className="flex-row items-center gap-3">
          <Icon icon={icon} size={18} colour="muted" />
          <Text className="flex-1 text-muted text-sm">{tip}</Text>
        </View>
      ))}
    </ScrollView>
  )
}
