import Camera from "lucide-react-native/icons/camera"
import { Button } from "@/components/ui/button"
import { Notice } from "@/components/ui/notice"
import { showToast } from "@/components/ui/toast"

export default function CameraScreen() {
  return (
    <Notice glyph={Camera} title="日本語" message="Point the camera at Japanese print.">
      <Button label="Start" onPress={() => showToast("Started")} />
    </Notice>
  )
}
