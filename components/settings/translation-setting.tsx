import Globe from "lucide-react-native/icons/globe"
import { useState } from "react"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { changeSettings, useSettings } from "@/stores/settings"
import { SwitchRow } from "./setting-row"

export function TranslationSetting() {
  const on = useSettings((settings) => settings.onlineTranslation)
  const [disclosing, setDisclosing] = useState(false)

  function choose(onlineTranslation: boolean) {
    setDisclosing(false)
    changeSettings({ onlineTranslation })
  }

  return (
    <>
      <SwitchRow
        icon={Globe}
        label="Online phrase translation"
        description="Text you translate will leave the device."
        on={on}
        onChange={(wanted) => (wanted ? setDisclosing(true) : choose(false))}
      />
      {disclosing && (
        <ConfirmDialog
          title="Turn on online translation?"
          message="When you tap Translate phrase, the recognised text will leave the device for a translation service. Pictures never do. This version has no such service yet, so nothing is sent."
          confirmLabel="Turn on"
          onConfirm={() => choose(true)}
          onCancel={() => setDisclosing(false)}
        />
      )}
    </>
  )
}
