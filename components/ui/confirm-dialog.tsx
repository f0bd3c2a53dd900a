import type { ReactNode } from "react"
import { Modal, ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Button } from "./button"
import { KeyboardRoom } from "./keyboard-room"
import { Pressable } from "./pressable"
import { Text } from "./text"

type Props = {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  destructive?: boolean
  onConfirm: () => void
  onCancel: () => void
  /** A field to fill in, under the message. */
  children?: ReactNode
}

/** Asks before going on, for as long as it is rendered. `Alert.alert` does nothing in a browser. */
export function ConfirmDialog({ title, message, cancelLabel = "Cancel", ...props }: Props) {
  const { top, bottom } = useSafeAreaInsets()
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={props.onCancel}
    >
      <KeyboardRoom>
        <View
          className="flex-1 items-center justify-center bg-black/60 px-6"
          style={{ paddingTop: top + 24, paddingBottom: bottom + 24 }}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            className="absolute inset-0"
            onPress={props.onCancel}
          />
          <View className="w-full max-w-sm shrink gap-5 rounded-lg border border-rule bg-page p-6">
            <ScrollView
              className="grow-0"
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-2"
            >
              <Text role="heading" className="font-bold text-xl">
                {title}
              </Text>
              <Text className="text-muted">{message}</Text>
              {props.children}
            </ScrollView>
            <View className="flex-row flex-wrap gap-3">
              <Button
                className="grow"
                variant="outline"
                label={cancelLabel}
                onPress={props.onCancel}
              />
              <Button
                className="grow"
                variant={props.destructive ? "danger" : "solid"}
                label={props.confirmLabel}
                onPress={props.onConfirm}
              />
            </View>
          </View>
        </View>
      </KeyboardRoom>
    </Modal>
  )
}
