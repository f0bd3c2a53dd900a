import { Redirect } from "expo-router"
import { useEffect } from "react"
import { Image } from "react-native"
import { OpeningPicture } from "@/components/editor/opening-picture"
import { RefusedPicture } from "@/components/editor/refused-picture"
import { Screen } from "@/components/ui/screen"
import { closeStill, useCapture } from "@/stores/capture"

export default function EditorScreen() {
  const still = useCapture((state) => state.still)
  const id = still?.id

  useEffect(() => {
    if (id) return () => closeStill(id)
  }, [id])

  if (!still) return <Redirect href="/" />
  if (still.status === "opening") return <OpeningPicture />
  if (still.status === "refused") return <RefusedPicture message={still.message} />
  return (
    <Screen title="Picture">
      <Image source={{ uri: still.picture.previewUri }} resizeMode="contain" style={{ flex: 1 }} />
    </Screen>
  )
}
