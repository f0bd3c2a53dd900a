import ImageOff from "lucide-react-native/icons/image-off"
import Images from "lucide-react-native/icons/images"
import { ScrollView } from "react-native"
import { Button } from "@/components/ui/button"
import { Notice } from "@/components/ui/notice"
import { Screen } from "@/components/ui/screen"
import { importFromGallery } from "@/stores/capture"

type Props = { message: string }

export function RefusedPicture({ message }: Props) {
  return (
    <Screen title="Picture">
      <ScrollView contentContainerClassName="grow">
        <Notice failed icon={ImageOff} message={message}>
          <Button label="Choose another" icon={Images} onPress={importFromGallery} />
        </Notice>
      </ScrollView>
    </Screen>
  )
}
