import { ActivityIndicator, View } from "react-native"

export function OpeningPicture() {
  return (
    <View className="flex-1 items-center justify-center bg-zinc-800">
      <ActivityIndicator size="large" color="white" aria-label="Opening the picture" />
    </View>
  )
}
