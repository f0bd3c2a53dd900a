import { z } from "zod/mini"
import { create } from "zustand"
import { createJSONStorage, persist } from "zustand/middleware"
import { FIRST_BOX } from "@/lib/camera/detection-box"
import { preferenceStorage } from "@/lib/storage"

const fraction = z.number().check(z.gte(0), z.lte(1))

/** A damaged box gives way to the first one. */
const storedBox = z.object({
  /** In fractions of the preview. */
  box: z.catch(z.object({ x: fraction, y: fraction, w: fraction, h: fraction }), FIRST_BOX),
})

export const useStoredBox = create<z.infer<typeof storedBox>>()(
  persist(() => storedBox.parse({}), {
    name: "detection-box",
    version: 1,
    storage: createJSONStorage(() => preferenceStorage),
    merge: (stored, defaults) => storedBox.safeParse(stored).data ?? defaults,
  }),
)
