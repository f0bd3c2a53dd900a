import { useEffect } from "react"
import { OpeningPicture } from "@/components/editor/without-picture"
import { importFromShare } from "@/stores/capture"

export default function ShareScreen() {
  useEffect(() => {
    importFromShare()
  }, [])
  return <OpeningPicture />
}
