import { useState } from "react"
import { useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { ModeControls } from "@/components/modes/mode-controls"
import { ResultsPanel, resultsHeight } from "@/components/results/results-panel"
import { PANEL_LIP, PANEL_REACH, PullUpPanel } from "@/components/ui/pull-up-panel"
import type { Camera } from "@/hooks/useCamera"
import { useFingerDown } from "@/hooks/useFingerDown"
import { useLiveRecognition } from "@/hooks/useLiveRecognition"
import { useModels } from "@/hooks/useModels"
import { SIDE_PANEL_WIDTH, usePanelBeside } from "@/hooks/usePanelBeside"
import { useShutter } from "@/hooks/useShutter"
import type { Framing } from "@/lib/geometry/preview"
import type { Size } from "@/lib/geometry/rect"
import { cn } from "@/lib/theme/cn"
import { isOutdated, useLivePrint } from "@/stores/live-print"
import { useLiveLookup } from "@/stores/lookup"
import { ActionRow } from "./action-row"
import { LiveStatus } from "./live-status"
import { TOP_BAR_HEIGHT } from "./top-bar"
import { Viewfinder } from "./viewfinder"

const IDLE_MESSAGES = {
  loading: "Getting ready to read…",
  ready: "Put the box on some Japanese text.",
  failed: "Nothing has been read yet.",
}

/** The preview, the results and the controls. */
export function LiveView({ camera }: { camera: Camera }) {
  const screen = useWindowDimensions()
  const beside = usePanelBeside()
  const aboveRaisedPanel = useSafeAreaInsets().top + TOP_BAR_HEIGHT + 8 + PANEL_LIP
  const [preview, setPreview] = useState<Size | null>(null)
  const [framing, setFraming] = useState<Framing | null>(null)
  const [raised, setRaised] = useState(false)
  const finger = useFingerDown()
  const models = useModels()
  const shutter = useShutter(camera.source, framing)
  const paused = raised && !beside
  const active = models.state === "ready" && !paused && !finger.down && !shutter.busy
  useLiveRecognition(active ? camera.source : null, framing)
  const outdated = useLivePrint(isOutdated)

  return (
    <View className={cn("flex-1 bg-page", beside && "flex-row")}>
      <Viewfinder
        camera={camera}
        preview={preview}
        underPanel={beside ? 0 : PANEL_REACH}
        onSize={setPreview}
        onFraming={setFraming}
      >
        <LiveStatus raised={paused} held={finger.held} onLower={() => setRaised(false)} />
      </Viewfinder>
      <View style={beside && { width: SIDE_PANEL_WIDTH }}>
        <PullUpPanel
          beside={beside}
          height={resultsHeight(screen)}
          rise={Math.max(0, (preview?.height ?? 0) - aboveRaisedPanel)}
          raised={raised}
          onRaised={setRaised}
        >
          <View
            testID="live-results"
            className={cn("flex-1", outdated && "opacity-40")}
            {...finger.handlers}
          >
            <ResultsPanel
              lookup={useLiveLookup}
              idleMessage={IDLE_MESSAGES[models.state]}
              onRetry={models.state === "failed" ? models.load : undefined}
            />
          </View>
        </PullUpPanel>
        <View className="border-rule border-t pt-1">
          <ModeControls />
          <ActionRow shutter={shutter} />
        </View>
      </View>
    </View>
  )
}
