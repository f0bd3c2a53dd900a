import { useIsFocused } from "expo-router"
import { useEffect, useEffectEvent } from "react"
import { BackHandler, Platform } from "react-native"

/** While `wanted`, Android's back button calls `onBack` instead of leaving the screen. */
export function useBackButton(wanted: boolean, onBack: () => void): void {
  const listening = useIsFocused() && wanted && Platform.OS === "android"
  const handle = useEffectEvent(() => {
    onBack()
    return true
  })
  useEffect(() => {
    if (listening) return BackHandler.addEventListener("hardwareBackPress", handle).remove
  }, [listening])
}
