import { useEffect, useState } from "react"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Text } from "@/components/ui/text"
import { PROGRESS_AFTER_MS } from "@/lib/editor/tuning"
import { cancelRecognition, useEditor } from "@/stores/editor"
import { Tray } from "./tray"

/** Mounted while a recognition runs. It stays out of sight for a quick one. */
export function RecognitionProgress() {
  const fraction = useEditor((state) => state.progress ?? 0)
  const [slow, setSlow] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PROGRESS_AFTER_MS)
    return () => clearTimeout(timer)
  }, [])

  if (!slow) return null
  return (
    <Tray>
      <View className="flex-1 gap-1.5 pl-2">
        <Text className="text-sm">
          {fraction > 0 ? `Reading… ${Math.round(fraction * 100)}%` : "Finding the text…"}
        </Text>
        <ProgressBar label="Recognition" fraction={fraction} />
      </View>
      <Button variant="borderless" label="Cancel" className="px-3" onPress={cancelRecognition} />
    </Tray>
  )
}
