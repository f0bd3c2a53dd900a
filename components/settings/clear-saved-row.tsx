import Trash from "lucide-react-native/icons/trash"
import { useState } from "react"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { clearSaved } from "@/stores/saved"
import { SettingRow } from "./setting-row"

export function ClearSavedRow() {
  const [confirming, setConfirming] = useState(false)
  return (
    <>
      <SettingRow
        destructive
        icon={Trash}
        label="Clear all saved items"
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <ConfirmDialog
          destructive
          title="Clear all saved items?"
          message="Every saved word and kanji is deleted, with its note and tag. This cannot be undone."
          confirmLabel="Clear all"
          onConfirm={() => {
            setConfirming(false)
            clearSaved()
          }}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  )
}
