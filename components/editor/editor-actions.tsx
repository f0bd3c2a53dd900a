import Bookmark from "lucide-react-native/icons/bookmark"
import ScanText from "lucide-react-native/icons/scan-text"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { useEditorLookup } from "@/stores/lookup"
import { saveEntry } from "@/stores/saved"

/** Equal widths, and a row each once large text no longer fits side by side. */
const PAIRED = "min-w-[45%] grow px-1"

type Props = { busy: boolean; onRecognise(): void }

export function EditorActions({ busy, onRecognise }: Props) {
  const picked = useEditorLookup((state) => state.picked)
  const text = useEditorLookup((state) => state.findings?.text ?? "")
  return (
    <View className="flex-row flex-wrap gap-2 border-rule border-t bg-page px-3 py-2">
      <Button
        variant="outline"
        label="Save entry"
        icon={Bookmark}
        disabled={!picked}
        className={PAIRED}
        onPress={() => picked && saveEntry(picked, text)}
      />
      <Button
        label="Recognise"
        icon={ScanText}
        busy={busy}
        className={PAIRED}
        onPress={onRecognise}
      />
    </View>
  )
}
