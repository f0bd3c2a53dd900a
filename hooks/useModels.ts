import { useCallback, useEffect, useState } from "react"
import { messageOf } from "@/lib/errors"
import { loadModels } from "@/lib/ocr/recogniser"
import { useLiveLookup } from "@/stores/lookup"

/** Loads the models behind the preview. A failure is shown in the Live panel until `load` succeeds. */
export function useModels() {
  const [state, setState] = useState<"loading" | "ready" | "failed">("loading")

  const load = useCallback(async () => {
    const { dismissFailure, fail } = useLiveLookup.getState()
    setState("loading")
    dismissFailure()
    try {
      await loadModels()
      setState("ready")
    } catch (error) {
      setState("failed")
      fail(messageOf(error))
    }
  }, [])

  useEffect(() => {
    load()
  }, [load])

  return { state, load }
}
