import { useState } from "react"
import type { Annotations } from "@/lib/saved/item"
import { withinLimits } from "@/lib/saved/limits"
import { showOffer, showToast } from "@/lib/toast"
import {
  annotateSaved,
  deleteSaved,
  describeFailure,
  type Editing,
  editSaved,
} from "@/stores/saved"
import { useLeaveGuard } from "./useLeaveGuard"

export function useSavedForm({ item, start }: Editing) {
  const [typed, setTyped] = useState<Annotations>({ note: start.note, tag: start.tag })
  const [busy, setBusy] = useState(false)
  const [failure, setFailure] = useState<string>()
  const guard = useLeaveGuard(typed.note !== item.note || typed.tag !== item.tag, () =>
    showOffer({
      message: "Your changes were not saved.",
      label: "Keep editing",
      onPress: () => editSaved(item, typed),
    }),
  )

  async function save() {
    setBusy(true)
    const { kept, warning } = withinLimits(typed)
    try {
      await annotateSaved(item.id, kept)
      showToast(warning ? `Saved. ${warning}` : "Saved")
      guard.finish()
    } catch (error) {
      setFailure(describeFailure("save", error))
      setBusy(false)
    }
  }

  async function remove() {
    setBusy(true)
    if (await deleteSaved(item.id)) guard.finish()
    else setBusy(false)
  }

  const type = (changes: Partial<Annotations>) => setTyped((before) => ({ ...before, ...changes }))
  return { typed, type, busy, failure, guard, save, remove }
}
