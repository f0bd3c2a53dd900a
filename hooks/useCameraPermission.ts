import { useEffect, useState } from "react"
import { askPermission, checkPermission, watchPermission } from "@/lib/camera/permission"
import type { CameraPermission } from "@/lib/camera/permission-state"

/** Checked again each time the screen comes into view. Null until the first answer. */
export function useCameraPermission(inView: boolean) {
  const [permission, setPermission] = useState<CameraPermission | null>(null)

  useEffect(() => {
    if (!inView) return
    // Some browsers cannot be queried, but can still be asked.
    const check = () =>
      checkPermission().then(setPermission, () => setPermission((known) => known ?? "askable"))
    check()
    return watchPermission(check)
  }, [inView])

  return { permission, ask: () => askPermission().then(setPermission) }
}
