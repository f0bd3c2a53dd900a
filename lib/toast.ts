import Toast from "react-native-toast-message"

const SHOWN_MS = 2500
/** Long enough to read the message and reach for its action. */
export const SHOWN_WITH_ACTION_MS = 8000

export type ToastAction = { label: string; onPress: () => void }

/** `ToastHost` draws it. */
export function showToast(message: string, action?: ToastAction): void {
  Toast.show({
    type: "message",
    text1: message,
    props: { action },
    visibilityTime: action ? SHOWN_WITH_ACTION_MS : SHOWN_MS,
  })
}
