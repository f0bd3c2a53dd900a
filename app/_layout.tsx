import "@/global.css"
import { useFonts } from "expo-font"
import { Stack } from "expo-router"
import * as SplashScreen from "expo-splash-screen"
import { StatusBar } from "expo-status-bar"
import { useEffect } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { DatabaseGate } from "@/components/startup/database-gate"
import { ToastHost } from "@/components/ui/toast"
import { openDatabase } from "@/db/connection"
import { usePalette } from "@/hooks/usePalette"
import { loadModels } from "@/lib/ocr/recogniser"
import { discardLeftovers } from "@/lib/pictures/files"
import { JAPANESE_FONTS } from "@/lib/theme/fonts"
import { warmUpLookup } from "@/stores/lookup"

export { CrashNotice as ErrorBoundary } from "@/components/ui/crash-notice"

export const unstable_settings = { anchor: "index" }

SplashScreen.preventAutoHideAsync()
// Before any screen can open a picture. What cannot be deleted now is tried at the next launch.
discardLeftovers().catch(() => {})

export default function RootLayout() {
  const backgroundColor = usePalette().page
  const [fontsLoaded, fontError] = useFonts(JAPANESE_FONTS)
  // Without its fonts the app still works, in the system's.
  const ready = fontsLoaded || fontError !== null

  useEffect(openDatabase, [])
  useEffect(() => {
    // A head start. The screen that needs either tries again, and reports a failure.
    loadModels().catch(() => {})
    warmUpLookup().catch(() => {})
  }, [])

  useEffect(() => {
    if (ready) SplashScreen.hide()
  }, [ready])

  if (!ready) return null
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor }}>
      <StatusBar style="auto" />
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          contentStyle: { backgroundColor },
          // On iOS a drag to the right would close the editor instead of moving the crop.
          gestureEnabled: route.name !== "editor",
        })}
        screenLayout={({ children }) => <DatabaseGate>{children}</DatabaseGate>}
      />
      <ToastHost />
    </GestureHandlerRootView>
  )
}
