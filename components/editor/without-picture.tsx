import ImageOff from "lucide-react-native/icons/image-off"
import Images from "lucide-react-native/icons/images"
import { ActivityIndicator, ScrollView, View } from "react-native"
import { Button } from "@/components/ui/button"
import { Notice } from "@/components/ui/notice"
import { Screen } from "@/components/ui/screen"
import { importFromGallery } from "@/stores/capture"

export function OpeningPicture() {
  return (
    <View className="flex-1 items-center justify-center bg-zinc-800">
      <ActivityIndicator size="large" color="white" aria-label="Opening the picture" />
    </View>
  )
}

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
