import { create } from "zustand"
import type { Mode } from "@/lib/lookup/core/types"
import type { Direction } from "@/lib/ocr/core/types"
import { useSettings } from "./settings"

type Modes = { mode: Mode; direction: Direction }

/** The mode and direction in use, shared by the camera and the editor. They start at the defaults. */
export const useModes = create<Modes>(() => {
  const { defaultMode, defaultDirection } = useSettings.getState()
  return { mode: defaultMode, direction: defaultDirection }
})

// A new default takes effect at once, not only at the next launch.
useSettings.subscribe(({ defaultMode, defaultDirection }, before) => {
  if (defaultMode !== before.defaultMode) useModes.setState({ mode: defaultMode })
  if (defaultDirection !== before.defaultDirection) {
    useModes.setState({ direction: defaultDirection })
  }
})
