import type { ErrorBoundaryProps } from "expo-router"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { View } from "react-native"
import { messageOf } from "@/lib/errors"
import { Button } from "./button"
import { Notice } from "./notice"

/** Stands in for a screen that threw while rendering. */
export function CrashNotice({ error, retry }: ErrorBoundaryProps) {
  return (
    <View className="flex-1 bg-page">
      <Notice failed icon={TriangleAlert} title="Something went wrong" message={messageOf(error)}>
        <Button label="Retry" onPress={retry} />
      </Notice>
    </View>
  )
}
