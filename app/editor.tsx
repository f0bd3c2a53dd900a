import { Redirect } from "expo-router"
import { useEffect } from "react"
import { StillEditor } from "@/components/editor/still-editor"
import { OpeningPicture, RefusedPicture } from "@/components/editor/without-picture"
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
