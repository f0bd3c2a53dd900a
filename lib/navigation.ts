import { router } from "expo-router"

/** A screen opened by a link or a share has nothing under it, so it leaves for the camera. */
export function goBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace("/")
}
