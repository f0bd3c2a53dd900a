import { Redirect } from "expo-router"
import { useEffect } from "react"
import { OpeningPicture } from "@/components/editor/opening-picture"
import { RefusedPicture } from "@/components/editor/refused-picture"
import { StillEditor } from "@/components/editor/still-editor"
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
  return <StillEditor key={still.id} capture={still.capture} picture={still.picture} />
}
