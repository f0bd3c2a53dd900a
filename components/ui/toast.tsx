import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Toast, { type ToastConfig } from "react-native-toast-message"
import type { Offer } from "@/lib/toast"
import { Pressable } from "./pressable"
import { Text } from "./text"

/** Clears the round buttons and the headers along a screen's top edge. */
const TOP_GAP = 60
/** Clears the main buttons along a screen's bottom edge. */
const BOTTOM_GAP = 96
const MESSAGE = "shrink px-4 py-3 text-on-main text-sm"

function OfferRow({ message, label, onPress }: Offer) {
  return (
    <View className="flex-row items-center justify-between">
      <Text className={MESSAGE}>{message}</Text>
      <Pressable
        role="button"
        className="min-h-12 justify-center px-4 active:opacity-60"
        onPress={() => {
          Toast.hide()
          onPress()
        }}
      >
        <Text className="font-semibold text-on-main text-sm underline">{label}</Text>
      </Pressable>
    </View>
  )
}

const LAYOUTS: ToastConfig = {
  message: ({ text1, props, isVisible }) =>
    isVisible && (
      <View role="alert" className="mx-4 min-h-12 justify-center rounded-lg bg-main">
        {!!text1 && <Text className={MESSAGE}>{text1}</Text>}
        {props.offer && <OfferRow {...props.offer} />}
      </View>
    ),
}

export function ToastHost() {
  const { top, bottom } = useSafeAreaInsets()
  // Its default type is drawn unseen, 340 points wide, which overflows a small screen.
  return (
    <Toast
      config={LAYOUTS}
      type="message"
      topOffset={top + TOP_GAP}
      bottomOffset={bottom + BOTTOM_GAP}
    />
  )
}
