import CameraIcon from "lucide-react-native/icons/camera"
import CameraOff from "lucide-react-native/icons/camera-off"
import { type ReactNode, useState } from "react"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Button } from "@/components/ui/button"
import { Notice } from "@/components/ui/notice"
import { Text } from "@/components/ui/text"
import type { CameraFault } from "@/lib/camera/camera-device"
import { openCameraSettings } from "@/lib/camera/permission"
import { ActionRow } from "./action-row"
import { TOP_BAR_HEIGHT, TopBar } from "./top-bar"

const OR_GALLERY = "You can also read a picture from Gallery."

const FAULTS: Record<CameraFault, { title: string; advice: string }> = {
  missing: { title: "No camera found", advice: "Connect a camera, then retry." },
  busy: {
    title: "The camera could not start",
    advice: "Close any other app that is using it, then retry.",
  },
  silent: { title: "The camera is not answering", advice: "Retry to start it again." },
}

/** A notice in place of the preview, with every button that needs no camera. */
function WithoutCamera({ children }: { children: ReactNode }) {
  const paddingTop = useSafeAreaInsets().top + TOP_BAR_HEIGHT
  return (
    <View className="flex-1 bg-page" style={{ paddingTop }}>
      <ScrollView contentContainerClassName="grow">{children}</ScrollView>
      <TopBar variant="quiet" />
      <ActionRow />
    </View>
  )
}

export function CameraRequest({ onAllow }: { onAllow(): void }) {
  return (
    <WithoutCamera>
      <Notice
        icon={CameraIcon}
        title="Read Japanese with your camera"
        message={`Point it at print to see readings and meanings. Pictures never leave this device. ${OR_GALLERY}`}
      >
        <Button label="Allow camera" onPress={onAllow} />
      </Notice>
    </WithoutCamera>
  )
}

export function CameraBlocked() {
  const [directions, setDirections] = useState<string | null>(null)
  return (
    <WithoutCamera>
      <Notice
        icon={CameraOff}
        title="Camera access is off"
        message={`Allow the camera in settings to read Japanese as you point at it. ${OR_GALLERY}`}
      >
        <Button label="Open settings" onPress={() => openCameraSettings().then(setDirections)} />
        {directions && (
          <Text role="alert" className="max-w-80 text-center text-sm">
            {directions}
          </Text>
        )}
      </Notice>
    </WithoutCamera>
  )
}

export function CameraFailed({ fault, onRetry }: { fault: CameraFault; onRetry(): void }) {
  const { title, advice } = FAULTS[fault]
  return (
    <WithoutCamera>
      <Notice failed icon={CameraOff} title={title} message={`${advice} ${OR_GALLERY}`}>
        <Button label="Retry" onPress={onRetry} />
      </Notice>
    </WithoutCamera>
  )
}
