import ChevronRight from "lucide-react-native/icons/chevron-right"
import { useState } from "react"
import { ChoiceSheet, type ChoiceSheetProps } from "@/components/ui/choice-sheet"
import { Icon, type IconDrawing } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { SettingRow } from "./setting-row"

type Props<Value> = Omit<ChoiceSheetProps<Value>, "onClose"> & { icon: IconDrawing }

export function ChoiceRow<Value extends string>({ icon, ...sheet }: Props<Value>) {
  const [open, setOpen] = useState(false)
  const chosen = sheet.choices.find(({ value }) => value === sheet.chosen)
  return (
    <>
      <SettingRow
        icon={icon}
        label={sheet.title}
        onPress={() => setOpen(true)}
        trailing={
          <>
            <Text className="max-w-[40%] text-right text-muted">{chosen?.label}</Text>
            <Icon icon={ChevronRight} size={18} colour="muted" />
          </>
        }
      />
      {open && <ChoiceSheet {...sheet} onClose={() => setOpen(false)} />}
    </>
  )
}
