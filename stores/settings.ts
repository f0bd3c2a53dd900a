import { z } from "zod/mini"
import { create } from "zustand"
import { createJSONStorage, persist } from "zustand/middleware"
import { MODES } from "@/lib/lookup/core/types"
import { DIRECTIONS } from "@/lib/ocr/core/types"
import { preferenceStorage } from "@/lib/storage"

/** A damaged value falls back to its default, and the others are kept. */
const storedSettings = z.object({
  defaultMode: z.catch(z.enum(MODES), "word"),
  defaultDirection: z.catch(z.enum(DIRECTIONS), "auto"),
  liveRate: z.catch(z.enum(["normal", "saver"]), "normal"),
  showRomaji: z.catch(z.boolean(), true),
  onlineTranslation: z.catch(z.boolean(), false),
})

export type Settings = z.infer<typeof storedSettings>

export const useSettings = create<Settings>()(
  persist(() => storedSettings.parse({}), {
    name: "settings",
    version: 1,
    storage: createJSONStorage(() => preferenceStorage),
    merge: (stored, defaults) => storedSettings.safeParse(stored).data ?? defaults,
  }),
)

export function changeSettings(changes: Partial<Settings>): void {
  useSettings.setState(changes)
}
