import Pencil from "lucide-react-native/icons/pencil"
import Pointer from "lucide-react-native/icons/pointer"
import ZoomIn from "lucide-react-native/icons/zoom-in"
import { ScrollView, View } from "react-native"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"

const TIPS = [
  { icon: ZoomIn, tip: "Pinch to zoom, and drag to look around." },
  { icon: Pointer, tip: "Once it is read, tap a word on the picture." },
  { icon: Pencil, tip: "Hold a misread character to fix it." },
]

/** The gestures that no button shows. */
export function EditorTips() {
  return (
    <ScrollView contentContainerClassName="gap-3 p-4">
      {TIPS.map(({ icon, tip }) => (
        <View key={tip} className="flex-row items-center gap-3">
          <Icon icon={icon} size={18} colour="muted" />
          <Text className="flex-1 text-muted text-sm">{tip}</Text>
        </View>
      ))}
    </ScrollView>
  )
}
