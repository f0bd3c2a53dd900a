import Toast from "react-native-toast-message"

const SHOWN_MS = 2500
/** Long enough to read the message and reach for its action. */
const SHOWN_WITH_OFFER_MS = 8000

/** A message with something to do about it: "Deleted 猫", Undo. */
export type Offer = { message: string; label: string; onPress(): void }

let standing: Offer | undefined

/** `ToastHost` draws it. A standing offer stays under the message, so that no Undo is lost. */
export function showToast(message?: string): void {
  Toast.show({
    type: "message",
    text1: message,
    props: { offer: standing },
    // An offer stays by the thumb. There, a plain message would cover the Camera screen's controls.
    position: standing ? "bottom" : "top",
    visibilityTime: standing ? SHOWN_WITH_OFFER_MS : SHOWN_MS,
    onHide: withdrawOffer,
  })
}

/** Takes the place of any other offer. */
export function showOffer(offer: Offer): void {
  standing = offer
  showToast()
}

export function isStanding(offer: Offer): boolean {
  return offer === standing
}

export function withdrawOffer(): void {
  standing = undefined
}
