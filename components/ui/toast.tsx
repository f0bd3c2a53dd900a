import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Toast, { type ToastConfig } from "react-native-toast-message"
import type { ToastAction } from "@/lib/toast"
import { Pressable } from "./pressable"
import { Text } from "./text"

/** Clears the main buttons along a screen's bottom edge. */
const BOTTOM_GAP = 96

function ToastBody({ message, action }: { message?: string; action?: ToastAction }) {
  return (
    <View role="alert" className="mx-4 min-h-12 flex-row items-center rounded-lg bg-main">
      <Text className="shrink px-4 py-3 text-on-main text-sm">{message}</Text>
      {action && (
        <Pressable
          role="button"
          className="min-h-12 justify-center px-4 active:opacity-60"
          onPress={() => {
            Toast.hide()
            action.onPress()
          }}
        >
          <Text className="font-semibold text-on-main text-sm underline">{action.label}</Text>
        </Pressable>
      )}
    </View>
  )
}

const LAYOUTS: ToastConfig = {
  message: ({ text1, props, isVisible }) =>
    isVisible && <ToastBody message={text1} action={props.action} />,
}

export function ToastHost() {
  const { bottom } = useSafeAreaInsets()
  return <Toast config={LAYOUTS} position="bottom" bottomOffset={bottom + BOTTOM_GAP} />
}
