import { NotoSansJP_400Regular } from "@expo-google-fonts/noto-sans-jp/400Regular"
import { NotoSansJP_700Bold } from "@expo-google-fonts/noto-sans-jp/700Bold"

export const JAPANESE_FONTS = {
  JapaneseRegular: NotoSansJP_400Regular,
  JapaneseBold: NotoSansJP_700Bold,
}

export type JapaneseFont = keyof typeof JAPANESE_FONTS
