import { useState } from "react"
import { useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { ReadingControls } from "@/components/reading/reading-controls"
import { ResultsPanel } from "@/components/results/results-panel"
import { PANEL_LIP, PANEL_REACH, PullUpPanel } from "@/components/ui/pull-up-panel"
import type { Camera } from "@/hooks/useCamera"
import { useFingerDown } from "@/hooks/useFingerDown"
import { useLiveReading } from "@/hooks/useLiveReading"
import { useModels } from "@/hooks/useModels"
import { useShutter } from "@/hooks/useShutter"
import type { Framing } from "@/lib/geometry/preview"
import { clamp, type Size } from "@/lib/geometry/rect"
import { classes } from "@/lib/theme/classes"
import { useLiveLookup } from "@/stores/lookup"
import { ActionRow } from "./action-row"
import { PausedCover } from "./paused-cover"
import { TOP_BAR_HEIGHT } from "./top-bar"
import { Viewfinder } from "./viewfinder"

/** In a landscape window at least this wide, the panel stands beside the preview. */
const WIDE_WINDOW = 640

const IDLE_MESSAGES = {
  loading: "Getting ready to read…",
  ready: "Put the box on some Japanese text.",
  failed: "Nothing has been read yet.",
}

function usePanelLayout() {
  const { width, height, fontScale } = useWindowDimensions()
  return {
    beside: width >= WIDE_WINDOW && width > height,
    restingHeight: clamp(0.28 * height, 172, 320) * clamp(fontScale, 1, 1.2),
  }
}

/** The preview, the results and the controls. */
export function LiveView({ camera }: { camera: Camera }) {
  const { beside, restingHeight } = usePanelLayout()
  const aboveRaisedPanel = useSafeAreaInsets().top + TOP_BAR_HEIGHT + 8 + PANEL_LIP
  const [preview, setPreview] = useState<Size | null>(null)
  const [framing, setFraming] = useState<Framing | null>(null)
  const [raised, setRaised] = useState(false)
  const finger = useFingerDown()
  const models = useModels()
  const shutter = useShutter(camera.source, framing)
  const paused = raised && !beside
  const reading = models.state === "ready" && !paused && !finger.down && !shutter.busy
  const lines = useLiveReading(reading ? camera.source : null, framing)

  const results = (
    <View testID="live-results" className="flex-1" {...finger.handlers}>
      <ResultsPanel
        lookup={useLiveLookup}
        idleMessage={IDLE_MESSAGES[models.state]}
        onRetry={models.state === "failed" ? models.load : undefined}
      />
    </View>
  )
  return (
    <View className={classes("flex-1 bg-page", beside && "flex-row")}>
      <Viewfinder
        camera={camera}
        preview={preview}
        underPanel={beside ? 0 : PANEL_REACH}
        lines={lines}
        onSize={setPreview}
        onFraming={setFraming}
      >
        {paused && <PausedCover onResume={() => setRaised(false)} />}
      </Viewfinder>
      <View className={beside ? "w-[380px] pt-3" : undefined}>
        {beside ? (
          results
        ) : (
          <PullUpPanel
            height={restingHeight}
            rise={Math.max(0, (preview?.height ?? 0) - aboveRaisedPanel)}
            raised={raised}
            onRaised={setRaised}
          >
            {results}
          </PullUpPanel>
        )}
        <View className="border-rule border-t pt-1">
          <ReadingControls />
          <ActionRow shutter={shutter} />
        </View>
      </View>
    </View>
  )
}
