import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useState } from "react"
import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { Notice } from "@/components/ui/notice"
import { openDatabase, startAfresh } from "@/db/connection"

type Props = { message: string; itemsUnreadable: boolean }

export function DatabaseFailureNotice({ message, itemsUnreadable }: Props) {
  const [confirming, setConfirming] = useState(false)
  return (
    <Notice
      failed
      icon={TriangleAlert}
      title="The dictionary could not be opened"
      message={message}
    >
      <Button label="Retry" className="min-w-40" onPress={openDatabase} />
      {itemsUnreadable && (
        <Button variant="borderless" label="Start afresh" onPress={() => setConfirming(true)} />
      )}
      {confirming && (
        <ConfirmDialog
          destructive
          title="Start afresh?"
          message="The damaged file is deleted, with the saved items in it. Your settings are kept."
          confirmLabel="Delete"
          onConfirm={startAfresh}
          onCancel={() => setConfirming(false)}
        />
      )}
    </Notice>
  )
}
